import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import {
  Platform,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
} from 'react-native';
import { useMouseDrag } from './use-mouse-drag';

const SETTLE_MS = 130;
/** Android sends no end of drag after a cancelled touch, so a drag this still is put on its row. */
const STILL_DRAG_MS = 1200;
/** A tap this soon after a scroll stops the wheel, and means no more. */
const COASTING_MS = 350;
const IS_WEB = Platform.OS === 'web';

/**
 * Ties a ScrollView's position to a row index, both ways. It reports each row as it crosses the middle, and
 * after any scroll or layout it comes to rest on the row that the figures are for.
 */
export function useWheelScroll(
  index: number,
  count: number,
  rowHeight: number,
  onIndex: (index: number) => void,
) {
  const ref = useRef<ScrollViewInstance>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const wheel = useRef({
    index,
    row: index,
    offset: 0,
    isHeld: false,
    isTurning: false,
    turnedAt: 0,
    reported: new Set<number>(),
  });

  function align(animated = false) {
    wheel.current.row = wheel.current.index;
    ref.current?.scrollTo({ y: wheel.current.index * rowHeight, animated });
  }
  function letGo() {
    Object.assign(wheel.current, { isHeld: false, isTurning: false });
    wheel.current.reported.clear();
  }
  function settle() {
    const { isHeld, offset, index: shown, row } = wheel.current;
    if (isHeld && IS_WEB) return;
    if (!isHeld) letGo();
    if (Math.abs(offset - shown * rowHeight) >= 1) align(row === shown);
  }
  function settleSoon() {
    clearTimeout(timer.current);
    timer.current = setTimeout(settle, wheel.current.isHeld ? STILL_DRAG_MS : SETTLE_MS);
  }

  const follow = useEffectEvent((isSameList: boolean) => {
    wheel.current.index = index;
    // A wheel that is being turned leads. Any other change ends the turn.
    if (isSameList && wheel.current.reported.has(index)) return;
    letGo();
    align();
  });
  useLayoutEffect(() => follow(true), [index]);
  useLayoutEffect(() => follow(false), [count, rowHeight]);
  useEffect(() => () => clearTimeout(timer.current), []);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    // A browser reports a hidden screen as scrolled to the top.
    if (IS_WEB && nativeEvent.layoutMeasurement.height === 0) return;
    wheel.current.offset = nativeEvent.contentOffset.y;
    const row = Math.max(0, Math.min(count - 1, Math.round(nativeEvent.contentOffset.y / rowHeight)));
    // A browser has no drag events for a mouse wheel. On a phone, a scroll that no finger made is undone.
    if ((IS_WEB || wheel.current.isTurning) && row !== wheel.current.row) {
      Object.assign(wheel.current, { row, turnedAt: Date.now() });
      wheel.current.reported.add(row);
      onIndex(row);
    }
    settleSoon();
  }
  const hold = () => void Object.assign(wheel.current, { isHeld: true, isTurning: true });
  function release() {
    wheel.current.isHeld = false;
    settleSoon();
  }
  // Android also reports momentum for a scroll that the wheel animates itself.
  const coast = () => void (wheel.current.isTurning && hold());

  const mouseEvents = useMouseDrag(hold, release);
  const dragEvents = IS_WEB
    ? { onTouchMove: hold, onTouchEnd: release, onTouchCancel: release, ...mouseEvents }
    : {
        onScrollBeginDrag: hold,
        onScrollEndDrag: release,
        onMomentumScrollBegin: coast,
        onMomentumScrollEnd: release,
      };
  const realign = () => align();
  return {
    scrollProps: { ref, onScroll, onLayout: realign, onContentSizeChange: realign, ...dragEvents },
    /** Ends any turn, as a tap on a row does. True if the wheel was still moving. */
    stop() {
      letGo();
      settleSoon();
      return Date.now() - wheel.current.turnedAt < COASTING_MS;
    },
  };
}
