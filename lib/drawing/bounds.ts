import { isCircle } from './shapes';
import type { Box, Outline } from './types';

export function boundsOf(shapes: readonly { outlines: Outline[] }[]): Box {
  let left = Infinity;
  let right = -Infinity;
  let low = Infinity;
  let high = -Infinity;
  for (const { outlines } of shapes) {
    for (const outline of outlines) {
      const reach = isCircle(outline) ? outline.radius : 0;
      for (const point of isCircle(outline) ? [outline.center] : outline) {
        if (point[0] - reach < left) left = point[0] - reach;
        if (point[0] + reach > right) right = point[0] + reach;
        if (point[1] - reach < low) low = point[1] - reach;
        if (point[1] + reach > high) high = point[1] + reach;
      }
    }
  }
  return { x: left, y: low, width: right - left, height: high - low };
}
