import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Announced } from '@/components/ui/announced';
import { Screen } from '@/components/ui/screen';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GUTTER, themedStyles } from '@/components/ui/theme';
import { useCalculator } from '@/hooks/use-calculator';
import { useRoom } from '@/hooks/use-room';
import { sixteenthsText } from '@/lib/units/numbers';

const fractionRow = (from: number) => [0, 1, 2, 3, 4].map((step) => `${from + step}/16`);
const UPPER_PAD = [['MC', 'MR', 'M−', 'M+', 'C'], fractionRow(1), fractionRow(6), fractionRow(11)];
const LOWER_PAD = [
  ['7', '8', '9', '÷', '⌫'],
  ['4', '5', '6', '×', "'"],
  ['1', '2', '3', '−', '"'],
  ['±', '0', '.', '+', '='],
];
const FACES: Record<string, string> = { '±': '+/−', "'": "' ft", '"': '" in' };
const SPOKEN: Record<string, string> = {
  '⌫': 'Backspace',
  '.': 'Decimal point',
  "'": 'Feet, ft',
  '"': 'Inches, in',
};

function Pad({ rows, onKey }: { rows: string[][]; onKey(key: string): void }) {
  const styles = useStyles();
  return (
    <View style={styles.pad}>
      {rows.map((row) => (
        <View key={row[0]} style={styles.keyRow}>
          {row.map((key) => {
            const isFraction = key.endsWith('/16');
            const isEquals = key === '=';
            return (
              <Tap
                key={key}
                repeats
                aria-label={SPOKEN[key]}
                onPress={() => onKey(key)}
                look={[
                  styles.key,
                  !/^[\d.]/.test(key) && styles.command,
                  isFraction && styles.fraction,
                  isEquals && styles.equals,
                ]}
                pressedLook={styles.pressed}
              >
                <Text
                  variant={isFraction || key.length > 1 ? 'keySmall' : 'key'}
                  tone={isEquals ? 'onAccent' : 'ink'}
                >
                  {isFraction ? sixteenthsText(parseInt(key, 10)) : (FACES[key] ?? key)}
                </Text>
              </Tap>
            );
          })}
        </View>
      ))}
    </View>
  );
}

export function CalculatorScreen() {
  const styles = useStyles();
  const { isLandscape } = useRoom();
  const { bottom } = useSafeAreaInsets();
  const { expression, figure, refusal, converted, memory, onKey } = useCalculator();
  return (
    <Screen title="Calculator">
      <ScrollView contentContainerStyle={[styles.page, { paddingBottom: bottom }]}>
        <View style={styles.display}>
          <Text testID="calculator-expression" tone="muted" style={styles.right}>
            {expression || ' '}
          </Text>
          <Announced words={figure}>
            <Text testID="calculator-result" variant="display" style={styles.right}>
              {figure}
            </Text>
          </Announced>
          <View style={styles.footer}>
            <Announced words={refusal ?? memory} style={styles.shrinks}>
              <Text variant="label" tone="accent">
                {refusal ?? memory}
              </Text>
            </Announced>
            <Text variant="small" tone="muted">
              {refusal ? '' : converted || ' '}
            </Text>
          </View>
        </View>
        <View style={[styles.pads, isLandscape && styles.sideBySide]}>
          <Pad rows={UPPER_PAD} onKey={onKey} />
          <Pad rows={LOWER_PAD} onKey={onKey} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flexGrow: 1 },
  display: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    backgroundColor: colors.sheet,
  },
  right: { textAlign: 'right' },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  shrinks: { flexShrink: 1 },
  pads: { flexGrow: 4, maxHeight: 640, gap: 2, paddingTop: 2, backgroundColor: colors.outline },
  sideBySide: { flexDirection: 'row' },
  pad: { flexGrow: 1, flexBasis: 195, gap: 1 },
  keyRow: { flexGrow: 1, flexDirection: 'row', gap: 1 },
  key: { flexBasis: 48, flexGrow: 1, alignItems: 'center', backgroundColor: colors.sheet },
  command: { backgroundColor: colors.ground },
  fraction: { backgroundColor: colors.accentWash },
  equals: { backgroundColor: colors.accent },
  pressed: { opacity: 0.6 },
}));
