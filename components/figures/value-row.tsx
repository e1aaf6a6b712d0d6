import { memo } from 'react';
import { View } from 'react-native';
import { useRowStyles } from '@/components/ui/group';
import { Text } from '@/components/ui/text';
import { GUTTER, RADIUS, themedStyles } from '@/components/ui/theme';
import { useNotation } from '@/hooks/use-display';
import type { Value } from '@/lib/figures/types';
import { markOf, smallPrint, termsText, UNCONFIRMED, type Doubt } from '@/lib/figures/wording';
import { formatReading } from '@/lib/units/reading';

export function UnconfirmedMark() {
  return <Text variant="label" tone="onAccent" style={useStyles().mark}>{`\u00a0${UNCONFIRMED}\u00a0`}</Text>;
}

export function SmallPrint({ text, mark }: { text: string; mark: Doubt | undefined }) {
  return (
    <Text variant="small" tone="muted" style={useStyles().line}>
      {mark === 'quiet' ? `${text} · ${UNCONFIRMED}` : `${text} `}
      {mark === 'loud' && <UnconfirmedMark />}
    </Text>
  );
}

type Props = {
  id: string;
  label: string;
  figure: string;
  small: string;
  working: string;
  mark: Doubt | undefined;
};

// Its props are plain text, so a row that a turn of the wheel leaves unchanged is not rendered again.
const ValueRow = memo(function ValueRow({ id, label, figure, small, working, mark }: Props) {
  const styles = useRowStyles();
  const own = useStyles();
  return (
    <View style={[styles.row, own.row]}>
      <Text style={styles.words}>{label}</Text>
      <Text testID={`value-${id}`} variant="figure" style={own.figure}>
        {figure}
      </Text>
      {working !== '' && (
        <Text variant="small" style={own.line}>
          {working}
        </Text>
      )}
      <SmallPrint text={small} mark={mark} />
    </View>
  );
});

export function ValueRows({ values }: { values: readonly Value[] }) {
  const notation = useNotation();
  return values.map((value) => (
    <ValueRow
      key={value.id}
      id={value.id}
      label={value.label}
      figure={formatReading(value.reading, notation)}
      small={smallPrint(value, notation)}
      working={termsText(value, notation)}
      mark={markOf(value)}
    />
  ));
}

const LONGEST_NARROW_LABEL = 12;

/** Values of one kind side by side, over the small print that they share. */
export function ValueTiles({ values }: { values: readonly Value[] }) {
  const styles = useStyles();
  const notation = useNotation();
  const [first] = values;
  const hasLongLabels = values.some(({ label }) => label.length > LONGEST_NARROW_LABEL);
  return (
    <View style={styles.tiles}>
      {values.map(({ id, label, reading }, place) => (
        <View key={place} style={[styles.tile, hasLongLabels && styles.wideTile]}>
          <Text variant="small" tone="muted">
            {label}
          </Text>
          <Text testID={`value-${id}`} variant="strong">
            {formatReading(reading, notation)}
          </Text>
        </View>
      ))}
      {first && <SmallPrint text={smallPrint(first, notation)} mark={markOf(first)} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  row: { columnGap: 8 },
  figure: { marginLeft: 'auto', flexShrink: 1 },
  line: { width: '100%' },
  mark: { borderRadius: RADIUS, backgroundColor: colors.accent },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  tile: { minWidth: textScale > 1.2 ? '50%' : '33%', paddingRight: 6 },
  wideTile: { width: '50%' },
}));
