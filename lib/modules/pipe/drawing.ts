import { across, circle, crossLines, leader, polar, shape, thinnest } from '@/lib/drawing/shapes';
import type { Drawing } from '@/lib/drawing/types';
import type { PipeSection } from '@/lib/parts/pipe';

export function pipeDrawing({ od, wall }: PipeSection): Drawing {
  const drawnWall = Math.max(wall, thinnest(od) * 1.5);
  const bore = od - 2 * drawnWall;
  return {
    shapes: [
      shape('metal', circle([0, 0], od / 2)),
      shape('void', circle([0, 0], bore / 2)),
      shape('center', ...crossLines([0, 0], od * 0.53)),
    ],
    dimensions: [
      leader('wall', polar([0, 0], (od - drawnWall) / 2, 30)),
      across('od', od, 0, 'above'),
      across('id', bore, 0, 'below'),
    ],
    toScale: drawnWall === wall,
  };
}
