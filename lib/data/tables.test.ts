import fs from 'node:fs';
import path from 'node:path';
import { nameOf } from '@/test/rows';
import { SOURCES } from './sources';
import { isAnyTableDamaged, required, unlessDamaged } from './table';

const FOLDER = 'lib/data/tables';
const FILES = fs.readdirSync(FOLDER).filter((file) => file !== 'version.json');

// Found by reading the source, so that a new table is swept with no edit here.
const declarations = fs
  .globSync('lib/**/*.ts')
  .filter((file) => !file.endsWith('.test.ts'))
  .flatMap((file) =>
    [
      ...fs
        .readFileSync(file, 'utf8')
        .matchAll(/const (\w+) = defineTable\(\s*\(\) => require\('[^']*\/([^/']+)'\)/g),
    ].map(([, name, json]) => [json, jest.requireActual(path.resolve(file))[name]]),
  );

test('every file is declared as one exported table', () =>
  expect(
    declarations
      .filter(([, table]) => table)
      .map(([json]) => json)
      .sort(),
  ).toEqual(FILES.sort()));

describe.each(declarations)('%s', (json, table) => {
  test('has its shape in every row', () => {
    const misshapen = table.rows().filter((row) => {
      try {
        return !table.checked(row);
      } catch {
        return true;
      }
    });
    expect([misshapen, table.isSound()]).toEqual([[], true]);
  });

  test('has one row to a line, each with its own key', () => {
    const KEYS = /^(temp_|bolt_dia|bolt_count|dia_|k_)/;
    const keyOf = (row) =>
      nameOf(row) +
      Object.entries(row)
        .filter(
          ([name, cell]) => !/status|sources/.test(name) && (typeof cell === 'string' || KEYS.test(name)),
        )
        .join();
    const lines = fs.readFileSync(`${FOLDER}/${json}`, 'utf8').trim().split('\n');
    expect(new Set(table.rows().map(keyOf)).size).toBe(lines.length - 2);
  });

  test('names only sources that sources.ts lists', () => {
    const keys = table.rows().flatMap((row) => row.sources.split(' '));
    expect([...new Set(keys)].filter((key) => key && !SOURCES[key])).toEqual([]);
  });
});

const WALL = { nps: '2', schedule: '40', wall: 0.154, standard: 'B36.10M', status: 'agreed', sources: '' };

test.each([
  [
    'a figure as text',
    [
      { ...WALL, nps: '1' },
      { ...WALL, wall: '0.154' },
    ],
  ],
  ['a missing column', [{ nps: '2', schedule: '40' }]],
  ['no rows', []],
  ['nothing', null],
])('a table with %s gives no figure, and stops no other table', (_, damaged) =>
  jest.isolateModulesAsync(async () => {
    jest.doMock('./tables/pipe-walls.json', () => damaged);
    const data = jest.requireActual('./table');
    const pipe = jest.requireActual('./pipe');
    expect(() => pipe.findPipeWall('2', '40')).toThrow();
    expect([data.isAnyTableDamaged(), data.unlessDamaged(() => pipe.findPipeWall('2', '40'))]).toEqual([
      true,
      undefined,
    ]);
    expect(pipe.pipeSize('2').od).toBe(2.375);
  }),
);

test('a fault in the program is not blamed on the tables', () => {
  expect(() => unlessDamaged(() => required(undefined))).toThrow('absent');
  expect(isAnyTableDamaged()).toBe(false);
});
