import { circle } from './shapes';
import type { Outline, Point } from './types';

const ARROW_LENGTH = 8;
const ARROW_HALF_WIDTH = 2.4;
const SHORT_SPAN = 20;
const CLEAR_OF_PART = 2;
const OVERSHOOT = 3;

/** Collects the lines and arrowheads of a scene's dimensions. */
export class DimensionLines {
  readonly lines: Point[][] = [];
  readonly arrows: Outline[] = [];

  /** A dimension line at `level`, with extension lines from the two measured points. */
  span(from: Point, to: Point, level: number, upright: boolean): void {
    const at = (along: number, off: number): Point => (upright ? [off, along] : [along, off]);
    const alongIndex = upright ? 1 : 0;
    for (const point of [from, to]) {
      const start = point[upright ? 0 : 1];
      const toward = Math.sign(level - start);
      const along = point[alongIndex];
      this.lines.push([at(along, start + toward * CLEAR_OF_PART), at(along, level + toward * OVERSHOOT)]);
    }
    const low = Math.min(from[alongIndex], to[alongIndex]);
    const high = Math.max(from[alongIndex], to[alongIndex]);
    // Arrows turn outward where they would not fit between the extension lines.
    const inward = high - low < SHORT_SPAN ? -ARROW_LENGTH : ARROW_LENGTH;
    this.lines.push([at(low, level), at(high, level)]);
    const arrow = (tip: number, tail: number) =>
      this.arrows.push([
        at(tip, level),
        at(tail, level - ARROW_HALF_WIDTH),
        at(tail, level + ARROW_HALF_WIDTH),
      ]);
    arrow(low, low + inward);
    arrow(high, high - inward);
  }

  /** Joins a dot at `from` to a caption in the column. */
  leader(from: Point, bendX: number, to: Point, dotRadius: number): void {
    this.lines.push([from, [bendX, from[1]], to]);
    this.arrows.push(circle(from, dotRadius));
  }
}
