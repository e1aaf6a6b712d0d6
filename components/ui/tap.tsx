import { Link } from 'expo-router';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useNavigate } from '@/hooks/use-navigate';
import { isSecondTap } from '@/lib/device/double-tap';
import type { Link as AppLink } from '@/lib/catalog/routes';
import { themedStyles, TOUCH } from './theme';

export type TapProps = Omit<PressableProps, 'style'> & {
  /** Not `style`, which a Link would flatten away. */
  look?: StyleProp<ViewStyle>;
  pressedLook?: StyleProp<ViewStyle>;
  /** Takes fast repeated taps, as a key does. A radio does so unless told otherwise. */
  repeats?: boolean;
};

/** Anything that can be tapped: large enough for a glove, and visibly pressed. A double tap acts once. */
export function Tap({ look, pressedLook, repeats, onPress, ...props }: TapProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      // Without preventDefault, a browser would follow an ignored link itself.
      onPress={(event) =>
        isSecondTap(event, repeats ?? props.role === 'radio') ? event.preventDefault() : onPress?.(event)
      }
      style={({ pressed }) => [styles.target, look, pressed && (pressedLook ?? styles.pressed)]}
    />
  );
}

export function LinkTap({ href, onPress, ...props }: TapProps & { href: AppLink }) {
  const { isInFront } = useNavigate();
  return (
    <Link href={href} push asChild>
      <Tap
        role="link"
        {...props}
        onPress={(event) => (isInFront() ? onPress?.(event) : event.preventDefault())}
      />
    </Link>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center', outlineOffset: -2 },
  pressed: { backgroundColor: colors.pressed },
}));
