import type { Section } from '@/lib/catalog/types';
import type { Value } from '@/lib/figures/types';
import { calculated, value } from '@/lib/figures/value';
import { boltDiameter, fastenerName, studLength, wrenchSize } from '@/lib/parts/bolting';
import { flangeBasis, isIron, type Facing, type FlangeRow } from '@/lib/parts/flange';
import { ringNumber } from '@/lib/parts/ring-joint';
import { count, NOT_IN_APP } from '@/lib/units/reading';
import { isWafer, type Valve } from './patterns';

function fastenerLength(valve: Valve, flange: FlangeRow, facing: Facing): Value {
  const ofFlange = studLength(flange, facing, 'WN');
  if (isIron(flange)) return { ...ofFlange, label: 'Bolt length', note: 'Depends on the mating flange' };
  if (!isWafer(valve)) return ofFlange;
  return value('through_stud', 'Through-stud length', NOT_IN_APP, ofFlange.basis, {
    note: 'Longer than the flange’s own studs: take the valve maker’s figure',
  });
}

/** What to take to the job for both joints of a flanged or wafer valve. */
export function kitFor(valve: Valve, flange: FlangeRow, facing: Facing): Section {
  const tally = (id: string, label: string, total: number, rule: string) =>
    value(id, label, count(total), calculated(rule, flangeBasis(flange)), { note: rule });
  const studs = flange.bolt_count * (isWafer(valve) ? 1 : 2);
  const studRule = isWafer(valve) ? 'One set, through both flanges' : `2 joints × ${flange.bolt_count}`;
  return {
    title: 'What to take',
    values: [
      tally('stud_count', `${fastenerName(flange)}s`, studs, studRule),
      boltDiameter(flange),
      fastenerLength(valve, flange, facing),
      isIron(flange)
        ? tally('nut_count', 'Nuts', studs, '1 for each bolt')
        : tally('nut_count', 'Nuts', 2 * studs, '2 for each stud'),
      wrenchSize(flange),
      ...(facing === 'RTJ'
        ? [tally('ring_count', 'Rings', 2, '1 for each joint'), ringNumber(flange)]
        : [tally('gasket_count', 'Gaskets', 2, '1 for each joint')]),
    ],
  };
}
