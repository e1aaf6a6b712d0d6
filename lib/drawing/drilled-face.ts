import { boltAngle, circle, crossLines, polar, shape } from './shapes';
import type { Point, Shape } from './types';

const ORIGIN: Point = [0, 0];

export type Drilling = { bolt_circle: number; bolt_count: number; hole_dia: number };

const holeCenter = ({ bolt_circle, bolt_count }: Drilling, index: number) =>
  polar(ORIGIN, bolt_circle / 2, boltAngle(index, bolt_count));

/** The hole nearest the right side and above the centerline, where a leader reaches it without a crossing. */
export const rightmostHole = (drilling: Drilling) => holeCenter(drilling, drilling.bolt_count / 4 - 1);

/** Bolt holes on their chain-line circle, with the centerlines that they straddle. */
export function drilledHoles(drilling: Drilling, outsideDiameter: number): Shape[] {
  const holes = Array.from({ length: drilling.bolt_count }, (_, index) =>
    circle(holeCenter(drilling, index), drilling.hole_dia / 2),
  );
  return [
    shape('center', circle(ORIGIN, drilling.bolt_circle / 2)),
    shape('void', ...holes),
    shape('center', ...crossLines(ORIGIN, outsideDiameter * 0.53)),
  ];
}
