import { BOLTS, type BoltRow } from '@/lib/data/bolts';
import { required } from '@/lib/data/table';
import { VALVE_RING_JOINTS } from '@/lib/data/valves';
import type { Figure, Term } from '@/lib/figures/types';
import { fromMemory, term } from '@/lib/figures/value';
import { exactInches, roundedFraction } from '@/lib/units/reading';
import { isIron, type Flange } from './flange';
import { ringGap } from './ring-joint';

/** Two like flanges bolted together, and what that takes. */
export type Joint = {
  flange: Flange;
  /** Something is clamped between the flanges, such as a wafer check, with a seal on each side of it. */
  holdsPart: boolean;
  /** Iron takes machine bolts. */
  fastener: 'stud' | 'bolt';
  bolt: BoltRow;
  fasteners: number;
  nuts: number;
  gaskets: number;
  rings: number;
};

export function jointOf(flange: Flange, holdsPart = false): Joint {
  const { row, facing } = flange;
  const fastener = isIron(row) ? 'bolt' : 'stud';
  const seals = holdsPart ? 2 : 1;
  return {
    flange,
    holdsPart,
    fastener,
    bolt: required(BOLTS.find({ bolt_dia: row.bolt_dia })),
    fasteners: row.bolt_count,
    nuts: row.bolt_count * (fastener === 'stud' ? 2 : 1),
    gaskets: facing === 'RTJ' ? 0 : seals,
    rings: facing === 'RTJ' ? seals : 0,
  };
}

/** The user's own figure never weakens a sum. */
export const chosenLength = (inches: number): Figure => ({
  reading: exactInches(inches, 3),
  basis: { cite: 'Your choice', status: 'agreed', sources: '' },
});

/** The space between the two faces of a made-up joint: the chosen gasket, or the ring's gap. */
export function faceSpacing({ flange: { row }, rings }: Joint, gasketInches: number, times: number): Term {
  if (rings === 0) return term('gasket', chosenLength(gasketInches), times);
  const tabulated = ringGap(row);
  // Where the flange table has no gap, the valve table's was not checked against a published one.
  const unchecked =
    tabulated.reading.kind === 'missing' && VALVE_RING_JOINTS.find({ nps: row.nps, class: row.class })?.gap;
  return term(
    'ring gap',
    unchecked ? { reading: roundedFraction(unchecked), basis: fromMemory('B16.10') } : tabulated,
    times,
  );
}
