// Skia and the app's typeface in plain Node, for tests and build scripts.
const fs = require('node:fs');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const types = require('@shopify/react-native-skia/lib/commonjs/skia/types');
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');

const FONT = 'assets/fonts/Inter_600SemiBold.ttf';

async function headlessSkia() {
  const Skia = JsiSkApi(await initCanvasKit());
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(fs.readFileSync(FONT)));
  return { library: { ...types, Skia }, typeface };
}

module.exports = { headlessSkia };
