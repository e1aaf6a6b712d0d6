import { findItem, type LinkParams } from '@/lib/catalog/links';
import { required } from '@/lib/data/table';
import { value } from '@/lib/figures/value';
import { flanges } from '@/lib/modules/flanges/catalog';
import { boltingValues, boltOf, fastenerName, nutThickness } from '@/lib/parts/bolting';
import {
  findFlange,
  flangeBasis,
  ironWarnings,
  isIron,
  type Facing,
  type FlangeType,
} from '@/lib/parts/flange';
import { count } from '@/lib/units/reading';
import { tighteningSequence } from './sequence';

const STUD_NOTE =
  'Stud length allows for two flanges, two heavy nuts and the gasket or ring. Washers, a blank, a wafer valve or a tensioner need more.';
const IRON_BOLTS = 'Class 250, and Class 125 with a ring gasket, take low-strength A307 Grade B bolts.';

/** Everything the Bolt-up screen shows for the flange that a link names. */
export function jointFor(params: LinkParams) {
  const choice = findItem(flanges, params)?.choice;
  if (!choice) return undefined;
  const flange = required(findFlange(choice));
  const studs = value(
    'bolt_count',
    `${fastenerName(flange)}s`,
    count(flange.bolt_count),
    flangeBasis(flange),
  );
  return {
    choice,
    values: [
      studs,
      ...boltingValues(flange, choice.ends as Facing, choice.type as FlangeType),
      nutThickness(flange),
    ],
    notes: isIron(flange) ? [...ironWarnings(flange), IRON_BOLTS] : [STUD_NOTE],
    /** Absent for iron, which gets no torque table and no steel ratings. */
    steelBolt: isIron(flange) ? undefined : boltOf(flange),
    sequence: required(tighteningSequence(flange.bolt_count)),
  };
}
