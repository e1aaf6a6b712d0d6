import { findPipeWall, PIPE_WALLS, pipeSize } from '@/lib/data/pipe';
import { comparisonAt } from '@/lib/tools/compare/comparison';
import { lengthTotals } from '@/lib/tools/pipe-length/length-totals';
import { formatReading } from '@/lib/units/reading';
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

describe('the length calculator', () => {
  const totals = (typed, unit = 'ft') => lengthTotals(findPipeWall('2', 'STD'), typed, unit);
  const shown = (typed, unit, notation) =>
    totals(typed, unit).values.map(({ reading }) => formatReading(reading, notation));

  test('totals 10 ft of NPS 2 STD', () => {
    expect(shown('10', 'ft', 'decimal')).toEqual(['51.1 lb', '36.6 lb', '6.22 ft²', '1.74 US gal']);
    expect(shown('3.048', 'm', 'mm')).toEqual(['23.2 kg', '16.6 kg', '0.58 m²', '6.60 L']);
  });

  test.each(['0', '-3', '−3', 'abc'])('refuses %s', (typed) =>
    expect(totals(typed).error).toMatch(/^Enter a length above 0/),
  );

  test('stops at 10,000 ft', () => {
    for (const typed of ['10,001 ft', '10001', '3049 m'])
      expect(totals(typed).error).toMatch('above 0 and up to 10,000 ft');
    for (const typed of ['10,000', '3048 m']) expect(totals(typed).values).toHaveLength(4);
  });
});

test('a comparison holds two to four schedules that its size has', () => {
  expect(comparisonAt('2', ['20', '40', '120', '160'])).toEqual({
    comparison: { nps: '2', schedules: ['40', '160'] },
    dropped: ['20', '120'],
  });
  expect(comparisonAt('48', ['40', '80']).comparison.schedules).toEqual(['STD', 'XS']);
  const after = (...change) => comparisonAt(...change).comparison.schedules;
  expect(after('8', ['10', '20', '30', '40'], '80')).toEqual(['10', '20', '30', '40']);
  expect(after('2', ['10', '20', '30', '40'], '80')).toEqual(['10', '30', '40', '80']);
  expect(after('2', [], '40')).toEqual(['40', 'XS']);
});
