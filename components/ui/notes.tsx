import { View } from 'react-native';
import { Text } from './text';
import { GUTTER, themedStyles } from './theme';

export function Notes({ notes }: { notes: readonly string[] }) {
  const styles = useStyles();
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes.map((note) => (
        <Text key={note} variant="small" tone="muted">
          {note}
        </Text>
      ))}
    </View>
  );
}

const useStyles = themedStyles(() => ({ notes: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 8 } }));
