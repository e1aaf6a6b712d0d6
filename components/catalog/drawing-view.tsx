import { useCallback } from 'react';
import { Pressable } from 'react-native';
import { SceneView } from '@/components/ui/scene-view';
import { useTheme } from '@/components/ui/theme';
import { useFractionToggle, useNotation } from '@/hooks/use-display';
import { sceneOf, spokenCaptions } from '@/lib/catalog/scene';
import type { Value } from '@/lib/catalog/types';
import type { Drawing, MeasureText } from '@/lib/drawing/types';

const HINTS = { decimal: 'Tap for fractions', fraction: 'Tap for decimals', mm: undefined };
const POINTS_PER_TEXT_SCALE = 220;

/** Captions grow with the system text size only as far as the canvas can hold them. */
const captionScale = (textScale: number, width: number) =>
  Math.min(Math.max(textScale, width > 600 ? 1.2 : 0), Math.max(1, width / POINTS_PER_TEXT_SCALE));

type Props = { drawing: Drawing; values: Value[]; width: number; height: number; testID?: string };

export function DrawingView({ drawing, values, width, height, testID }: Props) {
  const { colors, textScale: systemScale } = useTheme();
  const notation = useNotation();
  const toggle = useFractionToggle();
  const textScale = captionScale(systemScale, width);
  const build = useCallback(
    (measure: MeasureText) =>
      sceneOf(drawing, values, notation, { width, height, textScale, measure, hint: HINTS[notation] }),
    [drawing, values, notation, width, height, textScale],
  );
  return (
    <Pressable
      testID={testID}
      role={toggle ? 'button' : 'img'}
      aria-label={`Drawing. ${spokenCaptions(drawing, values, notation)}. ${HINTS[notation] ?? ''}`}
      onPress={toggle}
      style={({ pressed }) => ({
        backgroundColor: colors.sheet,
        outlineOffset: -2,
        opacity: pressed && toggle ? 0.7 : 1,
      })}
    >
      <SceneView width={width} height={height} build={build} />
    </Pressable>
  );
}
