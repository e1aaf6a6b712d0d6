import { pipeSize, standardWall } from '@/lib/data/pipe';
import { required } from '@/lib/data/table';
import { bottomWeldBevel, weldBevel } from '@/lib/drawing/pipe-ends';
import {
  across,
  arc,
  flipX,
  line,
  placed,
  polar,
  rect,
  revolve,
  shape,
  span,
  thinnest,
} from '@/lib/drawing/shapes';
import type { Dimension, Drawing, Outline, Point } from '@/lib/drawing/types';
import type { ButtWeldRow } from './tables';

export type ButtWeld = ButtWeldRow & { nps_branch?: string };

/** Degrees per step, for a curve that fills the drawing. */
const SMOOTH = 3;

/** The wall is ordered by schedule, so it is drawn as STD, or thicker where that would not show. */
function tube(nps: string, extent: number) {
  const outer = pipeSize(nps).od / 2;
  const wall = Math.min(Math.max(standardWall(nps), thinnest(extent) * 2), outer * 0.45);
  return { outer, wall, inner: outer - wall };
}
type Tube = ReturnType<typeof tube>;

const bevelAtTop = ({ outer, inner }: Tube, top: number) => weldBevel(outer, inner, top);
const bevelAtBottom = ({ outer, inner }: Tube) => bottomWeldBevel(outer, inner);

const section = (
  metal: Outline[],
  bore: Outline[],
  centerlines: Outline[],
  dimensions: Dimension[],
): Drawing => ({
  shapes: [shape('metal', ...metal), shape('void', ...bore), shape('center', ...centerlines)],
  dimensions,
  toScale: false,
});

/** A tube bent about `center`, clockwise from one angle to another, beveled at both ends. */
function bend(center: Point, radius: number, from: number, to: number, end: Tube) {
  const [[, setBack] = [0, 0], [rootFace] = [0]] = bevelAtTop(end, 0);
  const side = (sign: number): Point[] => {
    const reach = radius + sign * end.outer;
    const inset = (-setBack / reach) * (180 / Math.PI);
    const tip = (degrees: number) => polar(center, radius + sign * rootFace, degrees);
    return [tip(from), ...arc(center, reach, reach, from - inset, to + inset, SMOOTH), tip(to)];
  };
  const wallAt = (reach: number) => arc(center, reach, reach, from, to, SMOOTH);
  return {
    metal: [...side(1), ...side(-1).reverse()],
    bore: [...wallAt(radius + end.inner), ...wallAt(radius - end.inner).reverse()],
    centerline: wallAt(radius),
  };
}

/** The end centerlines cross at the origin. */
function elbow(row: ButtWeld, degrees: number): Drawing {
  const leg = required(row.center_to_end);
  const radius = leg / Math.tan((degrees * Math.PI) / 360);
  const end = tube(row.nps, leg * 1.5);
  const { metal, bore, centerline } = bend([leg, radius], radius, -90, -90 - degrees, end);
  const tangents = [[leg, 0], [0, 0], polar([0, 0], leg, 180 - degrees)] satisfies Point[];
  return section(
    [metal],
    [bore],
    [centerline, tangents],
    [
      span('center_to_end', 'below', [0, 0], [leg, -end.outer]),
      span('od', 'right', [leg, -end.outer], [leg, end.outer]),
    ],
  );
}

function returnBend(row: ButtWeld): Drawing {
  const radius = required(row.center_to_center) / 2;
  const end = tube(row.nps, radius * 2);
  const { metal, bore, centerline } = bend([0, 0], radius, 0, -180, end);
  return section(
    [metal],
    [bore],
    [centerline],
    [
      across('center_to_center', radius * 2, 0, 'above'),
      span('back_to_face', 'right', [0, -radius - end.outer], [radius + end.outer, 0]),
      span('od', 'above', [-radius - end.outer, 0], [-radius + end.outer, 0]),
    ],
  );
}

function tee(row: ButtWeld): Drawing {
  const leg = required(row.center_to_end);
  const outlet = required(row.outlet_center_to_end);
  const run = tube(row.nps, leg * 2);
  const branch = tube(row.nps_branch ?? row.nps, leg * 2);
  const crotch = Math.min(outlet - run.outer, leg - branch.outer) * 0.4;
  const flare = (radius: number, fillet: number) =>
    arc([branch.outer + crotch, run.outer + crotch], fillet, fillet, 270, 180).concat([
      [radius, outlet - crotch],
    ]);
  const runHalf = revolve([[run.outer, 0], ...bevelAtTop(run, leg)]);
  return section(
    [
      placed(runHalf, 90),
      placed(runHalf, -90),
      revolve(
        [...flare(branch.outer, crotch), ...bevelAtTop(branch, outlet)].map(([x, y]) => [
          x,
          Math.min(y, outlet),
        ]),
      ),
    ],
    [
      rect(-leg, -run.inner, leg, run.inner),
      revolve([
        [branch.outer + crotch, 0],
        ...flare(branch.inner, crotch + Math.min(run.wall, branch.wall)),
        [branch.inner, outlet],
      ]),
    ],
    [line([-leg, 0], [leg, 0]), line([0, -run.outer], [0, outlet])],
    [
      span('center_to_end', 'below', [0, -run.outer], [leg, -run.outer]),
      span('outlet_center_to_end', 'right', [leg, 0], [branch.outer, outlet]),
      across(row.nps_branch ? 'od2' : 'od', branch.outer * 2, outlet, 'above'),
    ],
  );
}

function reducer(row: ButtWeld): Drawing {
  const length = required(row.length);
  const extent = Math.max(length, pipeSize(row.nps).od);
  const large = tube(row.nps, extent);
  const small = tube(required(row.nps_branch), extent);
  // An eccentric reducer's flat side is on the left.
  const shift = row.kind === 'reducer_eccentric' ? small.outer - large.outer : 0;
  const outline = (low: Point[], high: Point[]) => [
    ...low,
    ...placed(high, 0, [shift, 0]),
    ...placed(flipX(high), 0, [shift, 0]).reverse(),
    ...flipX(low).reverse(),
  ];
  return section(
    [
      outline(
        [...bevelAtBottom(large), [large.outer, length * 0.22]],
        [[small.outer, length * 0.8], ...bevelAtTop(small, length)],
      ),
    ],
    [
      outline(
        [
          [large.inner, 0],
          [large.inner, length * 0.2],
        ],
        [
          [small.inner, length * 0.78],
          [small.inner, length],
        ],
      ),
    ],
    [...new Set([0, shift])].map((x) => line([x, 0], [x, length])),
    [
      span('length', 'right', [large.outer, 0], [shift + small.outer, length]),
      across('od', large.outer * 2, 0, 'below'),
      span('od2', 'above', [shift - small.outer, length], [shift + small.outer, length]),
      ...(shift ? [span('offset', 'below', [shift, 0], [0, 0])] : []),
    ],
  );
}

function cap(row: ButtWeld): Drawing {
  const length = required(row.length);
  const end = tube(row.nps, Math.max(length, pipeSize(row.nps).od));
  const dome = Math.min(end.outer / 2, length * 0.75);
  const head = (inset: number) => arc([0, length - dome], end.outer - inset, dome - inset, 0, 90, SMOOTH);
  return section(
    [revolve([...bevelAtBottom(end), ...head(0)])],
    [revolve([[end.inner, 0], ...head(end.wall)])],
    [line([0, 0], [0, length])],
    [span('length', 'right', [end.outer, 0], [0, length]), across('od', end.outer * 2, 0, 'below')],
  );
}

function stubEnd(row: ButtWeld): Drawing {
  const length = required(row.length);
  const lap = required(row.lap_dia) / 2;
  const end = tube(row.nps, Math.max(length, lap * 2));
  const fillet = Math.min(required(row.fillet_radius), lap - end.outer);
  const corner = arc([end.outer + fillet, end.wall + fillet], fillet, fillet, 270, 180);
  return section(
    [revolve([[lap, 0], [lap, end.wall], ...corner, ...bevelAtTop(end, length)])],
    [rect(-end.inner, 0, end.inner, length)],
    [line([0, 0], [0, length])],
    [
      span('length', 'right', [lap, 0], [end.outer, length]),
      across('lap_dia', lap * 2, 0, 'below'),
      across('od', end.outer * 2, length, 'above'),
    ],
  );
}

const DRAWINGS: Record<string, (row: ButtWeld) => Drawing> = {
  elbow: (row) => elbow(row, row.kind.includes('45') ? 45 : 90),
  return: returnBend,
  tee,
  reducer,
  cap,
  stub: stubEnd,
};

export const buttWeldDrawing = (row: ButtWeld) => required(DRAWINGS[row.kind.split('_')[0] ?? ''])(row);
