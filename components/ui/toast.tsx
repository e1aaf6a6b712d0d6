import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastMessage } from '@/hooks/use-toast';
import { Text } from './text';
import { GUTTER, RADIUS, themedStyles } from './theme';

export function Toast() {
  const styles = useStyles();
  const message = useToastMessage();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View role="status" aria-live="polite" style={[styles.layer, { bottom, left, right }]}>
      {message && (
        <Text testID="toast" variant="strong" tone="sheet" style={styles.toast}>
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  layer: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  toast: { margin: 8, padding: GUTTER, borderRadius: RADIUS, backgroundColor: colors.ink },
}));
