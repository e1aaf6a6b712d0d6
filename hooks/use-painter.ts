import { useEffect, useState } from 'react';
import { loadedPainter, loadPainter } from '@/lib/device/load-painter';
import type { Painter } from '@/lib/device/painter';

/** Skia's painter, or undefined while its font loads. A failure is thrown to the nearest boundary. */
export function usePainter() {
  const [painter, setPainter] = useState<Painter | Error | undefined>(loadedPainter);
  useEffect(() => {
    loadPainter().then(setPainter, (cause: unknown) => setPainter(new Error('No painter', { cause })));
  }, []);
  if (painter instanceof Error) throw painter;
  return painter;
}
