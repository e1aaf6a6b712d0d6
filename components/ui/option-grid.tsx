import { View } from 'react-native';
import { useRoom } from '@/hooks/use-room';
import { Tap } from './tap';
import { Text } from './text';
import { themedStyles, TOUCH, useTheme } from './theme';

export type WheelOption = { id: string; label: string; isDim?: boolean };
export type OptionsProps = {
  label: string;
  options: readonly WheelOption[];
  value: string;
  onChange(id: string): void;
  isWords?: boolean;
};

const CELL = { number: 52, word: 150 };

/** All of a wheel's values at once, so that any of them is one tap away. */
export function OptionGrid({ label, options, value, onChange, isWords }: OptionsProps) {
  const styles = useStyles();
  const { column } = useRoom();
  const { textScale } = useTheme();
  const columns = Math.max(
    1,
    Math.floor(column / (CELL[isWords ? 'word' : 'number'] * Math.max(1, textScale))),
  );
  const size = { width: Math.floor(column / columns) };
  return (
    <View role="radiogroup" aria-label={`All of ${label}`} style={styles.grid}>
      {options.map(({ id, label: text, isDim }) => (
        <Tap
          key={id}
          role="radio"
          repeats={false}
          aria-checked={id === value}
          onPress={() => onChange(id)}
          look={[styles.cell, size, id === value && styles.chosen]}
        >
          <Text
            variant={isDim && id !== value ? 'small' : 'strong'}
            tone={isDim && id !== value ? 'muted' : 'ink'}
            style={styles.text}
          >
            {text}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderColor: colors.rule },
  cell: { minHeight: TOUCH + 4, borderRightWidth: 1, borderBottomWidth: 1, borderColor: colors.rule },
  chosen: {
    borderWidth: 2,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
  text: { textAlign: 'center' },
}));
