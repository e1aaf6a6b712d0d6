import { findPipeWall, pipeSize } from '@/lib/data/pipe';
import { isUnconfirmed } from '@/lib/figures/wording';
import { npsValue } from '@/lib/units/size';
import { figuresAt, itemAt, valuesAt } from '@/test/items';
import { breaking, byClass, falling, figureColumns, near } from '@/test/rows';
import { fittings } from './catalog';
import { BUTT_WELD, FORGED, REDUCING } from './tables';

const buttWeld = BUTT_WELD.rows();
const reducing = REDUCING.rows();
const forged = FORGED.rows();
const ofKind = (rows, kind) => rows.filter((row) => row.kind.startsWith(kind));

test('elbows and returns follow their radius', () => {
  const perSize = (kind, factor, tolerance) =>
    breaking(ofKind(buttWeld, kind), (row) => near(row.center_to_end, factor * npsValue(row.nps), tolerance));
  expect(perSize('elbow_90_lr', 1.5)).toEqual(['elbow_90_lr 1/2', 'elbow_90_lr 3/4']);
  expect([
    ...perSize('elbow_90_sr', 1),
    ...perSize('elbow_90_3d', 3),
    ...perSize('elbow_45_3d', 3 * Math.tan(Math.PI / 8), 0.07),
  ]).toEqual([]);
  expect(
    breaking(ofKind(buttWeld, 'return'), (row) => {
      const elbow = buttWeld.find(
        ({ kind, nps }) => nps === row.nps && kind === `elbow_90${row.kind.slice(-3)}`,
      );
      return (
        near(row.center_to_center, 2 * elbow.center_to_end) &&
        near(row.back_to_face, (row.center_to_center + pipeSize(row.nps).od) / 2, 0.07)
      );
    }),
  ).toEqual([]);
});

test('B16.9 figures grow with size, but for one tee outlet and one cap limit', () => {
  expect(
    figureColumns(buttWeld)
      .flatMap((column) => falling(buttWeld, column, (row) => row.kind))
      .sort(),
  ).toEqual(['cap 3/4', 'tee 42']);
});

test('a reducing tee keeps its straight tee’s run, and a reducer’s length is set by its large end', () => {
  const tees = ofKind(reducing, 'tee');
  const straight = (row) => buttWeld.find(({ kind, nps }) => kind === 'tee' && nps === row.nps);
  expect(
    breaking(
      tees,
      (row) =>
        row.center_to_end === straight(row).center_to_end &&
        row.outlet_center_to_end <= straight(row).outlet_center_to_end,
    ),
  ).toEqual([]);
  expect(
    falling(
      tees,
      'outlet_center_to_end',
      (row) => row.nps,
      (row) => npsValue(row.nps_branch),
    ),
  ).toEqual([]);
  const reducers = ofKind(reducing, 'reducer');
  expect(
    breaking(reducers, (row) => row.length === reducers.find(({ nps }) => nps === row.nps).length),
  ).toEqual([]);
});

test('B16.11 figures grow with size and class; tees and crosses equal the elbow', () => {
  const columns = figureColumns(forged);
  expect(
    columns.flatMap((column) => falling(forged, column, (row) => `${row.ends} ${row.class} ${row.kind}`)),
  ).toEqual([]);
  expect(
    columns
      .filter((column) => column !== 'bore_max')
      .flatMap((column) => falling(forged, column, (row) => `${row.ends} ${row.nps} ${row.kind}`, byClass)),
  ).toEqual([]);
  const elbow = (row) =>
    forged.find(
      (other) =>
        other.kind === 'elbow_90' && ['ends', 'class', 'nps'].every((key) => other[key] === row[key]),
    );
  expect(
    breaking([...ofKind(forged, 'tee'), ...ofKind(forged, 'cross')], (row) =>
      columns.every((column) => row[column] === elbow(row)[column]),
    ),
  ).toEqual([]);
});

test('a socket suits its pipe, and a cap has one end wall for both ends', () => {
  const sockets = ofKind(forged, 'elbow_90').filter((row) => row.ends === 'SW');
  const wall = (row) => findPipeWall(row.nps, { 3000: '80', 6000: '160', 9000: 'XXS' }[row.class]).wall;
  expect(
    breaking(
      sockets,
      (row) =>
        row.body_wall === wall(row) && near(row.socket_bore_max - pipeSize(row.nps).od, 0.0525, 0.0175),
    ),
  ).toEqual([]);
  expect(breaking(sockets, (row) => near(row.socket_wall_avg, 1.25 * row.body_wall, 0.0015))).toEqual([
    'elbow_90 3000 SW 1/8',
  ]);
  const caps = ofKind(forged, 'cap');
  expect(
    breaking(
      caps,
      (row) =>
        row.end_wall === caps.find((other) => other.class === row.class && other.nps === row.nps).end_wall,
    ),
  ).toEqual([]);
});

test('every row is an item that shows each of its figures', () => {
  const rows = [...buttWeld, ...reducing, ...forged];
  expect(fittings.items()).toHaveLength(1180);
  const showsAll = (row) => {
    const { main, sections } = fittings.items()[rows.indexOf(row)].detail({});
    const shown = Object.fromEntries(
      [main, ...sections[0].values].map(({ id, reading }) => [id, reading.printed]),
    );
    return figureColumns([row]).every((column) => shown[column] === row[column]);
  };
  expect(breaking(rows, showsAll)).toEqual([]);
});

test.each([
  ['nps=1/2&type=elbow_45_lr', { center_to_end: '0.62 in' }],
  ['nps=2&type=elbow_45_lr', { center_to_end: '1.38 in' }],
  ['nps=6&type=elbow_45_lr', { center_to_end: '3.75 in' }],
  ['nps=6&type=cap', { length: '3.50 in', length_heavy: '4.00 in', limiting_wall: '0.43 in' }],
  ['nps=8&nps2=6&type=reducer_eccentric', { length: '6.00 in', offset: '1.000 in' }],
  ['nps=2&type=elbow_90&ends=SW', { center_to_socket_bottom: '1.50 in' }],
])('%s', (query, figures) => expect(figuresAt(`/fittings?${query}`)).toMatchObject(figures));

test('a cap’s recalled limiting wall is marked, and its length is not', () => {
  const { length, limiting_wall } = valuesAt('/fittings?nps=6&type=cap');
  expect([isUnconfirmed(length), isUnconfirmed(limiting_wall)]).toEqual([false, true]);
});

test.each([
  'nps=3&ends=SW&class=6000',
  'ends=TH&class=9000',
  'ends=SW&class=2000',
  'nps=6&nps2=8',
  'nps=28&nps2=22&type=reducer_concentric',
])('%s is not offered', (query) => expect(itemAt(`/fittings?${query}`)).toBeUndefined());
