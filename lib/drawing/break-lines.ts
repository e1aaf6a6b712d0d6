import { boundsOf } from './bounds';
import { isCircle, placed, shape } from './shapes';
import type { Drawing, Point } from './types';

/**
 * Leaves out `cut` on each side of the y axis and marks the place with two break lines, so that the edges of
 * a wide, flat part are drawn large. Diameters still run from side to side.
 */
export function withMiddleOut(drawing: Drawing, cut: number): Drawing {
  const closed = ([x, y]: Point): Point => [Math.sign(x) * Math.max(0, Math.abs(x) - cut), y];
  const shapes = drawing.shapes.map(({ role, outlines }) => ({
    role,
    outlines: outlines.map((outline) =>
      isCircle(outline) ? { ...outline, center: closed(outline.center) } : outline.map(closed),
    ),
  }));
  const centerlines = shapes.filter(({ role }) => role === 'center');
  const part = shapes.filter(({ role }) => role !== 'center');
  const { y, width, height } = boundsOf(part);
  const unit = width / 50;
  const middle = y + height / 2;
  const kink = Math.min(unit, height / 6);
  const zigzag: Point[] = [
    [0, y - unit],
    [0, middle - kink * 1.5],
    [-kink * 0.7, middle - kink * 0.5],
    [kink * 0.7, middle + kink * 0.5],
    [0, middle + kink * 1.5],
    [0, y + height + unit],
  ];
  const left = placed(zigzag, 0, [-unit * 1.2, 0]);
  const right = placed(zigzag, 0, [unit * 1.2, 0]);
  return {
    shapes: [
      ...part,
      shape('patch', [...left, ...[...right].reverse()]),
      shape('edge', left, right),
      ...centerlines,
    ],
    dimensions: drawing.dimensions.map((dimension) =>
      dimension.side === 'leader'
        ? { ...dimension, from: closed(dimension.from) }
        : { ...dimension, from: closed(dimension.from), to: closed(dimension.to) },
    ),
    toScale: false,
  };
}
