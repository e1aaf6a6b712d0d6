import { useLayoutEffect, useRef, useState } from 'react';

/** A handler that keeps its identity, so that a wheel step does not render every row that it is given to. */
export function useStableHandler<Args extends unknown[]>(handler: (...args: Args) => unknown) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useState(
    () =>
      (...args: Args) =>
        void latest.current(...args),
  )[0];
}
