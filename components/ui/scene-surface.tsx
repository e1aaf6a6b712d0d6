import { SkiaPictureView } from '@shopify/react-native-skia';
import { usePainter } from '@/hooks/use-painter';
import type { Scene } from '@/lib/drawing/types';
import { useTheme } from './theme';

export function SceneSurface({ scene }: { scene: Scene }) {
  const { colors } = useTheme();
  const picture = usePainter()?.record(scene, colors);
  const { width, height } = scene;
  return picture && <SkiaPictureView testID="scene" picture={picture} style={{ width, height }} />;
}
