import { useRef } from 'react';

/** Less than this is a shaky click. */
const LEAST_DRAG = 5;

type MouseEvent = {
  pointerType: string;
  pointerId: number;
  buttons: number;
  clientY: number;
  currentTarget: HTMLElement;
};

/** Props that let a mouse drag a scroller in a browser, as a finger already can. */
export function useMouseDrag(onHold: () => void, onRelease: () => void): object {
  // NaN until the button goes down on this scroller, so that a drag from elsewhere does not turn it.
  const grip = useRef({ y: NaN, scrollTop: 0 });
  return {
    onPointerDown({ clientY, currentTarget }: MouseEvent) {
      grip.current = { y: clientY, scrollTop: currentTarget.scrollTop };
    },
    onPointerMove({ pointerType, pointerId, buttons, clientY, currentTarget }: MouseEvent) {
      const moved = clientY - grip.current.y;
      const isDragging = currentTarget.hasPointerCapture(pointerId) || Math.abs(moved) >= LEAST_DRAG;
      if (pointerType !== 'mouse' || buttons !== 1 || !isDragging) return;
      // Capture also keeps the row under the pointer from taking the release as a click.
      currentTarget.setPointerCapture(pointerId);
      onHold();
      currentTarget.scrollTop = grip.current.scrollTop - moved;
    },
    onPointerLeave() {
      grip.current.y = NaN;
    },
    onPointerUp: onRelease,
  };
}
