import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CONTROL_TEXT_LIMIT } from '@/hooks/use-room';
import { themedStyles } from './theme';

/** One narrow wheel, with what it governs or explains on its right. */
export function Beside({ wheel, children }: { wheel: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.wheel}>{wheel}</View>
      <View style={styles.rest}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  wheel: { width: 80 * Math.min(textScale, CONTROL_TEXT_LIMIT), flexDirection: 'row' },
  rest: { flex: 1 },
}));
