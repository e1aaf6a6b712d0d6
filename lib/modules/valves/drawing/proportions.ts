import { pipeSize } from '@/lib/data/pipe';
import type { Outline, Point, Shape } from '@/lib/drawing/types';
import { isIron, type FlangeRow } from '@/lib/parts/flange';
import { faceProfile } from '@/lib/parts/face-profile';
import { isAngle, isWafer, type SourcedValve } from '@/lib/parts/valve';

/** Where a joint is, and the turn that takes "up" to "into the valve". The first port is the inlet. */
type Port = { at: Point; turn: number };

/** The part of a drawing that is particular to a pattern. Its metal and its passages merge with the ends'. */
export type Body = {
  /** How far from the center the passages of the two ends stop. */
  reach: number;
  metal: Outline[];
  passages: Outline[];
  parts: Shape[];
};

/**
 * The proportions that every body is drawn from, with the origin where the centerlines cross. Only the
 * length and the end flanges are true; B16.10 fixes nothing else.
 */
export function proportionsOf(valve: SourcedValve, flange: FlangeRow | undefined) {
  const half = isAngle(valve) ? valve.length : valve.length / 2;
  const pipe = pipeSize(valve.nps).od / 2;
  const plateFlange = valve.ends === 'BW' ? undefined : flange;
  const isHeavy = Number(valve.class) >= 900;
  const trueBore = pipe * (isHeavy ? 0.72 : 0.86);
  // A small valve is mostly body, so its inside is drawn larger than its pipe.
  const bore = isWafer(valve) ? trueBore : Math.max(trueBore, half * (isHeavy ? 0.18 : 0.22));
  const rim = plateFlange ? plateFlange.od / 2 : bore * 1.3;
  const size = Math.max(rim, bore * 1.5, half * 0.6);
  const least = size / 18;
  const face = plateFlange && faceProfile(plateFlange, valve.ends === 'RTJ', least);
  const plate = !plateFlange
    ? 0
    : isIron(plateFlange)
      ? plateFlange.thickness_incl_rf - (plateFlange.rf_height ?? 0)
      : plateFlange.thickness;
  const wall = Math.max(bore * 0.2, least * 1.7);
  const endLength = face ? face.height + plate : half * 0.2;
  const grooveInside = valve.ends === 'RTJ' ? face?.points[1]?.[0] : undefined;
  const ports: Port[] = [
    isAngle(valve) ? { at: [0, -half], turn: 0 } : { at: [-half, 0], turn: -90 },
    { at: [half, 0], turn: 90 },
  ];
  return {
    half,
    /** From the center to the back of an end. */
    room: half - endLength,
    endLength,
    bore,
    /** The bore at the joint. */
    port: face ? Math.min(trueBore, (grooveInside ?? Infinity) - least) : Math.max(trueBore, bore * 0.62),
    wall,
    rim,
    size,
    least,
    flange: plateFlange,
    face,
    plate,
    ports,
    hasLever: pipe < 2.5,
  };
}

export type Proportions = ReturnType<typeof proportionsOf>;
