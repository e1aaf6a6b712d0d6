import type { RowOf } from '@/lib/data/table';
import { VALVES } from '@/lib/data/valves';
import { findFlange, isIron } from './flange';
import { jointOf, type Joint } from './joint';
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

/** A flanged valve's joint at each end, or the one joint that clamps a wafer. Weld ends have none. */
export function valveJoint(valve: Valve): Joint | undefined {
  const row = findFlange(valve);
  if (!row || valve.ends === 'BW') return undefined;
  return jointOf({ row, type: isIron(row) ? 'BL' : 'WN', facing: valve.ends }, isWafer(valve));
}
