import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBarHeight } from '@/hooks/use-room';
import { useToast } from '@/hooks/use-toast';
import { Announced } from './announced';
import { Tap } from './tap';
import { Text } from './text';
import { GUTTER, RADIUS, themedStyles } from './theme';

export function Toast() {
  const styles = useStyles();
  const { message, area, dismiss } = useToast();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const barHeight = useBarHeight();
  const place = [
    area?.isAtTop ? { top: top + barHeight } : { bottom },
    area?.width ? { left, width: area.width } : { left, right },
  ];
  return (
    <Announced role="status" words={message} style={[styles.layer, place]}>
      {message && (
        <Tap testID="toast" look={styles.toast} pressedLook={styles.pressed} onPress={dismiss}>
          <Text variant="notice" tone="sheet">
            {message}
          </Text>
        </Tap>
      )}
    </Announced>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  layer: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    margin: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.ink,
  },
  pressed: { opacity: 0.8 },
}));
