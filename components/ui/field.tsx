import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { Announced } from './announced';
import { Text } from './text';
import { FONTS, GUTTER, RADIUS, themedStyles, TOUCH, useTheme } from './theme';

/** A keyboard with digits beside ' " / and -. */
export const TAPE_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
} as const);

type Props = TextInputProps & { label: string; error?: string; hint?: string };

export function Field({ label, error, hint, ...props }: Props) {
  const styles = useStyles();
  const below = error ?? (hint || undefined);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" tone="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        placeholderTextColor={useTheme().colors.muted}
        style={[styles.input, error !== undefined && styles.invalid]}
        {...props}
      />
      <Announced words={below}>
        {below && (
          <Text variant={error ? 'label' : 'small'} tone={error ? 'accent' : 'muted'}>
            {below}
          </Text>
        )}
      </Announced>
    </View>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  field: { gap: 4, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 4 },
  input: {
    minHeight: Math.max(TOUCH + 4, 34 * textScale),
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.sheet,
    color: colors.ink,
    fontFamily: FONTS.regular,
    fontSize: 18 * textScale,
  },
  invalid: { borderColor: colors.accent },
}));
