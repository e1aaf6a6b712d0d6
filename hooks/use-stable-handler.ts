import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity, so that a wheel step does not render the button that it is given to. */
export function useStableHandler(handler: () => unknown) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback(() => void latest.current(), []);
}
