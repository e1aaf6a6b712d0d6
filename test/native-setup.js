// Skia's native module cannot load here. Its pixels are tested headless and in the browser.
jest.mock('@/lib/device/skia', () => ({ SkiaPictureView: require('react-native').View }));
jest.mock('@/lib/device/load-painter', () => {
  const painter = { record: (scene) => ({ scene }) };
  return { loadPainter: jest.fn(async () => painter), loadedPainter: jest.fn(() => painter) };
});
