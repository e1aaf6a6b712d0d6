import { pipeSize } from '@/lib/data/pipe';
import { required } from '@/lib/data/table';
import { femaleThread, threadCrests } from '@/lib/drawing/pipe-ends';
import { arc, line, placed, polar, revolve, shape, span } from '@/lib/drawing/shapes';
import type { Dimension, Drawing, Point } from '@/lib/drawing/types';
import type { ForgedRow } from './tables';

/** One end, pointing up from the origin: its half-sections, and the lines seen inside it. */
type End = { metal: Point[]; hole: Point[]; lines: Point[][] };
/** The body where the legs meet: its two radii, and how far along each leg its plain bore runs. */
type Hub = { outer: number; inner: number; reach: number };

/** Counterclockwise from "up", so the first leg, which is the one dimensioned, points right. */
const LEGS: Record<string, number[]> = {
  elbow_90: [-90, 0],
  elbow_45: [-90, 45],
  tee: [-90, 0, 90],
  cross: [-90, 0, 90, 180],
  coupling: [-90, 90],
};

/** Rounds each corner where two legs of this radius meet, with a curve that ends `reachAt` along them. */
function crotches(turns: number[], radius: number, reachAt: (corner: number) => number): Point[][] {
  return turns.flatMap((turn, index) => {
    const between = ((turns[index + 1] ?? 270) - turn + 360) % 360;
    if (between >= 180) return [];
    const slope = Math.tan((between * Math.PI) / 360);
    const reach = reachAt(radius / slope);
    const fillet = reach * slope - radius;
    if (fillet <= 0) return [];
    const curve = arc([reach, reach * slope], fillet, fillet, 270, 90 + between);
    return [placed([[0, 0], [reach, 0], ...curve, polar([0, 0], reach, between)], turn + 90)];
  });
}

function assemble(row: ForgedRow, end: End, hub: Hub | undefined, dimensions: Dimension[]): Drawing {
  const turns = LEGS[row.kind] ?? [-90];
  const each = (points: Point[]) => turns.map((turn) => placed(points, turn));
  // The rounded outside of an elbow, between its two legs.
  const heel = (radius = 0): Point[][] =>
    row.kind.startsWith('elbow')
      ? [[[0, 0], ...arc([0, 0], radius, radius, 178 + (turns[1] ?? 0), 272, 5)]]
      : [];
  const reach = Math.max(...end.metal.map(([, y]) => y));
  const band = Math.max(...end.metal.map(([x]) => x));
  const outside = hub ? crotches(turns, band, (corner) => (corner + reach) / 2) : [];
  const inside = hub ? crotches(turns, hub.inner, () => hub.reach) : [];
  return {
    shapes: [
      shape('metal', ...each(revolve(end.metal)), ...heel(hub?.outer), ...outside),
      shape('void', ...each(revolve(end.hole)), ...heel(hub?.inner), ...inside),
      shape('edge', ...end.lines.flatMap(each)),
      shape('center', ...each(line([0, 0], [0, reach * 1.05]))),
    ],
    dimensions,
    toScale: false,
  };
}

/** A body that steps out to a band over its last part. */
const banded = (body: number, band: number, from: number, face: number): Point[] => [
  [body, 0],
  [body, Math.max(0, from - (band - body))],
  [band, from],
  [band, face],
];

function socketWeld(row: ForgedRow): Drawing {
  const socket = required(row.socket_bore_max) / 2;
  const band = socket + required(row.socket_wall_avg);
  const laying = row.laying_length && row.laying_length / (row.kind === 'coupling' ? 2 : 1);
  const bottom = required(row.center_to_socket_bottom ?? laying ?? row.end_wall);
  const face = bottom + required(row.socket_depth);
  const bore = (row.bore_max ?? 0) / 2;
  const hub =
    row.body_wall === undefined
      ? undefined
      : { inner: bore, outer: Math.min(band, bore + row.body_wall * 1.3), reach: bottom };
  const flow: Point[] = bore
    ? [
        [bore, 0],
        [bore, bottom],
      ]
    : [];
  const end: End = {
    metal: banded(hub?.outer ?? band, band, Math.max(bottom * 0.8, Math.min(band, bottom)), face),
    hole: [...flow, [socket, bottom], [socket, face]],
    lines: [line([-socket, bottom], [socket, bottom])],
  };
  const mainId = hub ? 'center_to_socket_bottom' : laying ? 'laying_length' : 'end_wall';
  const from: Point = row.kind === 'coupling' ? [-bottom, -socket] : [0, hub ? 0 : -band];
  return assemble(row, end, hub, [
    span(mainId, 'below', from, [bottom, -socket]),
    span('socket_depth', 'above', [bottom, socket], [face, band]),
    span('socket_bore_max', 'right', [face, -socket], [face, socket]),
  ]);
}

function threaded(row: ForgedRow): Drawing {
  const band = required(row.band_od) / 2;
  const pipe = pipeSize(row.nps).od / 2;
  const face = row.center_to_end ?? required(row.length) / (row.kind === 'coupling' ? 2 : 1);
  const depth = band * 0.07;
  const threadLength = Math.min(required(row.thread_useful), face * (row.kind === 'elbow_45' ? 0.55 : 1));
  const hub =
    row.body_wall === undefined
      ? undefined
      : { inner: pipe - depth * 1.5, outer: (band * 3 + pipe) / 4, reach: face - threadLength };
  const start = hub?.reach ?? row.end_wall ?? 0;
  const thread = femaleThread(pipe, start, face, depth);
  const end: End = {
    metal: banded(hub?.outer ?? band, band, face - threadLength * 0.7, face),
    hole: hub ? [[hub.inner, 0], [hub.inner, start], ...thread] : thread,
    lines: threadCrests(thread),
  };
  const from: Point = row.kind === 'coupling' ? [-face, -band] : [0, hub ? 0 : -band];
  return assemble(row, end, hub, [
    span(hub ? 'center_to_end' : 'length', 'below', from, [face, -band]),
    span('band_od', 'right', [face, -band], [face, band]),
  ]);
}

export const forgedDrawing = (row: ForgedRow) => (row.ends === 'SW' ? socketWeld(row) : threaded(row));
