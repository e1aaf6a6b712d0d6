import type { Value } from '@/lib/figures/types';
import { calculated, cited, value } from '@/lib/figures/value';
import { isUnconfirmed, UNCONFIRMED } from '@/lib/figures/wording';
import { fractionText } from '@/lib/units/numbers';
import {
  count,
  formatParts,
  formatReading,
  MISSING_NOTES,
  stockSize,
  threadSize,
  type Reading,
} from '@/lib/units/reading';
import { numberValue } from '@/lib/units/typed-text';
import { capitalized, type Words } from '@/lib/units/words';
import { flangeBasis } from './flange';
import { GASKET_NAMES, gasketsOf } from './gasket';
import type { Joint } from './joint';
import { ringNumber } from './ring-joint';
import { fastenerLength, studLength } from './stud-length';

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

function sealNote({ flange, rings }: Joint): string {
  const names = gasketsOf(flange).map(({ type }) => GASKET_NAMES[type]);
  if (names.length === 0) return rings > 0 ? 'Type R' : `Their size is ${MISSING_NOTES['not-in-app']}`;
  return capitalized(rings > 0 ? 'type R, oval or octagonal' : names.join(' or '));
}

/** The nuts, wrench and seals of `joints` like joints. */
export function hardwareValues(joint: Joint, joints = 1): Value[] {
  const { flange, fastener, fasteners, nuts, gaskets, rings, washers } = joint;
  const tally = (id: string, label: string, each: number, rule: string, note = rule) =>
    value(id, label, count(each * joints), calculated(rule, flangeBasis(flange.row)), { note });
  const seals = (id: string, label: string, each: number) =>
    tally(id, label, each, 'one for each pair of faces', sealNote(joint));
  return [
    tally('nut_count', 'Nuts', nuts, `${nuts / fasteners} for each ${fastener}`),
    ...(washers?.count
      ? [tally('washer_count', 'Washers', washers.count * fasteners, `${washers.count} for each ${fastener}`)]
      : []),
    wrenchSize(joint),
    ...(rings > 0
      ? [seals('ring_count', 'Rings', rings), ringNumber(flange.row)]
      : [seals('gasket_count', 'Gaskets', gaskets)]),
  ];
}

/** What to take to fit a part: it has a joint at each end, unless it is clamped in one. */
export function kitValues(joint: Joint): Value[] {
  const joints = joint.insert ? 1 : 2;
  const note = joint.insert ? 'One set, through both flanges' : `2 joints × ${joint.fasteners}`;
  const basis = calculated(note, flangeBasis(joint.flange.row));
  return [
    value('stud_count', `${fastenerName(joint)}s`, count(joints * joint.fasteners), basis, { note }),
    fastenerDiameter(joint),
    fastenerLength(joint),
    ...hardwareValues(joint, joints),
  ];
}

/** "12 studs 3/4 × 4-3/4 · wrench 1-1/4". In millimeters each size says that it is inches. */
export function boltingLine(joint: Joint): Words {
  const length = fastenerLength(joint);
  const write = (text: (reading: Reading) => string) => {
    const diameter = fractionText(joint.bolt.bolt_dia);
    const size =
      length.reading.kind === 'missing'
        ? text(threadSize(joint.bolt.bolt_dia))
        : `${diameter} × ${text(length.reading)}`;
    const mark = isUnconfirmed(length) ? ` (${UNCONFIRMED})` : '';
    return `${joint.fasteners} ${joint.fastener}s ${size}${mark} · wrench ${text(wrenchSize(joint).reading)}`;
  };
  return {
    in: write((reading) => formatParts(reading, 'fraction').figure),
    mm: write((reading) => formatReading(reading, 'mm')),
  };
}
