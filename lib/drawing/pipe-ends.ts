import { flipY } from './shapes';
import type { Point } from './types';

const BEVEL_SLOPE = Math.tan((37.5 * Math.PI) / 180);

/** The outside of a 37.5° weld bevel, for a half-section whose end is at height `end`. */
export function weldBevel(outer: number, bore: number, end: number): Point[] {
  const rootFace = bore + (outer - bore) * 0.25;
  return [
    [outer, end - (outer - rootFace) * BEVEL_SLOPE],
    [rootFace, end],
  ];
}

/** The same bevel on an end that faces down, at height 0. */
export const bottomWeldBevel = (outer: number, bore: number) => flipY(weldBevel(outer, bore, 0)).reverse();

/** A tapered female thread from height `from` up to its mouth at `to`, as a half-section of the hole. */
export function femaleThread(radius: number, from: number, to: number, depth: number): Point[] {
  const flanks = 2 * Math.max(3, Math.min(9, Math.round((to - from) / (depth * 1.6))));
  return Array.from({ length: flanks + 1 }, (_, flank) => {
    const along = flank / flanks;
    return [radius - depth * (0.5 * (1 - along) + (flank % 2)), from + (to - from) * along];
  });
}

/** The crests of a thread, as seen across the far side of its hole. */
export const threadCrests = (thread: Point[]): Point[][] =>
  thread
    .filter((_, flank) => flank % 2 === 1)
    .map(([x, y]) => [
      [-x, y],
      [x, y],
    ]);
