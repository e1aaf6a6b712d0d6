import type { RingRow, SpiralRow } from '@/lib/data/gaskets';
import { across, arc, flipY, line, placed, rect, revolve, shape, span } from '@/lib/drawing/shapes';
import type { Drawing, Point } from '@/lib/drawing/types';

/** Half of the face. A band too narrow to see is drawn wider. */
export function spiralDrawing(row: SpiralRow): Drawing {
  const least = row.outer_ring_od / 16;
  const outer = row.outer_ring_od;
  const windingOd = Math.min(row.winding_od, outer - least * 1.5);
  const windingId = Math.min(row.winding_id, windingOd - least * 2);
  const inner = Math.min(row.inner_ring_id, windingId - least);
  const half = (diameter: number, from = 0, to = 180) => arc([0, 0], diameter / 2, diameter / 2, from, to, 4);
  const band = (od: number, id: number) => [...half(od), ...half(id, 180, 0)];
  const turns = [1, 2].map((turn) => half(windingId + ((windingOd - windingId) * turn) / 3));
  return {
    shapes: [
      shape('body', band(outer, inner)),
      shape('trim', band(windingOd, windingId)),
      shape('edge', ...turns),
      shape('center', line([-outer * 0.53, 0], [outer * 0.53, 0]), line([0, 0], [0, outer * 0.53])),
    ],
    dimensions: [
      across('outer_ring_od', outer, 0, 'below'),
      across('winding_od', windingOd, 0, 'below'),
      across('winding_id', windingId, 0, 'below'),
      across('inner_ring_id', inner, 0, 'below'),
    ],
    toScale: false,
  };
}

const SIDE_SLOPE = Math.tan((23 * Math.PI) / 180);

/** A section across the ring, drawn close so that its profile shows: oval on the left, octagonal on the right. */
export function ringDrawing({ width, octagonal_height: height, oval_height: oval }: RingRow): Drawing {
  const at = width * 2.6;
  const half = width / 2;
  const chamfer = width * 0.16;
  const corner: Point[] = [
    [half, height / 2 - chamfer / SIDE_SLOPE],
    [half - chamfer, height / 2],
  ];
  const octagon = revolve([...flipY(corner).reverse(), ...corner]);
  const straight = ((oval ?? 0) - width) / 2;
  const left = oval
    ? [...arc([0, straight], half, half, 0, 180), ...arc([0, -straight], half, half, 180, 360)]
    : octagon;
  const top = (oval ?? height) / 2;
  return {
    shapes: [
      shape('body', rect(-at, -height / 2, at, height / 2)),
      shape('metal', placed(left, 0, [-at, 0]), placed(octagon, 0, [at, 0])),
      shape('center', ...[-at, 0, at].map((x) => line([x, -top * 1.2], [x, top * 1.2]))),
    ],
    dimensions: [
      across('pitch_dia', at * 2, -top * 1.2, 'below'),
      span('width', 'above', [at - half, 0], [at + half, 0]),
      span('octagonal_height', 'right', [at, -height / 2], [at, height / 2]),
    ],
    toScale: false,
  };
}
