import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { loadPainter } from '@/lib/device/load-painter';
import type { Painter } from '@/lib/device/painter';
import type { MeasureText, Scene } from '@/lib/drawing/types';
import type { Palette } from '@/lib/theme/palette';

let loaded: Painter | Error | undefined;

const load = () =>
  loadPainter().then(
    (painter) => (loaded = painter),
    (cause: unknown) => (loaded = new Error('Drawings are unavailable', { cause })),
  );

/** Starts with the app, so that the first drawing is there in its screen's first frame. */
export const usePainterPreload = () => useEffect(() => void load(), []);

function usePainter() {
  const [painter, setPainter] = useState(loaded);
  useEffect(() => {
    if (!painter) void load().then(setPainter);
  }, [painter]);
  if (painter instanceof Error) throw painter;
  return painter;
}

/** Lays out and records a scene. Undefined only while the drawing font loads. */
export function usePicture(build: (measure: MeasureText) => Scene, colors: Palette) {
  const painter = usePainter();
  const picture = useMemo(() => painter?.record(build(painter.measure), colors), [painter, build, colors]);
  const previous = useRef(picture);
  useEffect(() => {
    // A phone collects old pictures as garbage; CanvasKit's memory must be given back by hand.
    if (Platform.OS === 'web' && previous.current !== picture) previous.current?.dispose();
    previous.current = picture;
  }, [picture]);
  return picture;
}
