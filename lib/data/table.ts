import * as v from 'valibot';
import { memoize, once } from '@/lib/memoize';
import { ROW_SCHEMAS, type Row, type TableName } from './schemas';

export const DATA_VERSION = 1;

// Required on first use, so that start-up pays for no table.
const FILES: Record<TableName, () => unknown> = {
  bolts: () => require('./tables/bolts.json'),
  'fittings-b16-11': () => require('./tables/fittings-b16-11.json'),
  'fittings-b16-9': () => require('./tables/fittings-b16-9.json'),
  'fittings-b16-9-reducing': () => require('./tables/fittings-b16-9-reducing.json'),
  'flange-rtj': () => require('./tables/flange-rtj.json'),
  'flange-weights': () => require('./tables/flange-weights.json'),
  'flanges-b16-1': () => require('./tables/flanges-b16-1.json'),
  'flanges-b16-47': () => require('./tables/flanges-b16-47.json'),
  'flanges-b16-5': () => require('./tables/flanges-b16-5.json'),
  gaskets: () => require('./tables/gaskets.json'),
  'line-blanks': () => require('./tables/line-blanks.json'),
  olets: () => require('./tables/olets.json'),
  'pipe-sizes': () => require('./tables/pipe-sizes.json'),
  'pipe-walls': () => require('./tables/pipe-walls.json'),
  'pt-ratings': () => require('./tables/pt-ratings.json'),
  'pt-ratings-metric': () => require('./tables/pt-ratings-metric.json'),
  'star-sequences': () => require('./tables/star-sequences.json'),
  'valve-rtj': () => require('./tables/valve-rtj.json'),
  valves: () => require('./tables/valves.json'),
};

/** A bundled table is damaged. Its module shows an empty state and the rest of the app carries on. */
export class TableError extends Error {}

const load = memoize((name: TableName): unknown[] => {
  const file = FILES[name]();
  const schema = v.object({ version: v.literal(DATA_VERSION), rows: v.array(ROW_SCHEMAS[name]) });
  if (!v.is(schema, file)) throw new TableError(`The ${name} table failed its shape check`);
  return file.rows;
});

export const table = <Name extends TableName>(name: Name) => load(name) as readonly Row<Name>[];

/** Finds a table's rows by key. The index is built on the first call. */
export function lookup<Name extends TableName>(name: Name, keyOf: (row: Row<Name>) => (string | number)[]) {
  const index = once(() => new Map(table(name).map((row) => [keyOf(row).join('|'), row])));
  return (...key: (string | number)[]) => index().get(key.join('|'));
}

/** For a figure or row that a sound table always has. */
export function required<T>(found: T | undefined): T {
  if (found === undefined) throw new TableError('A table lacks a figure that this item needs');
  return found;
}

/** For work that spans modules, where one damaged table must not stop the rest. */
export function unlessDamaged<T>(read: () => T): T | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof TableError) return undefined;
    throw error;
  }
}
