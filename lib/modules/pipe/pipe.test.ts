import { findPipeWall, PIPE_WALLS, pipeSize } from '@/lib/data/pipe';
import { figuresAt, valuesAt } from '@/test/items';
import { breaking, falling } from '@/test/rows';

const walls = PIPE_WALLS.rows();

test('every wall leaves a bore, and rises with size and with schedule', () => {
  expect(breaking(walls, (row) => pipeSize(row.nps).od > 2 * row.wall)).toEqual([]);
  expect(falling(walls, 'wall', (row) => row.schedule)).toEqual([]);
  const numbered = walls.filter((row) => /^\d+$/.test(row.schedule));
  const rises = (row) =>
    numbered.every(
      (other) => other.nps !== row.nps || +other.schedule >= +row.schedule || other.wall < row.wall,
    );
  expect(breaking(numbered, rises)).toEqual([]);
});

test.each([
  ['5S', '5'],
  ['40S', 'STD'],
  ['80S', 'XS'],
])('%s equals %s', (stainless, carbon) => {
  const rows = walls.filter((row) => row.schedule === stainless);
  expect(breaking(rows, (row) => findPipeWall(row.nps, carbon).wall === row.wall)).toEqual([]);
});

test.each([
  ['nps=1/8&schedule=10S', { wall: '0.049 in' }],
  ['nps=12', { wall: '0.375 in', id: '12.000 in' }],
  ['nps=12&schedule=40', { wall: '0.406 in' }],
  ['nps=2&schedule=40', { od: '2.375 in', id: '2.067 in', weight: '3.66 lb/ft', circumference: '7.461 in' }],
])('%s', (query, figures) => expect(figuresAt(`/pipe?${query}`)).toMatchObject(figures));

test('a stainless schedule cites B36.19M and says that its weight is for carbon steel', () => {
  const { wall, weight } = valuesAt('/pipe?nps=2&schedule=10S');
  expect(wall.basis.cite).toBe('ASME B36.19M');
  expect(weight.note).toMatch(/carbon steel/);
});
