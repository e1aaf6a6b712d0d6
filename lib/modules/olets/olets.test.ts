import { isUnconfirmed } from '@/lib/figures/wording';
import { figuresAt, itemAt, valuesAt } from '@/test/items';
import { breaking, falling, figureColumns } from '@/test/rows';
import { OUTLETS } from './tables';

const rows = OUTLETS.rows();

test('heights grow with the branch, except on two XS outlets', () => {
  const steps = figureColumns(rows).flatMap((column) =>
    falling(rows, column, (row) => row.olet_type + row.rating),
  );
  expect([...new Set(steps)]).toEqual(['weld XS 10', 'weld XS 14']);
});

test('the maker’s socket bottom lies just within the standard’s maximum', () => {
  const margin = (row) => row.socket_bottom_max - (row.maker_height - row.socket_depth_min);
  expect(
    breaking(
      rows.filter((row) => row.olet_type === 'socket'),
      (row) => margin(row) > -1e-9 && margin(row) < 0.0701,
    ),
  ).toEqual([]);
});

test('every row is offered on a large run', () => {
  const link = (row) =>
    `/olets?nps=24&nps2=${row.nps_branch}&type=${row.olet_type}&${row.olet_type === 'weld' ? 'schedule' : 'class'}=${row.rating}`;
  const onLargestRun = (row) =>
    itemAt(row.rating === 'XXS' ? link(row).replace('nps=24', 'nps=12') : link(row));
  expect(breaking(rows, onLargestRun)).toEqual([]);
});

test('a same-size butt-weld outlet uses its own height', () => {
  expect(figuresAt('/olets?nps=24&nps2=20').height).toBe('4.00 in');
  expect(figuresAt('/olets?nps=20&nps2=20')).toMatchObject({ height_full: '4.62 in' });
  expect(figuresAt('/olets?nps=20&nps2=20').height).toBeUndefined();
  expect(isUnconfirmed(valuesAt('/olets?nps=1-1/2&nps2=1-1/2&schedule=XS').height_full)).toBe(true);
});

test('a socket outlet’s overall height is the maker’s, not SP-97’s', () => {
  const { maker_height, socket_bottom_max } = valuesAt('/olets?nps=6&nps2=1&type=socket');
  expect(maker_height.basis.cite).toBe('Typical, maker’s figure');
  expect(isUnconfirmed(socket_bottom_max)).toBe(true);
});

test.each([
  'nps=2&nps2=4',
  'nps=3/8&nps2=3/8&type=weld',
  'nps=14&nps2=2&schedule=XXS',
  'nps=30&nps2=1&class=6000',
])('%s is not offered', (query) => expect(itemAt(`/olets?${query}`)).toBeUndefined());
