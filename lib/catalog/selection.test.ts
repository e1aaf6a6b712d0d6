import { pipe } from '@/lib/modules/pipe/catalog';
import { findCatalog } from '@/lib/modules/registry';
import { itemAt } from '@/test/items';
import { itemLink, splitLink } from './links';
import { createSelection, REST_MS } from './selection';

beforeEach(() => jest.useFakeTimers());

function stepSlowly(link, axisId, values) {
  const catalog = findCatalog(splitLink(link).path);
  const selection = createSelection(catalog, itemAt(link));
  const step = (id, value) => {
    selection.turn(
      catalog.axes.find((axis) => axis.id === id),
      value,
    );
    jest.advanceTimersByTime(60_000);
    return itemLink(catalog, selection.rested().choice);
  };
  return { step, last: values.map((value) => step(axisId, value)).at(-1) };
}

test('a row that is only passed loses nothing, however slowly', () => {
  expect(stepSlowly('/olets?nps=8&nps2=3&type=threaded', 'nps2', ['3-1/2', '4']).last).toBe(
    '/olets?nps=8&nps2=4&type=threaded&class=3000',
  );
  expect(stepSlowly('/gaskets?nps=4&class=900', 'class', ['1500', '2500', '75', '125']).last).toBe(
    '/gaskets?nps=4&class=125&type=ring',
  );
});

test('touching another control accepts what shows', () => {
  const { step } = stepSlowly('/flanges?nps=20&class=900', 'nps', ['22']);
  step('type', 'BL');
  expect(step('nps', '24')).toBe('/flanges?nps=24&class=600&type=BL&ends=RF');
});

test('the rested item waits until the wheel stops', () => {
  const selection = createSelection(pipe, itemAt('/pipe?nps=2'));
  for (const nps of ['3', '4', '5']) {
    selection.turn(pipe.axes[0], nps);
    jest.advanceTimersByTime(REST_MS.unwatched - 1);
  }
  expect([selection.live().choice.nps, selection.rested().choice.nps]).toEqual(['5', '2']);
  jest.advanceTimersByTime(1);
  expect(selection.rested()).toBe(selection.live());
});

test('a table that comes into sight catches up at once, and sooner from then on', () => {
  const selection = createSelection(pipe, itemAt('/pipe?nps=2'));
  selection.turn(pipe.axes[0], '3');
  selection.setWatched(true);
  expect(selection.rested().choice.nps).toBe('3');
  selection.turn(pipe.axes[0], '4');
  jest.advanceTimersByTime(REST_MS.watched);
  expect(selection.rested().choice.nps).toBe('4');
});
