import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

let first: { x: number; y: number; at: number } | undefined;

/**
 * True for the second half of a double tap. It goes by place, not by control, since the first half may have
 * put another control or screen under the finger. A tap that `repeats` is never a first half.
 */
export function isSecondTap({ nativeEvent, timeStamp }: GestureResponderEvent, repeats = false): boolean {
  // The touch's own time, which a slow redraw does not stretch. A browser's click has only the second form.
  const { pageX: x, pageY: y, timestamp: at = timeStamp } = nativeEvent ?? {};
  // A key or a screen reader presses at no place, and a browser's key has no native event.
  if (!x && !y) return false;
  if (first && at - first.at < WITHIN_MS && Math.hypot(x - first.x, y - first.y) < WITHIN_POINTS) return true;
  first = repeats ? undefined : { x, y, at };
  return false;
}
