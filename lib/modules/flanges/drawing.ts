import { pipeSize } from '@/lib/data/pipe';
import { withMiddleOut } from '@/lib/drawing/break-lines';
import { drilledHoles, rightmostHole } from '@/lib/drawing/drilled-face';
import {
  across,
  bothSides,
  circle,
  leader,
  line,
  rect,
  revolve,
  shape,
  span,
  thinnest,
} from '@/lib/drawing/shapes';
import type { Drawing } from '@/lib/drawing/types';
import { isIron, ringOf, type Facing, type FlangeRow, type FlangeType } from '@/lib/parts/flange';
import { faceProfile } from '@/lib/parts/face-profile';
import { drawnPipeBore, profileOf } from './profile';

const isFlat = (type: FlangeType, facing: Facing) => type === 'LJ' || facing === 'FF';

const BROKEN_FROM_OD = 27;
/** Width over height: a large flange flatter than the first is broken down to the second. */
const TOO_FLAT = 4.2;
const FILLS_SHEET = 3;

/** How much of the radius to leave out. The break stays well inside the bore. */
function middleCut(flange: FlangeRow, type: FlangeType): number {
  const { od, nps } = flange;
  if (od < BROKEN_FROM_OD) return 0;
  const { top } = profileOf(flange, type, 0, thinnest(od));
  const pipe = pipeSize(nps).od / 2;
  const most = pipe * 0.92 - (od / 2 - pipe) * 0.45;
  return od > top * TOO_FLAT ? Math.min(most, (od - top * FILLS_SHEET) / 2) : 0;
}

/** A section through the axis, standing on its gasket face. */
export function flangeSection(flange: FlangeRow, type: FlangeType, facing: Facing): Drawing {
  const cut = middleCut(flange, type);
  const least = thinnest(flange.od - 2 * cut);
  const rim = flange.od / 2;
  const face = isFlat(type, facing) ? undefined : faceProfile(flange, facing === 'RTJ', least);
  const front = face?.height ?? 0;
  const {
    thicknessId,
    ringTop,
    top,
    hub,
    bore,
    boreLines = [],
    diameters,
  } = profileOf(flange, type, front, least);
  const holeAt = flange.bolt_circle / 2;
  const overshoot = least * 1.5;
  const thicknessFrom = isIron(flange) ? 0 : front;

  const faceDimension =
    face &&
    (facing === 'RTJ'
      ? across('pitch_dia', face.pitch, 0, 'below')
      : across('rf_dia', face.diameter, 0, 'below'));
  const dimensions = [
    span('overall_length', 'right', [face ? face.diameter / 2 : rim, 0], hub.at(-1) ?? [rim, top]),
    across('od', flange.od, front, 'below'),
    across('bolt_circle', flange.bolt_circle, front - overshoot, 'below'),
    (top > ringTop || thicknessFrom > 0) && span(thicknessId, 'right', [rim, thicknessFrom], [rim, ringTop]),
    faceDimension,
    ...diameters,
  ];
  const whole: Drawing = {
    shapes: [
      shape('metal', revolve([...(face?.points ?? []), [rim, front], [rim, ringTop], ...hub])),
      shape(
        'void',
        ...bothSides(rect(holeAt - flange.hole_dia / 2, front, holeAt + flange.hole_dia / 2, ringTop)),
      ),
      shape('void', revolve(bore)),
      shape('edge', ...boreLines),
      shape(
        'center',
        line([0, -overshoot], [0, top + overshoot]),
        ...bothSides(line([holeAt, front - overshoot], [holeAt, ringTop + overshoot])),
      ),
    ],
    dimensions: dimensions.filter((dimension) => typeof dimension === 'object'),
    toScale: !isIron(flange) && (face?.isTrue ?? true) && ['SO', 'BL', 'LJ'].includes(type),
  };
  return cut > 0 ? withMiddleOut(whole, cut) : whole;
}

/** The gasket side, with every bolt hole. */
export function flangeFace(flange: FlangeRow, type: FlangeType, facing: Facing): Drawing {
  const ring = facing === 'RTJ' ? ringOf(flange) : undefined;
  const raisedFace = isFlat(type, facing) ? undefined : flange.rf_dia;
  const steps = ring
    ? [ring.rtj_face_dia, ring.pitch_dia + ring.groove_width, ring.pitch_dia - ring.groove_width]
    : [raisedFace].filter((diameter) => diameter !== undefined);
  const isPipeBored = type === 'WN' || type === 'SW';
  const bore = isPipeBored ? drawnPipeBore(flange, 0) : pipeSize(flange.nps).od / 2;
  return {
    shapes: [
      shape('body', circle([0, 0], flange.od / 2)),
      shape('edge', ...steps.map((diameter) => circle([0, 0], diameter / 2))),
      shape('void', ...(type === 'BL' ? [] : [circle([0, 0], bore)])),
      ...drilledHoles(flange, flange.od),
    ],
    dimensions: [
      across('bolt_circle', flange.bolt_circle, 0, 'below'),
      leader('hole_dia', rightmostHole(flange)),
    ],
    toScale: true,
  };
}
