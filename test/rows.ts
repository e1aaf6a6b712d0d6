import { npsValue } from '@/lib/units/size';

export const nameOf = (row) =>
  [
    'valve_type',
    'pattern',
    'kind',
    'olet_type',
    'style',
    'flange_standard',
    'series',
    'class',
    'rating',
    'schedule',
    'ends',
    'nps',
    'nps_branch',
  ]
    .map((key) => row[key])
    .filter(Boolean)
    .join(' ');

export const near = (a, b, tolerance = 0.011) => Math.abs(a - b) <= tolerance + 1e-9;

/** The names of the rows that break a rule, so that a failure says which. */
export function breaking(rows, holds) {
  expect(rows.length).toBeGreaterThan(0);
  return rows.filter((row) => !holds(row)).map(nameOf);
}

/** The rows whose figure is less than that of the row before them in their group. */
export function falling(rows, column, groupOf, rank = (row) => npsValue(row.nps ?? row.nps_branch)) {
  const last = new Map();
  const ordered = rows.filter((row) => row[column] !== undefined).sort((a, b) => rank(a) - rank(b));
  return breaking(ordered, (row) => {
    const before = last.get(groupOf(row)) ?? 0;
    last.set(groupOf(row), row[column]);
    return row[column] >= before;
  }).sort();
}

export const byClass = (row) => Number(row.class);

export const figureColumns = (rows) => [
  ...new Set(rows.flatMap((row) => Object.keys(row).filter((key) => typeof row[key] === 'number'))),
];
