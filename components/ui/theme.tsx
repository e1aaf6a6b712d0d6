import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { useFontScale } from '@/hooks/use-font-scale';
import { memoize } from '@/lib/memoize';
import { DARK, LIGHT, type Palette } from '@/lib/theme/palette';

export { FONTS } from '@/lib/theme/fonts';

export const TOUCH = 48;
export const GUTTER = 12;
export const RADIUS = 4;
const LARGEST_TEXT_SCALE = 2;

/** `textScale` is applied here, not by the platform, so that wheels and drawings can size to it. */
export type Theme = { colors: Palette; textScale: number };

const ThemeContext = createContext<Theme>({ colors: LIGHT, textScale: 1 });

// Equal themes are one object, so that their styles are built once.
const themeOf = memoize((colors: Palette) => memoize((textScale: number): Theme => ({ colors, textScale })));

export function ThemeProvider({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === 'dark' ? DARK : LIGHT;
  const textScale = Math.min(useFontScale(), LARGEST_TEXT_SCALE);
  return <ThemeContext value={themeOf(colors)(textScale)}>{children}</ThemeContext>;
}

/** For a control that would fill a small screen at the largest text sizes. */
export function TextScaleLimit({ most, children }: { most: number; children: ReactNode }) {
  const { colors, textScale } = useTheme();
  return <ThemeContext value={themeOf(colors)(Math.min(textScale, most))}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);

/** Returns a hook for styles that are built once for each theme. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles,
) {
  const stylesFor = memoize((theme: Theme) => StyleSheet.create(build(theme)));
  return () => stylesFor(useTheme());
}
