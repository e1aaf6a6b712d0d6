import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { measureText } from '@/lib/drawing/measure-text';
import { FONTS, themedStyles } from './theme';

const typeStyle = (size: number, fontFamily: string): TextStyle => ({
  fontFamily,
  fontSize: size,
  lineHeight: Math.round(size * 1.25),
});

/** Tabular figures are a little wider than the drawing's. */
const widthOf = (text: string) => measureText(text) * 1.06;
/** Past this a text wraps instead. */
const SMALLEST_FIT = 0.6;

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

const useVariants = themedStyles(({ textScale }) => ({
  display: { ...typeStyle(28 * Math.min(textScale, 1.5), FONTS.strong), ...TABULAR },
  figure: { ...typeStyle(18 * textScale, FONTS.strong), ...TABULAR },
  title: typeStyle(18 * Math.min(textScale, 1.5), FONTS.strong),
  subtitle: typeStyle(13 * Math.min(textScale, 1.5), FONTS.regular),
  key: typeStyle(22 * Math.min(textScale, 1.6), FONTS.strong),
  keySmall: typeStyle(16 * Math.min(textScale, 1.3), FONTS.strong),
  strong: typeStyle(16 * textScale, FONTS.strong),
  notice: typeStyle(15 * Math.min(textScale, 1.5), FONTS.strong),
  body: typeStyle(16 * textScale, FONTS.regular),
  label: typeStyle(13 * textScale, FONTS.strong),
  small: typeStyle(13 * textScale, FONTS.regular),
}));

const useTones = themedStyles(({ colors }) => ({
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  sheet: { color: colors.sheet },
  onBar: { color: colors.onBar },
  onBarMuted: { color: colors.onBarMuted },
}));

export type Tone = keyof ReturnType<typeof useTones>;
type Props = TextProps & { variant?: keyof ReturnType<typeof useVariants>; tone?: Tone };

export function Text({ variant = 'body', tone = 'ink', style, ...props }: Props) {
  return (
    <NativeText
      allowFontScaling={false}
      style={[useVariants()[variant], useTones()[tone], style]}
      {...props}
    />
  );
}

type Variant = NonNullable<Props['variant']>;

export const useFits = (width: number, variant: Variant, text: string) =>
  (useVariants()[variant].fontSize ?? 0) * widthOf(text) <= width;

/** Sizes for texts that share one line of `width`: their own, or less by as much as it takes to fit. */
export function useFitted(width: number, ...texts: [Variant, string][]): TextStyle[] {
  const variants = useVariants();
  const sizeOf = (variant: Variant) => variants[variant].fontSize ?? 0;
  const natural = texts.reduce((total, [variant, text]) => total + sizeOf(variant) * widthOf(text), 0);
  const scale = Math.max(SMALLEST_FIT, Math.min(1, width / natural));
  return texts.map(([variant]) => ({ fontSize: Math.floor(sizeOf(variant) * scale) }));
}

export function Heading({ level, ...props }: Props & { level: 1 | 2 }) {
  return <Text role="heading" {...{ 'aria-level': level }} {...props} />;
}
