import { findItem, type LinkParams } from '@/lib/catalog/links';
import { required } from '@/lib/data/table';
import { flanges } from '@/lib/modules/flanges/catalog';
import { boltingValues, fastenerCount, nutThickness } from '@/lib/parts/bolting';
import { flangeFrom, isIron } from '@/lib/parts/flange';
import { ironWarnings } from '@/lib/parts/iron';
import { jointOf } from '@/lib/parts/joint';
import { tighteningSequence } from './sequence';

const STUD_NOTE =
  'Stud length allows for two flanges, two heavy nuts and the gasket or ring. Washers, a blank, a wafer valve or a tensioner need more.';
const IRON_BOLTS = 'Class 250, and Class 125 with a ring gasket, take low-strength A307 Grade B bolts.';

/** Everything the Bolt-up screen shows for the flange that a link names. */
export function jointFor(params: LinkParams) {
  const choice = findItem(flanges, params)?.choice;
  if (!choice) return undefined;
  const joint = jointOf(required(flangeFrom(choice)));
  const flange = joint.flange.row;
  return {
    choice,
    pressureClass: flange.class,
    values: [fastenerCount(joint), ...boltingValues(joint), nutThickness(joint)],
    notes: isIron(flange) ? [...ironWarnings(flange), IRON_BOLTS] : [STUD_NOTE],
    /** Absent for iron, which gets no torque table and no steel ratings. */
    steelBolt: isIron(flange) ? undefined : joint.bolt,
    sequence: required(tighteningSequence(flange.bolt_count)),
  };
}
