import type { GasketRow } from '@/lib/data/gaskets';
import { drilledHoles, rightmostHole } from '@/lib/drawing/drilled-face';
import { across, circle, crossLines, leader, shape, thinnest } from '@/lib/drawing/shapes';
import type { Drawing } from '@/lib/drawing/types';

export function gasketDrawing({ od, id, bolt_circle, hole_count, hole_dia }: GasketRow): Drawing {
  const drawnId = Math.min(id, od - 4 * thinnest(od));
  const drilling =
    bolt_circle && hole_count && hole_dia ? { bolt_circle, bolt_count: hole_count, hole_dia } : undefined;
  return {
    shapes: [
      shape('trim', circle([0, 0], od / 2)),
      shape('void', circle([0, 0], drawnId / 2)),
      ...(drilling ? drilledHoles(drilling, od) : [shape('center', ...crossLines([0, 0], od * 0.53))]),
    ],
    dimensions: [
      across('od', od, 0, 'above'),
      across('id', drawnId, 0, 'below'),
      ...(drilling
        ? [
            across('bolt_circle', drilling.bolt_circle, 0, 'below'),
            leader('hole_dia', rightmostHole(drilling)),
          ]
        : []),
    ],
    toScale: drawnId === id,
  };
}
