import { View } from 'react-native';
import { measureText } from '@/lib/drawing/measure-text';
import type { MeasureText, Scene } from '@/lib/drawing/types';
import { SceneSurface } from './scene-surface';

type Props = { width: number; height: number; build(measure: MeasureText): Scene };

export function SceneView({ width, height, build }: Props) {
  return (
    <View style={{ width, height, alignSelf: 'center', pointerEvents: 'none' }}>
      <SceneSurface scene={build(measureText)} />
    </View>
  );
}
