import { Link } from 'expo-router';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles, TOUCH } from './theme';

export type TapProps = Omit<PressableProps, 'style'> & {
  /** Not `style`, which a Link would flatten away. */
  look?: StyleProp<ViewStyle>;
  pressedLook?: StyleProp<ViewStyle>;
};

/** Anything that can be tapped: large enough for a glove, and visibly pressed. */
export function Tap({ look, pressedLook, ...props }: TapProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, look, pressed && (pressedLook ?? styles.pressed)]}
    />
  );
}

export function LinkTap({ href, ...props }: TapProps & { href: string }) {
  return (
    <Link href={href} push asChild>
      <Tap role="link" {...props} />
    </Link>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center', outlineOffset: -2 },
  pressed: { backgroundColor: colors.pressed },
}));
