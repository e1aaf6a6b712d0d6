import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import {
  Platform,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
} from 'react-native';
import { useMouseDrag } from './use-mouse-drag';

const SETTLE_MS = 130;

/** Ties a ScrollView's position to a row index, both ways. It reports each row as it crosses the middle. */
export function useWheelScroll(
  index: number,
  count: number,
  rowHeight: number,
  onIndex: (index: number) => void,
) {
  const ref = useRef<ScrollViewInstance>(null);
  const wheel = useRef({ index, scrolledTo: index, isHeld: false, isUserDriven: false });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const align = useCallback(
    (animated: boolean) => {
      wheel.current.scrolledTo = wheel.current.index;
      ref.current?.scrollTo({ y: wheel.current.index * rowHeight, animated });
    },
    [rowHeight],
  );

  useLayoutEffect(() => {
    wheel.current.index = index;
    // A wheel that is being turned leads; it is put right when it settles.
    if (wheel.current.scrolledTo !== index && !wheel.current.isUserDriven) align(false);
  }, [index, align]);
  useLayoutEffect(() => align(false), [count, align]);
  useEffect(() => () => clearTimeout(timer.current), []);

  const settleSoon = () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      if (wheel.current.isHeld) return;
      wheel.current.isUserDriven = false;
      align(wheel.current.scrolledTo === wheel.current.index);
    }, SETTLE_MS);
  };
  const hold = () => Object.assign(wheel.current, { isHeld: true, isUserDriven: true });
  const release = () => {
    wheel.current.isHeld = false;
    settleSoon();
  };

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    // A browser has no drag events for a mouse wheel, and reports a hidden screen as scrolled to the top.
    const isTurning =
      Platform.OS === 'web' ? nativeEvent.layoutMeasurement.height > 0 : wheel.current.isUserDriven;
    if (!isTurning) return;
    const row = Math.max(0, Math.min(count - 1, Math.round(nativeEvent.contentOffset.y / rowHeight)));
    if (row !== wheel.current.scrolledTo) {
      wheel.current.scrolledTo = row;
      onIndex(row);
    }
    settleSoon();
  }

  const realign = () => align(false);
  const mouseEvents = useMouseDrag(hold, release);
  const dragEvents =
    Platform.OS === 'web'
      ? { onTouchMove: hold, onTouchEnd: release, onTouchCancel: release, ...mouseEvents }
      : { onScrollBeginDrag: hold, onScrollEndDrag: release };
  return { ref, onScroll, onLayout: realign, onContentSizeChange: realign, ...dragEvents };
}
