import type { Point } from '@/lib/drawing/types';
import { ringOf, type FlangeRow } from './flange';

export const GROOVE_SLOPE = Math.tan((23 * Math.PI) / 180);

/** A ring groove in half-section, from its inner lip to its outer, cut upward from y = 0. */
export const grooveProfile = (pitch: number, width: number, depth: number): Point[] => [
  [(pitch - width) / 2, 0],
  [(pitch - width) / 2 + depth * GROOVE_SLOPE, depth],
  [(pitch + width) / 2 - depth * GROOVE_SLOPE, depth],
  [(pitch + width) / 2, 0],
];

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
  const groove = grooved ? grooveProfile(pitch, grooveWidth, height) : [];
  const points: Point[] = [[0, 0], ...groove, [radius, 0], [radius, height]];
  return {
    points,
    height,
    diameter,
    pitch,
    isTrue: height === trueHeight && (!grooved || ring !== undefined),
  };
}
