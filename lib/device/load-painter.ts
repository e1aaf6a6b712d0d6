import { FONTS } from '@/lib/theme/fonts';
import { FONT_FILES } from './font-files';
import { createPainter, type Painter } from './painter';
import { loadData, PaintStyle, PathVerb, Skia, StrokeJoin, TileMode } from './skia';

let loaded: Painter | undefined;

export const loadedPainter = () => loaded;

/** Skia needs its own copy of the typeface. Only success is kept, so the next call tries again after a failure. */
export async function loadPainter(): Promise<Painter> {
  if (loaded) return loaded;
  const typeface = await loadData(FONT_FILES[FONTS.strong], (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) throw new Error('The drawing font did not load');
  return (loaded ??= createPainter({ Skia, PaintStyle, PathVerb, StrokeJoin, TileMode }, typeface));
}
