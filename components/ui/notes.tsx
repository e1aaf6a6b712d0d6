import { View } from 'react-native';
import { useNotation } from '@/hooks/use-display';
import { wordsIn, type Words } from '@/lib/units/words';
import { Text } from './text';
import { GUTTER, themedStyles } from './theme';

export function Notes({ notes }: { notes: readonly Words[] }) {
  const styles = useStyles();
  const notation = useNotation();
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes
        .map((note) => wordsIn(note, notation))
        .map((note) => (
          <Text key={note} variant="small" tone="muted">
            {note}
          </Text>
        ))}
    </View>
  );
}

const useStyles = themedStyles(() => ({ notes: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 8 } }));
