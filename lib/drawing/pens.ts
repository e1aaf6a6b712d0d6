import type { Palette } from '@/lib/theme/palette';
import type { Mark, Point } from './types';

type Color = keyof Palette;
export type Stroke = { color: Color; width: number; dashes?: number[] };
/** A pen with a fill paints an area. `hatched` lays `HATCH` over that fill. */
export type Pen = { stroke?: Stroke; fill?: Color; hatched?: boolean };

// An area is stroked first and filled after, which hides half of this width and every inner seam.
const OUTLINE: Stroke = { color: 'ink', width: 2.2 };

/** How each role looks. Both painters read this table, and add nothing to it. */
export const PENS: Record<Mark['role'], Pen> = {
  metal: { stroke: OUTLINE, fill: 'metal', hatched: true },
  body: { stroke: OUTLINE, fill: 'metal' },
  void: { stroke: OUTLINE, fill: 'sheet' },
  trim: { stroke: OUTLINE, fill: 'trim' },
  ghost: { stroke: { color: 'outline', width: 2 }, fill: 'sheet' },
  solid: { fill: 'ink' },
  edge: { stroke: { color: 'ink', width: 1 } },
  hidden: { stroke: { color: 'muted', width: 0.9, dashes: [4, 2.5] } },
  center: { stroke: { color: 'muted', width: 0.7, dashes: [11, 2.5, 2, 2.5] } },
  dimension: { stroke: { color: 'accent', width: 0.9 } },
  arrow: { fill: 'accent' },
  patch: { fill: 'sheet' },
};

/** Lines at 45°, rising to the right. `pitch` is measured square to them, and one starts at the origin. */
export const HATCH = { color: 'hatch', width: 0.95, pitch: 6 } as const;

/** Overlapping outlines of opposite winding would cancel, so an area's are all turned clockwise. */
export function clockwise(points: readonly Point[]): readonly Point[] {
  let area = 0;
  points.forEach((point, index) => {
    const next = points[index + 1] ?? points[0] ?? point;
    area += point[0] * next[1] - next[0] * point[1];
  });
  return area < 0 ? [...points].reverse() : points;
}
