jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  isSharedValue: () => false,
}));

// Skia's native module cannot load here. Its pixels are tested headless and in the browser.
jest.mock('@shopify/react-native-skia', () => ({ SkiaPictureView: require('react-native').View }));
jest.mock('@/lib/device/load-painter', () => ({
  loadPainter: async () => ({
    measure: (text) => text.length * 0.6,
    record: (scene) => ({ scene }),
    pngBase64: () => 'cGljdHVyZQ==',
  }),
}));
