import type { Circle, Dimension, Outline, Point, Role, Shape } from './types';

const RADIANS = Math.PI / 180;

export const shape = (role: Role, ...outlines: Outline[]): Shape => ({ role, outlines });
export const circle = (center: Point, radius: number): Circle => ({ center, radius });
export const isCircle = (outline: Outline): outline is Circle => 'radius' in outline;

export const line = (from: Point, to: Point): Point[] => [from, to];
export const rect = (x1: number, y1: number, x2: number, y2: number): Point[] => [
  [x1, y1],
  [x2, y1],
  [x2, y2],
  [x1, y2],
];

export const polar = (center: Point, radius: number, degrees: number): Point => [
  center[0] + radius * Math.cos(degrees * RADIANS),
  center[1] + radius * Math.sin(degrees * RADIANS),
];

/** Points on an ellipse, from one angle to another in degrees. */
export function arc(
  center: Point,
  radiusX: number,
  radiusY: number,
  from: number,
  to: number,
  stepDegrees = 10,
): Point[] {
  const steps = Math.ceil(Math.abs(to - from) / stepDegrees);
  const points: Point[] = [];
  for (let step = 0; step <= steps; step++) {
    const angle = (from + ((to - from) * step) / steps) * RADIANS;
    points.push([center[0] + radiusX * Math.cos(angle), center[1] + radiusY * Math.sin(angle)]);
  }
  return points;
}

export const flipX = (points: readonly Point[]) => points.map((point): Point => [-point[0], point[1]]);
export const flipY = (points: readonly Point[]) => points.map((point): Point => [point[0], -point[1]]);

/** Closes a half-section drawn right of the y axis into the whole part. */
export const revolve = (half: readonly Point[]): Point[] => half.concat(flipX(half).reverse());

export const bothSides = (points: readonly Point[]) => [points, flipX(points)];

/** Turns points counterclockwise about the origin, then moves them. */
export function placed(points: readonly Point[], degrees: number, to: Point = [0, 0]): Point[] {
  const cos = Math.cos(degrees * RADIANS);
  const sin = Math.sin(degrees * RADIANS);
  return points.map((point) => [
    to[0] + point[0] * cos - point[1] * sin,
    to[1] + point[0] * sin + point[1] * cos,
  ]);
}

/** Places shapes made of points; circles keep their radius. */
export const placedShapes = (shapes: Shape[], degrees: number, to?: Point): Shape[] =>
  shapes.map(({ role, outlines }) => ({
    role,
    outlines: outlines.map((outline) =>
      isCircle(outline)
        ? circle(placed([outline.center], degrees, to)[0] ?? outline.center, outline.radius)
        : placed(outline, degrees, to),
    ),
  }));

export const crossLines = ([x, y]: Point, reach: number) => [
  line([x - reach, y], [x + reach, y]),
  line([x, y - reach], [x, y + reach]),
];

/** Clockwise from the top, straddling the centerlines. */
export const boltAngle = (index: number, count: number) => 90 - ((index + 0.5) * 360) / count;

/** The least thickness that still shows on a phone, for a part of this extent. */
export const thinnest = (extent: number) => extent / 60;

/** A diameter about the y axis, measured at height y. */
export const across = (valueId: string, diameter: number, y: number, side: 'above' | 'below'): Dimension => ({
  valueId,
  side,
  from: [-diameter / 2, y],
  to: [diameter / 2, y],
});

export const span = (
  valueId: string,
  side: 'above' | 'below' | 'right',
  from: Point,
  to: Point,
): Dimension => ({
  valueId,
  side,
  from,
  to,
});

export const leader = (valueId: string, from: Point): Dimension => ({ valueId, side: 'leader', from });
