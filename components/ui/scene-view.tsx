import { SkiaPictureView } from '@shopify/react-native-skia';
import { View } from 'react-native';
import { usePicture } from '@/hooks/use-painter';
import type { MeasureText, Scene } from '@/lib/drawing/types';
import { useTheme } from './theme';

type Props = { width: number; height: number; build(measure: MeasureText): Scene };

export function SceneView({ width, height, build }: Props) {
  const picture = usePicture(build, useTheme().colors);
  return (
    <View style={{ width, height, alignSelf: 'center', pointerEvents: 'none' }}>
      {picture && <SkiaPictureView picture={picture} style={{ width, height }} />}
    </View>
  );
}
