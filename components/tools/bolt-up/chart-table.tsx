import { View } from 'react-native';
import { LinkTap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GUTTER, TextScaleLimit, themedStyles } from '@/components/ui/theme';
import { useNotation, useSizeLabel } from '@/hooks/use-display';
import { CONTROL_TEXT_LIMIT, useRoom } from '@/hooks/use-room';
import { href } from '@/lib/catalog/routes';
import { UNCONFIRMED } from '@/lib/figures/wording';
import { flangeParams } from '@/lib/parts/flange';
import { chartCell, chartSize, valuesIn, type Chart, type ChartLine } from '@/lib/tools/bolt-up/chart';

/** Six columns fit a small phone only up to this text size. */
const TEXT_LIMIT = 1.15;

function Line({ line, heads }: { line: ChartLine; heads: string[] }) {
  const styles = useStyles();
  const notation = useNotation();
  const sizeLabel = useSizeLabel();
  const size = chartSize(line, sizeLabel);
  const cells = valuesIn(line).map((cell) => chartCell(cell, notation));
  const doubts = heads.filter((_, column) => cells[column]?.isUnconfirmed);
  const doubt = doubts.length > 0 ? `${doubts.join(' and ')}: ${UNCONFIRMED}` : '';
  return (
    <LinkTap
      testID="chart-row"
      accessibilityHint={`${sizeLabel} ${size}: ${cells.map(({ figure }, column) => `${heads[column]} ${figure}`).join(', ')}. ${doubt}`}
      href={href('bolt-up', flangeParams(line.flange))}
      look={styles.line}
    >
      <View style={styles.cells}>
        <Text variant="notice" tone="accent" style={styles.cell}>
          {size}
        </Text>
        {cells.map(({ figure, aside }, column) => (
          <Text key={column} variant="notice" style={[styles.cell, { flexGrow: growthOf(column) }]}>
            {figure}
            {aside && <Text variant="small" tone="muted">{`\n${aside}`}</Text>}
          </Text>
        ))}
      </View>
      {doubt !== '' && (
        <Text variant="label" tone="accent" style={styles.doubt}>
          {doubt}
        </Text>
      )}
    </LinkTap>
  );
}

/** The length and the wrench have the longest figures. */
const growthOf = (column: number) => [0.85, 1, 1.3, 1.3][column] ?? 0.9;

function Lines({ chart: { heads, lines } }: { chart: Chart }) {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.cells}>
        <Text variant="label" tone="muted" style={styles.cell}>
          {useSizeLabel()}
        </Text>
        {heads.map((head, column) => (
          <Text key={head} variant="label" tone="muted" style={[styles.cell, { flexGrow: growthOf(column) }]}>
            {head}
          </Text>
        ))}
      </View>
      {lines.map((line, place) => (
        <Line key={place} line={line} heads={heads} />
      ))}
    </View>
  );
}

export const ChartTable = ({ chart }: { chart: Chart }) => (
  <TextScaleLimit most={useRoom().column > 500 ? CONTROL_TEXT_LIMIT : TEXT_LIMIT}>
    <Lines chart={chart} />
  </TextScaleLimit>
);

const useStyles = themedStyles(({ colors }) => ({
  table: { marginTop: GUTTER },
  line: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.sheet },
  cells: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  cell: { flexGrow: 1, flexBasis: 0, textAlign: 'center' },
  doubt: { paddingRight: GUTTER, textAlign: 'right' },
}));
