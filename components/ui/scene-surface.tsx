import { useIsInSight } from '@/hooks/use-in-sight';
import { usePainter } from '@/hooks/use-painter';
import { SkiaPictureView } from '@/lib/device/skia';
import type { Scene } from '@/lib/drawing/types';
import { useTheme } from './theme';

/** Each Skia view holds a GPU surface, so screens deep in the stack give theirs up. */
export function SceneSurface({ scene }: { scene: Scene }) {
  const { colors } = useTheme();
  const painter = usePainter();
  if (!useIsInSight() || !painter) return null;
  const { width, height } = scene;
  return <SkiaPictureView testID="scene" picture={painter.record(scene, colors)} style={{ width, height }} />;
}
