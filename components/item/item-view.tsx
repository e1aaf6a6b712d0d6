import { useRouter } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { DrawingView } from '@/components/figures/drawing-view';
import { ValueRows } from '@/components/figures/value-row';
import { PipeLengthSheet } from '@/components/tools/pipe-length-sheet';
import { Column } from '@/components/ui/column';
import { Notes } from '@/components/ui/notes';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { useRoom } from '@/hooks/use-room';
import type { useSelection } from '@/hooks/use-selection';
import { controlsFor } from '@/lib/catalog/controls';
import { allValues } from '@/lib/catalog/detail';
import type { Action, Catalog, Choice, Detail } from '@/lib/catalog/types';
import { Actions } from './actions';
import { Controls } from './controls';
import { ItemTable } from './item-table';

const LEAST_DRAWING_HEIGHT = 244;
const FOUR_WHEELS_WIDTH = 312;
const MAIN_FIGURE_HEIGHT = 62;
/** The wheels, one row of segments and the actions. */
const CONTROLS_HEIGHT = 278;
/** No section's drawing starts nearer than this to the top of the table. */
const TABLE_ABOVE_DRAWINGS = 200;

function usePanes() {
  const { width, height, column, isLandscape } = useRoom();
  const least = LEAST_DRAWING_HEIGHT * Math.min(Math.max(useTheme().textScale, 1), 1.6);
  const drawingWidth = isLandscape
    ? Math.round(Math.min(width / 2, Math.max(width - FOUR_WHEELS_WIDTH, width * 0.4)))
    : column;
  const spare = height - MAIN_FIGURE_HEIGHT - (isLandscape ? 0 : CONTROLS_HEIGHT);
  const drawingHeight = Math.round(Math.max(least, Math.min(spare, drawingWidth * 0.95)));
  const tableInView = isLandscape ? height - CONTROLS_HEIGHT : spare - drawingHeight;
  return {
    isLandscape,
    drawingWidth,
    drawingHeight,
    tableWidth: isLandscape ? Math.min(width - drawingWidth - 1, column) : column,
    showsMuchTable: tableInView > TABLE_ABOVE_DRAWINGS,
  };
}

type Props = { catalog: Catalog; choice: Choice; detail: Detail } & Omit<
  ReturnType<typeof useSelection>,
  'item'
>;

/** Drawing, wheels and table for any module's item: stacked upright, side by side in landscape. */
export function ItemView({ catalog, choice, detail, onTurn, onChoose }: Props) {
  const styles = useStyles();
  const router = useRouter();
  const { isLandscape, drawingWidth, drawingHeight, tableWidth, showsMuchTable } = usePanes();
  const values = useMemo(() => allValues(detail), [detail]);
  const [hasScrolled, setScrolled] = useState(false);
  const [isLengthOpen, setLengthOpen] = useState(false);
  const [typedLength, setTypedLength] = useState('');
  const onAction = useCallback(
    (action: Action) => ('sheet' in action ? setLengthOpen(true) : router.push(action.href)),
    [router],
  );
  // The drawing and the main figure take the first frame; the table follows as soon as they are painted.
  const tableDetail = useDeferredValue<Detail | null>(detail, null);

  const figure = (
    <>
      <DrawingView
        testID="drawing"
        drawing={detail.drawing}
        values={values}
        width={drawingWidth}
        height={drawingHeight}
      />
      <ValueRows values={[detail.main]} isMain />
    </>
  );

  return (
    <View style={styles.panes}>
      {isLandscape && <ScrollView style={[styles.side, { width: drawingWidth + 1 }]}>{figure}</ScrollView>}
      <Column onScroll={hasScrolled ? undefined : () => setScrolled(true)}>
        {!isLandscape && figure}
        <Controls controls={controlsFor(catalog, choice)} onTurn={onTurn} />
        {detail.description && <Notes notes={[detail.description]} />}
        <Actions actions={detail.actions} onAction={onAction} leads />
        {tableDetail && (
          <ItemTable
            detail={tableDetail}
            width={tableWidth}
            paintsDrawings={hasScrolled || showsMuchTable}
            onAction={onAction}
            onChoose={onChoose}
          />
        )}
      </Column>
      {isLengthOpen && (
        <PipeLengthSheet
          choice={choice}
          typed={typedLength}
          onType={setTypedLength}
          onClose={() => setLengthOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  side: {
    flexGrow: 0,
    flexShrink: 0,
    borderRightWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.sheet,
  },
}));
