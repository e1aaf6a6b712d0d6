import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';

const STARTS_AFTER = 16;
const FINISHES_AFTER = 96;
/** A drag steeper than this is a scroll. */
const STEEPEST = 0.4;

/** Follows a level drag to the left, and reports it only when the finger lifts far enough along. */
export function useLeftSwipe(onFinish: () => void) {
  const [shift] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const start = useRef<{ x: number; y: number }>(undefined);

  function travel({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const { x, y } = start.current ?? { x: pageX, y: pageY };
    const [left, drift] = [x - pageX, Math.abs(y - pageY)];
    return { left, drift, isLevel: drift <= left * STEEPEST };
  }
  function slideBack() {
    start.current = undefined;
    Animated.timing(shift, { toValue: 0, duration: 120, useNativeDriver: false }).start(() =>
      setIsSwiping(false),
    );
  }

  const handlers: ViewProps = {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      start.current = { x: pageX, y: pageY };
      return false;
    },
    onMoveShouldSetResponderCapture(event) {
      const { left, drift, isLevel } = travel(event);
      if (Math.max(Math.abs(left), drift) < STARTS_AFTER) return false;
      // The first direction decides, so a scroll that curves never becomes a swipe.
      if (!isLevel) start.current = undefined;
      return isLevel;
    },
    onResponderGrant() {
      setIsSwiping(true);
      // Keeps Android's list from taking the drag over.
      return true;
    },
    onResponderMove: (event) => shift.setValue(-Math.max(0, travel(event).left)),
    onResponderRelease(event) {
      const { left, isLevel } = travel(event);
      if (left >= FINISHES_AFTER && isLevel) onFinish();
      slideBack();
    },
    onResponderTerminate: slideBack,
  };
  return { handlers, shift, isSwiping };
}
