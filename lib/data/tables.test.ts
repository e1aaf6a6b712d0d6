import fs from 'node:fs';
import { nameOf } from '@/test/rows';
import { ROW_SCHEMAS } from './schemas';
import { SOURCES } from './sources';
import { table } from './table';

const ROW_COUNTS = {
  'pipe-sizes': 36,
  'pipe-walls': 388,
  'flanges-b16-5': 136,
  'flanges-b16-47': 132,
  'flanges-b16-1': 41,
  'flange-rtj': 134,
  'flange-weights': 1014,
  bolts: 21,
  'star-sequences': 17,
  'pt-ratings': 98,
  'pt-ratings-metric': 112,
  valves: 2964,
  'valve-rtj': 122,
  'fittings-b16-9': 297,
  'fittings-b16-9-reducing': 479,
  'fittings-b16-11': 404,
  olets: 104,
  'line-blanks': 112,
  gaskets: 259,
};

describe.each(Object.keys(ROW_SCHEMAS))('%s', (name) => {
  test('has every row, one to a line, each with its own key', () => {
    const keyOf = (row) =>
      [nameOf(row), row.standard, row.type, row.temp_f, row.temp_c, row.bolt_dia, row.bolt_count].join();
    expect(new Set(table(name).map(keyOf)).size).toBe(ROW_COUNTS[name]);
    const lines = fs.readFileSync(`lib/data/tables/${name}.json`, 'utf8').trim().split('\n');
    expect(lines).toHaveLength(ROW_COUNTS[name] + 2);
  });

  test('names only known sources', () => {
    const keys = table(name).flatMap((row) => row.sources.split(' '));
    expect(keys.filter((key) => key && !SOURCES[key])).toEqual([]);
  });
});

test.each([
  [
    'a figure as text',
    {
      version: 1,
      rows: [{ nps: '2', schedule: '40', wall: '0.154', standard: 'B36.10M', status: 'agreed', sources: '' }],
    },
  ],
  ['a missing column', { version: 1, rows: [{ nps: '2' }] }],
  ['another version', { version: 2, rows: [] }],
  ['no rows', null],
])('a table with %s fails its shape check alone', (_, damaged) =>
  jest.isolateModulesAsync(async () => {
    jest.doMock('./tables/pipe-walls.json', () => damaged);
    const data = jest.requireActual('./table');
    expect(() => data.table('pipe-walls')).toThrow(data.TableError);
    expect(data.unlessDamaged(() => data.table('pipe-walls'))).toBeUndefined();
    expect(data.table('flanges-b16-5')).toHaveLength(136);
  }),
);
