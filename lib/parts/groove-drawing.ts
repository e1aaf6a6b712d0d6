import { withMiddleOut } from '@/lib/drawing/break-lines';
import { across, bothSides, flipY, leader, line, rect, revolve, shape, span } from '@/lib/drawing/shapes';
import type { Drawing, Point } from '@/lib/drawing/types';
import { GROOVE_SLOPE, grooveProfile } from './face-profile';
import { ringOf, type FlangeRow } from './flange';

/** An octagonal ring's section. It bears on the groove's sides and stands clear of its bottom. */
function seatedRing(radius: number, width: number, depth: number) {
  const shoulder = -depth * 0.12;
  const bottom = -depth * 0.8;
  const top = depth * 0.68 + width * 0.25;
  const halfAt = (y: number) => width / 2 + y * GROOVE_SLOPE;
  const side: Point[] = [
    [halfAt(bottom), bottom],
    [halfAt(shoulder), shoulder],
    [halfAt(shoulder), top - (shoulder - bottom)],
    [halfAt(bottom), top],
  ];
  const section = [
    ...side.map(([x, y]): Point => [radius + x, y]),
    ...side.map(([x, y]): Point => [radius - x, y]).reverse(),
  ];
  return { section, top };
}

/** The RTJ face in section, face up and with its middle left out, and the ring seated in its groove. */
export function grooveDetail(flange: FlangeRow): Drawing | undefined {
  const ring = ringOf(flange);
  if (!ring) return undefined;
  const { pitch_dia: pitch, groove_width: width, groove_depth: depth } = ring;
  const radius = pitch / 2;
  const faceEdge = radius + width * 0.95;
  const outside = faceEdge + width * 0.25;
  const back = -depth - width * 0.7;
  const { section, top } = seatedRing(radius, width, depth);
  const metal = revolve([
    ...flipY(grooveProfile(pitch, width, depth)),
    [faceEdge, 0],
    [faceEdge, -depth],
    [outside, -depth],
    [outside, back],
  ]);
  const overshoot = width * 0.12;
  const whole: Drawing = {
    shapes: [
      shape('ghost', rect(-radius, 0, radius, top)),
      shape('metal', metal),
      shape('trim', ...bothSides(section)),
      shape('center', ...bothSides(line([radius, back - overshoot], [radius, top + overshoot]))),
    ],
    dimensions: [
      leader('ring_number', [radius + width * 0.22, top * 0.6]),
      span('groove_width', 'above', [-radius - width / 2, 0], [-radius + width / 2, 0]),
      span('groove_depth', 'right', [radius + width * 0.3, -depth], [faceEdge, 0]),
      across('pitch_dia', pitch, back - overshoot, 'below'),
    ],
    toScale: false,
  };
  return withMiddleOut(whole, radius - width * 1.05);
}
