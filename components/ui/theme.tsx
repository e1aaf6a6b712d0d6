import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { useFontScale } from '@/hooks/use-font-scale';
import { memoize } from '@/lib/memoize';
import { DARK, LIGHT, type Palette } from '@/lib/theme/palette';

export const TOUCH = 48;
export const GUTTER = 12;
export const RADIUS = 4;
export const FONTS = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' };
const LARGEST_TEXT_SCALE = 2;

/** `textScale` is applied here, not by the platform, so that wheels and drawings can size to it. */
export type Theme = { colors: Palette; textScale: number };

const ThemeContext = createContext<Theme>({ colors: LIGHT, textScale: 1 });

export function ThemeProvider({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === 'dark' ? DARK : LIGHT;
  const textScale = Math.min(useFontScale(), LARGEST_TEXT_SCALE);
  const theme = useMemo(() => ({ colors, textScale }), [colors, textScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);

/** Returns a hook for styles that are built once for each theme. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles,
) {
  const stylesFor = memoize((theme: Theme) => StyleSheet.create(build(theme)));
  return () => stylesFor(useTheme());
}
