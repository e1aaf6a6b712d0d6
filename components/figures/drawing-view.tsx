import { Pressable, View } from 'react-native';
import { SceneView } from '@/components/ui/scene-view';
import { Text } from '@/components/ui/text';
import { GUTTER, themedStyles, useTheme } from '@/components/ui/theme';
import { useFractionToggle, useNotation } from '@/hooks/use-display';
import type { Drawing, MeasureText } from '@/lib/drawing/types';
import { sceneOf, spokenCaptions } from '@/lib/figures/captions';
import type { Value } from '@/lib/figures/types';
import { MISSING_NOTES } from '@/lib/units/reading';

const HINTS = { decimal: 'Tap for fractions', fraction: 'Tap for decimals', mm: undefined };
const NO_DRAWING = `This item is ${MISSING_NOTES['not-in-app']}`;
const POINTS_PER_TEXT_SCALE = 220;

/** Captions grow with the system text size only as far as the canvas can hold them. */
const captionScale = (textScale: number, width: number) =>
  Math.min(Math.max(textScale, width > 600 ? 1.2 : 0), Math.max(1, width / POINTS_PER_TEXT_SCALE));

type Props = {
  drawing?: Drawing;
  values: Value[];
  width: number;
  height: number;
  testID?: string;
  isPainted?: boolean;
};

export function DrawingView({ drawing, values, width, height, testID, isPainted = true }: Props) {
  const styles = useStyles();
  const notation = useNotation();
  const toggle = useFractionToggle();
  const textScale = captionScale(useTheme().textScale, width);
  // With no drawing the canvas stays, empty: making a new one costs far more than a wheel step.
  const build = (measure: MeasureText) =>
    drawing
      ? sceneOf(drawing, values, notation, { width, height, textScale, measure, hint: HINTS[notation] })
      : { width, height, marks: [], texts: [] };
  return (
    <Pressable
      testID={testID}
      role={toggle ? 'button' : 'img'}
      aria-label={
        drawing
          ? `Drawing. ${spokenCaptions(drawing, values, notation)}. ${HINTS[notation] ?? ''}`
          : NO_DRAWING
      }
      onPress={toggle}
      style={({ pressed }) => [styles.sheet, { height }, pressed && toggle && styles.pressed]}
    >
      {isPainted && <SceneView width={width} height={height} build={build} />}
      {!drawing && (
        <View style={styles.notice}>
          <Text tone="muted">{NO_DRAWING}</Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: { backgroundColor: colors.sheet, outlineOffset: -2 },
  pressed: { opacity: 0.7 },
  notice: { position: 'absolute', inset: GUTTER, alignItems: 'center', justifyContent: 'center' },
}));
