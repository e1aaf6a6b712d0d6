import type { Point } from '@/lib/drawing/types';
import type { Value } from '@/lib/figures/types';
import { value } from '@/lib/figures/value';
import { exactInches, ifKnown, NOT_IN_APP, plain } from '@/lib/units/reading';
import { flangeBasis, ringOf, type FlangeRow } from './flange';

export function ringNumber(flange: FlangeRow): Value {
  const ring = ringOf(flange);
  return value(
    'ring_number',
    'Ring number',
    ring ? plain(ring.ring_number) : NOT_IN_APP,
    flangeBasis(flange, ring),
  );
}

export function ringGap(flange: FlangeRow): Value {
  const ring = ringOf(flange);
  return value('gap', 'Ring gap', ifKnown(ring?.gap), flangeBasis(flange, ring, ring?.gap_status), {
    note: 'Approximate, between the lands when made up',
  });
}

export function grooveValues(flange: FlangeRow): Value[] {
  const ring = ringOf(flange);
  const basis = flangeBasis(flange, ring);
  const detail = flangeBasis(flange, ring, ring?.detail_status);
  return [
    ringNumber(flange),
    value('pitch_dia', 'Groove pitch diameter', ifKnown(ring?.pitch_dia, exactInches, 3), basis, {
      caption: 'Groove pitch',
      note: 'Through the groove’s center',
    }),
    value('groove_depth', 'Groove depth', ifKnown(ring?.groove_depth, exactInches, 3), basis, {
      note: 'Also the height of the land',
    }),
    value('groove_width', 'Groove width', ifKnown(ring?.groove_width, exactInches, 3), basis, {
      note: 'Across the top',
    }),
    value('groove_radius', 'Groove corner radius', ifKnown(ring?.groove_radius, exactInches), detail),
    value('rtj_face_dia', 'Land diameter', ifKnown(ring?.rtj_face_dia), detail),
    ringGap(flange),
  ];
}

const GROOVE_SLOPE = Math.tan((23 * Math.PI) / 180);

/**
 * The sealing face in half-section, from the axis out to the front of the flange, with the face at y = 0.
 * Nothing is drawn smaller than `least`. Where the groove is not in the data, it is only suggested.
 */
export function faceProfile(flange: FlangeRow, grooved: boolean, least: number) {
  const ring = grooved ? ringOf(flange) : undefined;
  const trueHeight = ring?.groove_depth ?? flange.rf_height ?? 0;
  const height = trueHeight && Math.max(trueHeight, grooved ? least * 1.4 : least);
  const grooveWidth = Math.max(ring?.groove_width ?? 0, least * 1.9);
  const pitch = ring?.pitch_dia ?? (flange.rf_dia ?? 0) - grooveWidth;
  const diameter = ring?.rtj_face_dia ?? flange.rf_dia ?? flange.od;
  const radius = grooved ? Math.max(diameter / 2, (pitch + grooveWidth + least) / 2) : diameter / 2;
  const groove: Point[] = [
    [(pitch - grooveWidth) / 2, 0],
    [(pitch - grooveWidth) / 2 + height * GROOVE_SLOPE, height],
    [(pitch + grooveWidth) / 2 - height * GROOVE_SLOPE, height],
    [(pitch + grooveWidth) / 2, 0],
  ];
  const points: Point[] = [[0, 0], ...(grooved ? groove : []), [radius, 0], [radius, height]];
  return {
    points,
    height,
    diameter,
    pitch,
    isTrue: height === trueHeight && (!grooved || ring !== undefined),
  };
}
