import type { Value } from '@/lib/figures/types';
import { calculated, cited, value } from '@/lib/figures/value';
import { count, NOT_IN_APP, stockSize, threadSize } from '@/lib/units/reading';
import { numberValue } from '@/lib/units/typed-text';
import { flangeBasis, isIron } from './flange';
import type { Joint } from './joint';
import { ringNumber } from './ring-joint';
import { machineBoltLength, studLength } from './stud-length';

const fastenerName = ({ fastener }: Joint) => (fastener === 'stud' ? 'Stud' : 'Bolt');

export const fastenerCount = (joint: Joint) =>
  value('bolt_count', `${fastenerName(joint)}s`, count(joint.fasteners), flangeBasis(joint.flange.row));

export function fastenerDiameter(joint: Joint): Value {
  const { bolt, flange } = joint;
  return value(
    'bolt_dia',
    `${fastenerName(joint)} diameter`,
    threadSize(bolt.bolt_dia),
    flangeBasis(flange.row),
    {
      note: `${bolt.threads_per_in} threads per inch, ${bolt.thread_series}`,
    },
  );
}

export function fastenerLength({ flange, holdsPart }: Joint): Value {
  if (isIron(flange.row)) return machineBoltLength(flange.row);
  const ofFlanges = studLength(flange);
  if (!holdsPart) return ofFlanges;
  return value('through_stud', 'Through-stud length', NOT_IN_APP, ofFlanges.basis, {
    note: 'Longer than the flange’s own studs: take the valve maker’s figure',
  });
}

export const wrenchSize = ({ bolt }: Joint) =>
  value('wrench_size', 'Wrench', stockSize(numberValue(bolt.wrench_size)), cited('B18.2.2', bolt), {
    note: 'Across the flats of a heavy hex nut',
  });

export const nutThickness = ({ bolt }: Joint) =>
  value(
    'nut_thickness',
    'Nut thickness',
    stockSize(numberValue(bolt.nut_thickness)),
    cited('B18.2.2', bolt, bolt.nut_thickness_status),
  );

/** The sizes of one joint's bolting. Iron also says that it has no stud length. */
export const boltingValues = (joint: Joint): Value[] => [
  fastenerDiameter(joint),
  fastenerLength(joint),
  ...(joint.fastener === 'bolt' ? [studLength(joint.flange)] : []),
  wrenchSize(joint),
];

/** What to take to the job for `joints` like joints. */
export function kitValues(joint: Joint, joints: number): Value[] {
  const { flange, fastener, fasteners, nuts, gaskets, rings, holdsPart } = joint;
  const tally = (id: string, label: string, each: number, rule: string) =>
    value(id, label, count(each * joints), calculated(rule, flangeBasis(flange.row)), { note: rule });
  return [
    tally(
      'stud_count',
      `${fastenerName(joint)}s`,
      fasteners,
      holdsPart ? 'One set, through both flanges' : `${joints} joints × ${fasteners}`,
    ),
    fastenerDiameter(joint),
    fastenerLength(joint),
    tally('nut_count', 'Nuts', nuts, `${nuts / fasteners} for each ${fastener}`),
    wrenchSize(joint),
    ...(rings > 0
      ? [tally('ring_count', 'Rings', rings, '1 for each joint'), ringNumber(flange.row)]
      : [tally('gasket_count', 'Gaskets', gaskets, '1 for each joint')]),
  ];
}
