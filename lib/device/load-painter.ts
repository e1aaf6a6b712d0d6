import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadData, PaintStyle, PathVerb, Skia, StrokeJoin, TileMode } from '@shopify/react-native-skia';
import { once } from '@/lib/memoize';
import { createPainter } from './painter';

/** Skia needs its own copy of the typeface. It is read once and shared by every drawing. */
export const loadPainter = once(async () => {
  const typeface = await loadData(Inter_600SemiBold, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) throw new Error('The drawing font did not load');
  return createPainter({ Skia, PaintStyle, PathVerb, StrokeJoin, TileMode }, typeface);
});
