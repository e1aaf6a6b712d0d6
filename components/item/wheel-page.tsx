import { startTransition, useEffect, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnStyle } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { RADIUS, themedStyles, TOUCH, useTheme } from '@/components/ui/theme';
import { useRoom } from '@/hooks/use-room';
import { useToastArea } from '@/hooks/use-toast';
import type { Selection } from '@/lib/catalog/selection';
import { LiveControls } from './controls';
import { MAIN_FIGURE_HEIGHT } from './main-figure';
import { PageScroll } from './page-scroll';

const LEAST_DRAWING_HEIGHT = 220;
const FOUR_WHEELS_WIDTH = 312;
/** From the main figure down through one row of segments, with whole rows on the wheels. */
const ANSWER_AND_CONTROLS = MAIN_FIGURE_HEIGHT + TOUCH + 164 + 53;
/** Enough of a wheel's next row to read it. */
const SHORT_NEIGHBOR = 34;
const SIGN_OF_MORE = 24;
/** What a toast of three lines covers. */
const TOAST_HEIGHT = 100;

function usePanes(hasShortcuts: boolean) {
  const { width, height, column, isLandscape } = useRoom();
  const least = LEAST_DRAWING_HEIGHT * Math.min(Math.max(useTheme().textScale, 1), 1.6);
  const drawingWidth = isLandscape
    ? Math.round(Math.min(width / 2, Math.max(width - FOUR_WHEELS_WIDTH, width * 0.4)))
    : column;
  const spare = height - ANSWER_AND_CONTROLS + (hasShortcuts ? 0 : TOUCH) - SIGN_OF_MORE;
  const drawingHeight = Math.round(
    isLandscape
      ? Math.min(height, drawingWidth * 1.2)
      : Math.max(least, Math.min(spare, drawingWidth * 0.95)),
  );
  const left = isLandscape ? spare : spare - drawingHeight;
  return {
    isLandscape,
    drawing: { width: drawingWidth, height: drawingHeight },
    width: isLandscape ? Math.min(width - drawingWidth, column) : column,
    neighborHeight: left < -SIGN_OF_MORE / 2 ? SHORT_NEIGHBOR : undefined,
    showsRest: left > TOUCH,
    isTall: left > 200,
  };
}

type Props = {
  selection: Selection;
  hasShortcuts: boolean;
  drawing(size: { width: number; height: number }): ReactNode;
  answer(width: number, onSection: (title: string) => void): ReactNode;
  /** Everything below the wheels. */
  rest(width: number): ReactNode;
};

/** A drawing, its answer and the wheels, over a table: stacked upright, and side by side in landscape. */
export function WheelPage({ selection, hasShortcuts, drawing, answer, rest }: Props) {
  const styles = useStyles();
  const panes = usePanes(hasShortcuts);
  const { isLandscape, width } = panes;
  const columnStyle = useColumnStyle();
  const page = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const [place, setPlace] = useState<'start' | 'top' | 'table'>('start');
  const [wanted, setWanted] = useState<string>();
  const showsTable = panes.isTall || place !== 'start';
  const isWatched = showsTable || panes.showsRest;
  useEffect(() => selection.setWatched(isWatched), [selection, isWatched]);
  useToastArea(isLandscape || place !== 'table', isLandscape ? panes.drawing.width : undefined);

  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    setPlace(nativeEvent.contentOffset.y < panes.drawing.height - TOAST_HEIGHT ? 'top' : 'table');
  function onSection(title: string) {
    selection.rest();
    startTransition(() => setWanted(title));
  }
  function scrollTo(target: ViewInstance) {
    if (content.current)
      target.measureLayout(content.current, (_, y) => page.current?.scrollTo({ y, animated: false }));
    setWanted(undefined);
  }

  return (
    <View style={styles.panes}>
      {isLandscape && <View style={styles.side}>{drawing(panes.drawing)}</View>}
      <View style={styles.page}>
        <ScrollView
          ref={page}
          contentContainerStyle={columnStyle}
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll}
          scrollEventThrottle={32}
        >
          <View ref={content} collapsable={false}>
            {!isLandscape && drawing(panes.drawing)}
            {answer(width, onSection)}
            <LiveControls selection={selection} width={width} neighborHeight={panes.neighborHeight} />
            <PageScroll value={{ showsTable, wanted, scrollTo }}>{rest(width)}</PageScroll>
          </View>
        </ScrollView>
        {place !== 'table' && !panes.isTall && <MoreBelow />}
      </View>
    </View>
  );
}

function MoreBelow() {
  return (
    <View testID="more-below" aria-hidden style={[useStyles().more, { bottom: useSafeAreaInsets().bottom }]}>
      <Icon name="chevron-down" color="onAccent" size={14} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  side: { justifyContent: 'center', backgroundColor: colors.sheet },
  page: { flex: 1 },
  more: {
    position: 'absolute',
    right: 0,
    width: 20,
    alignItems: 'center',
    borderTopLeftRadius: RADIUS,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
