import { FONTS } from '@/lib/theme/fonts';

/** Cut down by `npm run fonts`. Metro gives an asset number on a phone, and an address on the web. */
export const FONT_FILES = {
  [FONTS.regular]: require('@/assets/fonts/Inter_400Regular.ttf'),
  [FONTS.strong]: require('@/assets/fonts/Inter_600SemiBold.ttf'),
  [FONTS.icons]: require('@/assets/fonts/Ionicons.ttf'),
};
