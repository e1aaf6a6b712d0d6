import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Notes } from '@/components/ui/group';
import { Column, useRoom } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { GUTTER, themedStyles, useTheme } from '@/components/ui/theme';
import { useNotation } from '@/hooks/use-display';
import type { useSelection } from '@/hooks/use-selection';
import { controlsFor } from '@/lib/catalog/select';
import type { Action, Catalog, Choice, Detail } from '@/lib/catalog/types';
import { allValues, confidenceOf } from '@/lib/catalog/value';
import { CONVERTED_NOTE } from '@/lib/units/reading';
import { Actions } from './actions';
import { Confidence } from './confidence';
import { Controls } from './controls';
import { DrawingView } from './drawing-view';
import { PipeLengthSheet } from './pipe-length-sheet';
import { SectionView } from './section-view';
import { ValueRows } from './value-row';

const LEAST_DRAWING_HEIGHT = 244;
const MAIN_FIGURE_HEIGHT = 62;
/** The main figure, the wheels, one row of segments and the actions. */
const BELOW_DRAWING = 340;

function usePanes() {
  const { width, height, column, isLandscape } = useRoom();
  const least = LEAST_DRAWING_HEIGHT * Math.min(Math.max(useTheme().textScale, 1), 1.6);
  const drawingWidth = isLandscape ? Math.round(width / 2) : column;
  const spare = height - (isLandscape ? MAIN_FIGURE_HEIGHT : BELOW_DRAWING);
  return {
    isLandscape,
    drawingSize: {
      width: drawingWidth,
      height: Math.round(Math.max(least, Math.min(spare, drawingWidth * 0.95))),
    },
    tableWidth: isLandscape ? Math.min(width - drawingWidth - 1, column) : column,
  };
}

type Props = { catalog: Catalog; choice: Choice; detail: Detail; selection: ReturnType<typeof useSelection> };

/** Drawing, wheels and table for any module's item: stacked upright, side by side in landscape. */
export function ItemView({ catalog, choice, detail, selection }: Props) {
  const styles = useStyles();
  const router = useRouter();
  const notation = useNotation();
  const { isLandscape, drawingSize, tableWidth } = usePanes();
  const values = useMemo(() => allValues(detail), [detail]);
  const [isLengthOpen, setLengthOpen] = useState(false);
  const [typedLength, setTypedLength] = useState('');

  function onAction(action: Action) {
    if ('sheet' in action) return setLengthOpen(true);
    router.push(action.href);
  }

  const figure = (
    <>
      {detail.drawing ? (
        <DrawingView testID="drawing" drawing={detail.drawing} values={values} {...drawingSize} />
      ) : (
        <View style={[styles.blank, drawingSize]}>
          <Text tone="muted">{confidenceOf(detail.main)}</Text>
        </View>
      )}
      <ValueRows values={[detail.main]} isMain />
    </>
  );

  return (
    <View style={styles.panes}>
      {isLandscape && (
        <ScrollView style={[styles.side, { width: drawingSize.width + 1 }]}>{figure}</ScrollView>
      )}
      <Column>
        {!isLandscape && figure}
        <Controls controls={controlsFor(catalog, choice)} onTurn={selection.onTurn} />
        {detail.description && <Notes notes={[detail.description]} />}
        <Actions actions={detail.actions} onAction={onAction} leads />
        <Confidence values={values} />
        <Notes notes={notation === 'mm' ? [...detail.notes, CONVERTED_NOTE] : detail.notes} />
        {detail.sections.map((section) => (
          <SectionView
            key={section.title}
            section={section}
            allValues={values}
            width={tableWidth}
            onAction={onAction}
            onChoose={selection.onChoose}
          />
        ))}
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
  blank: { alignItems: 'center', justifyContent: 'center', padding: GUTTER, backgroundColor: colors.sheet },
}));
