import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform, ScrollView } from 'react-native';

/** The preset's text is at 200%, where a wheel's rows have stopped growing. */
const ROW = 60;
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

/** Stands in for a wheel's native scroller, which clamps to the rows that it has mounted and reports each move. */
function scrollerOf(label) {
  const wheel = () => screen.getByRole('adjustable', { name: label });
  const [view] = wheel().queryAll((node) => node.props.snapToInterval);
  const rows = () => view.queryAll((node) => node.props.role === 'radio');
  const scroller = {
    offset: rows().findIndex((row) => row.props.accessibilityState.checked) * ROW,
    mounted: rows().length,
    send: (name, ...args) => fireEvent(view, name, ...args),
    async moveTo(y) {
      scroller.offset = Math.min(y, (scroller.mounted - 1) * ROW);
      await scroller.send('scroll', { nativeEvent: { contentOffset: { y: scroller.offset } } });
    },
    async mount() {
      scroller.mounted = rows().length;
      await scroller.send('contentSizeChange', 80, scroller.mounted * ROW);
    },
    /** Lets time pass, carrying out each scroll that the app asks for. */
    async run(ms) {
      for (let passed = 0; passed <= ms; passed += 100) {
        const { calls, contexts } = ScrollView.prototype.scrollTo.mock;
        const asked = calls.findLast((_, index) => contexts[index].props.testID === view.props.testID);
        ScrollView.prototype.scrollTo.mockClear();
        if (asked && asked[0].y !== scroller.offset) await scroller.moveTo(asked[0].y);
        await wait(100);
      }
    },
    /** The row under the band, and the row that the figures are for. */
    shows: () => [
      rows()[scroller.offset / ROW]?.queryAll((node) => node.type === 'Text')[0].props.children,
      wheel().props.accessibilityValue.text,
    ],
    press: (name) => fireEvent.press(within(view).getByText(name, { includeHiddenElements: true })),
    act: (actionName) => fireEvent(wheel(), 'accessibilityAction', { nativeEvent: { actionName } }),
  };
  ScrollView.prototype.scrollTo.mockClear();
  return scroller;
}

async function open(initialUrl, label) {
  await renderRouter('./app', { initialUrl });
  await screen.findByTestId('drawing');
  return scrollerOf(label);
}

test('a fling coasts on after the finger lifts, and the figures end on the row under the band', async () => {
  const wheel = await open('/flanges?nps=6&class=150', 'Class');
  await wheel.send('scrollBeginDrag');
  await wheel.moveTo(0.6 * ROW);
  expect(screen.getByTestId('value-overall_length')).toHaveTextContent('3.88 in');
  await wheel.send('scrollEndDrag');
  await wheel.send('momentumScrollBegin');
  await wheel.moveTo(1.9 * ROW);
  // A busy thread can hold back the next event for longer than a wheel takes to settle.
  await wheel.run(200);
  await wheel.moveTo(3 * ROW);
  await wheel.send('momentumScrollEnd');
  await wheel.run(400);
  expect(wheel.shows()).toEqual(['600', '600']);
  expect(screen.getByTestId('value-od')).toHaveTextContent('14.00 in');
});

test('a cancelled drag, which Android never ends, leaves the wheel on a row and still turning', async () => {
  const wheel = await open('/flanges?nps=6&class=150', 'Class');
  await wheel.send('scrollBeginDrag');
  await wheel.moveTo(1.4 * ROW);
  if (Platform.OS === 'ios') await wheel.send('scrollEndDrag');
  await wheel.run(1500);
  expect(wheel.shows()).toEqual(['300', '300']);
  await wheel.press('150');
  await wheel.run(300);
  expect(wheel.shows()).toEqual(['150', '150']);
});

test('a scroll with no drag, as from a mouse, is undone', async () => {
  const wheel = await open('/flanges?nps=6&class=300', 'Class');
  await wheel.moveTo(4 * ROW);
  await wheel.run(400);
  expect(wheel.shows()).toEqual(['300', '300']);
});

test('a list that grows mid-drag comes to rest on the chosen row once it has mounted', async () => {
  const schedule = await open('/pipe?nps=48&schedule=XS', 'Schedule');
  await schedule.send('scrollBeginDrag');
  await schedule.moveTo(ROW - 10);
  await fireEvent.press(screen.getByText('8', { includeHiddenElements: true }));
  await schedule.run(0);
  await schedule.mount();
  await schedule.run(400);
  expect(schedule.shows()).toEqual(['XS', 'XS']);
  expect(screen.getByTestId('value-wall')).toHaveTextContent('0.500 in');
});

test('a screen reader finds a wheel by name, steps it, and opens its grid', async () => {
  const wheel = await open('/flanges?nps=6&class=150', 'Class');
  await wheel.act('decrement');
  await wheel.act('increment');
  await wheel.run(300);
  expect(wheel.shows()).toEqual(['300', '300']);
  await wheel.act('activate');
  await wait(500);
  await userEvent.press(within(screen.getByLabelText('All of Class')).getByText('900'));
  await wheel.run(300);
  expect(wheel.shows()).toEqual(['900', '900']);
});
