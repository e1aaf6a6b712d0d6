import { useEffect, useState } from 'react';

const PAUSE_MS = 700;

/** An error, once the typing has paused: the "0" of "0.12" is no fault. One that arrives by link shows at once. */
export function useSettledError(text: string, error: string | undefined) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled === text ? error : undefined;
}
