import { bottomWeldBevel } from '@/lib/drawing/pipe-ends';
import { bothSides, circle, placed, placedShapes, rect, revolve, shape } from '@/lib/drawing/shapes';
import type { Point, Shape } from '@/lib/drawing/types';
import { isIron } from '@/lib/parts/flange';
import type { Proportions } from './proportions';

// Everything here is drawn with the joint at y = 0 and the part above it, then placed at each port.

const atPorts = (proportions: Proportions, points: readonly Point[]) =>
  proportions.ports.map(({ at, turn }) => placed(points, turn, at));

/** A flange plate or a weld bevel, from the axis out and back to the neck. */
function jointProfile({ face, rim, endLength, port, wall }: Proportions): Point[] {
  if (face) return [...face.points, [rim, face.height], [rim, endLength], [port + wall, endLength]];
  return [...bottomWeldBevel(port + wall, port), [port + wall, endLength]];
}

function boltHoles({ flange, face, endLength }: Proportions) {
  if (!flange || !face) return [];
  const { bolt_circle, hole_dia } = flange;
  return bothSides(rect((bolt_circle - hole_dia) / 2, face.height, (bolt_circle + hole_dia) / 2, endLength));
}

/** The two ends, each flaring from its joint to the body's bore at `reach` from the center. */
export function ends(proportions: Proportions, reach: number) {
  const { half, bore, port, wall, endLength } = proportions;
  const flared = Math.max(half - reach, endLength);
  const metal = revolve([...jointProfile(proportions), [bore + wall, flared], [bore + wall, half]]);
  const passage = revolve([
    [port, 0],
    [port, endLength],
    [bore, flared],
    [bore, flared + wall / 4],
  ]);
  return {
    metal: atPorts(proportions, metal),
    passages: [passage, ...boltHoles(proportions)].flatMap((outline) => atPorts(proportions, outline)),
  };
}

/** From the valve's face to its neighbor's face, weld and the cut-off end of the pipe, as drawn. */
export function neighborLengths({ flange, face, least, size, endLength }: Proportions) {
  const gap = least * 0.9;
  const hub = flange && !isIron(flange) ? flange.wn_length + (face?.height ?? 0) : endLength * 1.6;
  return { gap, weld: gap + hub, end: gap + hub + size * 0.3 };
}

/** The mating flanges or pipes, and the gaskets, rings or welds between. */
export function neighbors(proportions: Proportions): Shape[] {
  const { flange, face, port, wall, endLength, least } = proportions;
  const { gap, weld, end } = neighborLengths(proportions);
  const pipe = port + wall;
  const joint = jointProfile(proportions);
  const hubBase = flange && !isIron(flange) ? Math.max(flange.hub_base_dia / 2, pipe) : pipe;
  const piece: Point[] = face
    ? [...joint.slice(0, -1), [hubBase, endLength], [pipe, (weld - gap) * 0.88], [pipe, weld - gap]]
    : [...joint, [pipe, end - gap]];
  const isGrooved = face !== undefined && face.points.length > 3;
  const sealWidth = (face?.diameter ?? 0) / 2;
  const seal = isGrooved
    ? [-1, 1].map((side) => circle([(side * face.pitch) / 2, -gap / 2], gap / 2 + least * 0.5))
    : bothSides(rect(port, -gap, sealWidth, 0));
  const shapes = [
    shape('ghost', ...(face ? [rect(-pipe, weld - gap, pipe, end - gap)] : [])),
    shape('ghost', revolve(piece)),
    shape('ghost', ...boltHoles(proportions)),
    shape('solid', ...(face ? seal : [])),
  ];
  return proportions.ports.flatMap(({ at, turn }) =>
    placedShapes(placedShapes(shapes, 180, [0, -gap]), turn, at),
  );
}

/** An arrow along the inlet's axis, set just short of (x, y) in the inlet's own axes. */
export function flowArrow({ ports: [inlet], size }: Proportions, [x, y]: Point): Shape[] {
  const unit = size * 0.11;
  const arrow = revolve([
    [0, -unit],
    [1.4 * unit, -3 * unit],
    [0.45 * unit, -3 * unit],
    [0.45 * unit, -5.2 * unit],
  ]);
  return inlet ? [shape('solid', placed(placed(arrow, 0, [x, y]), inlet.turn, inlet.at))] : [];
}
