// Skia without its React renderer, which the package's entry brings in and this app does not use.
// tsconfig.json points these paths at the package's declarations.
import '@shopify/react-native-skia/src/skia/NativeSetup';

export {
  loadData,
  PaintStyle,
  PathVerb,
  Skia,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia/src/skia';
export { SkiaPictureView } from '@shopify/react-native-skia/src/views';
