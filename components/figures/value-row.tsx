import { memo } from 'react';
import { View } from 'react-native';
import { useRowStyles } from '@/components/ui/group';
import { Text } from '@/components/ui/text';
import { RADIUS, themedStyles } from '@/components/ui/theme';
import { useNotation } from '@/hooks/use-display';
import type { Value } from '@/lib/figures/types';
import { isUnconfirmed, smallPrint, termsText, UNCONFIRMED } from '@/lib/figures/wording';
import { formatReading } from '@/lib/units/reading';

export function UnconfirmedMark() {
  return (
    <Text variant="label" tone="onAccent" style={useStyles().mark}>
      {UNCONFIRMED}
    </Text>
  );
}

type RowProps = {
  id: string;
  label: string;
  figure: string;
  small: string;
  working: string;
  isMarked: boolean;
  isMain?: boolean;
};

// Its props are plain text, so a row that a turn of the wheel leaves unchanged is not rendered again.
const Row = memo(function Row({ id, label, figure, small, working, isMarked, isMain }: RowProps) {
  const styles = useRowStyles();
  const own = useStyles();
  return (
    <View style={[styles.row, own.row, isMain && own.mainRow]}>
      <Text variant={isMain ? 'strong' : 'body'} style={styles.words}>
        {label}
      </Text>
      <Text testID={`value-${id}`} variant={isMain ? 'display' : 'figure'} style={own.figure}>
        {figure}
      </Text>
      {working !== '' && (
        <Text variant="small" style={own.line}>
          {working}
        </Text>
      )}
      <View style={[own.line, own.smallPrint]}>
        <Text variant="small" tone="muted" style={styles.words}>
          {small}
        </Text>
        {isMarked && <UnconfirmedMark />}
      </View>
    </View>
  );
});

export function ValueRows({ values, isMain }: { values: readonly Value[]; isMain?: boolean }) {
  const notation = useNotation();
  return values.map((value) => (
    <Row
      key={value.id}
      id={value.id}
      label={value.label}
      figure={formatReading(value.reading, notation)}
      small={smallPrint(value, notation)}
      working={isMain ? '' : termsText(value, notation)}
      isMarked={isUnconfirmed(value)}
      isMain={isMain}
    />
  ));
}

const useStyles = themedStyles(({ colors }) => ({
  row: { columnGap: 8 },
  mainRow: { paddingTop: 2, paddingBottom: 5 },
  figure: { marginLeft: 'auto', flexShrink: 1 },
  line: { width: '100%' },
  smallPrint: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 8 },
  mark: { paddingHorizontal: 5, borderRadius: RADIUS, backgroundColor: colors.accent },
}));
