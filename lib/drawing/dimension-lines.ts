import { circle } from './shapes';
import type { Outline, Point } from './types';

const ARROW_LENGTH = 8;
const ARROW_HALF_WIDTH = 2.4;
const SHORT_SPAN = 20;
const CLEAR_OF_PART = 2;
const OVERSHOOT = 3;
const DOT_RADIUS = 2.4;

/** How far a span's arrows stand out past its ends: they turn outward where they would not fit inside. */
export const arrowsBeyond = (length: number) => (length < SHORT_SPAN ? ARROW_LENGTH : 0);

/** Collects the lines and arrowheads of a scene's dimensions. */
export class DimensionLines {
  readonly extensions: Point[][] = [];
  readonly spans: Point[][] = [];
  readonly leaders: Point[][] = [];
  readonly arrows: Outline[] = [];

  /** A dimension line at `level`, with extension lines from the two measured points. */
  span(from: Point, to: Point, level: number, upright: boolean): void {
    const at = (along: number, off: number): Point => (upright ? [off, along] : [along, off]);
    const alongIndex = upright ? 1 : 0;
    for (const point of [from, to]) {
      const start = point[upright ? 0 : 1];
      const toward = Math.sign(level - start);
      const along = point[alongIndex];
      this.extensions.push([
        at(along, start + toward * CLEAR_OF_PART),
        at(along, level + toward * OVERSHOOT),
      ]);
    }
    const low = Math.min(from[alongIndex], to[alongIndex]);
    const high = Math.max(from[alongIndex], to[alongIndex]);
    const inward = arrowsBeyond(high - low) ? -ARROW_LENGTH : ARROW_LENGTH;
    this.spans.push([at(low, level), at(high, level)]);
    const arrow = (tip: number, tail: number) =>
      this.arrows.push([
        at(tip, level),
        at(tail, level - ARROW_HALF_WIDTH),
        at(tail, level + ARROW_HALF_WIDTH),
      ]);
    arrow(low, low + inward);
    arrow(high, high - inward);
  }

  /** Marks the place on the part that a leader points at. */
  dot(at: Point): void {
    this.arrows.push(circle(at, DOT_RADIUS));
  }
}
