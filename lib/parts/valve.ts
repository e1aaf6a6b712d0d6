import type { RowOf } from '@/lib/data/table';
import { VALVES } from '@/lib/data/valves';
import type { Figure } from '@/lib/figures/types';
import { cited } from '@/lib/figures/value';
import { ifKnown } from '@/lib/units/reading';
import { findFlange, isIron } from './flange';
import { jointOf, type Insert, type Joint } from './joint';
import type { PartParams } from './params';

export type Valve = RowOf<typeof VALVES>;
/** A valve with a published length. */
export type SourcedValve = Valve & { length: number };

export const isSourced = (valve: Valve): valve is SourcedValve => valve.length !== undefined;
export const isAngle = (valve: Valve) => valve.dimension.startsWith('center');
export const isWafer = (valve: Valve) => valve.pattern.startsWith('wafer');

/** The valve that a full set of link parameters names. */
export const valveFrom = ({ nps, class: pressureClass, type, ends, pattern }: PartParams) =>
  VALVES.find({ nps, class: pressureClass, valve_type: type, ends, pattern });

export const valveParams = ({ nps, class: pressureClass, valve_type, ends, pattern }: Valve) => ({
  nps,
  class: pressureClass,
  type: valve_type,
  ends,
  pattern,
});

function derivation(valve: Valve): string {
  if (isAngle(valve))
    return `half the straight globe’s ${valve.ends === 'RTJ' ? 'RF length and ring-joint allowance' : 'length'}`;
  if (valve.ends === 'RTJ') return 'RF length + the ring-joint allowance';
  const twins =
    valve.pattern === 'conduit' ? 'conduit and wedge' : valve.ends === 'BW' ? 'BW and RF' : 'check and globe';
  return `the standard prints one column for ${twins}`;
}

export function valveLength(valve: Valve): Figure {
  const basis = cited('B16.10', valve, valve.status, derivation(valve));
  return {
    reading: ifKnown(valve.length),
    basis: isWafer(valve) ? { ...basis, cite: 'Maker’s figure to API 594, not B16.10' } : basis,
  };
}

export const waferInsert = (valve: Valve): Insert => ({ name: 'wafer check', thickness: valveLength(valve) });

/** A flanged valve's joint at each end, or the one joint that clamps a wafer. Weld ends have none. */
export function valveJoint(valve: Valve): Joint | undefined {
  const row = findFlange(valve);
  if (!row || valve.ends === 'BW') return undefined;
  return jointOf(
    { row, type: isIron(row) ? 'BL' : 'WN', facing: valve.ends },
    { insert: isWafer(valve) ? waferInsert(valve) : undefined },
  );
}
