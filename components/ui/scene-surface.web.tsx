import { useId } from 'react';
import { sceneContent, SVG_STYLE } from '@/lib/drawing/svg';
import type { Scene } from '@/lib/drawing/types';
import { useTheme } from './theme';

// Containment keeps a repaint from laying out the page around it.
const STYLE = { ...SVG_STYLE, contain: 'strict', userSelect: 'none' } as const;

export function SceneSurface({ scene }: { scene: Scene }) {
  const content = sceneContent(scene, useTheme().colors, useId());
  return (
    <svg
      aria-hidden
      width={scene.width}
      height={scene.height}
      style={STYLE}
      dangerouslySetInnerHTML={{ __html: content }}
    />
  );
}
