import { gasketActions } from '@/lib/catalog/detail';
import { nameIn } from '@/lib/catalog/title';
import type { Choice, Detail, Item, Section } from '@/lib/catalog/types';
import { required } from '@/lib/data/table';
import type { Value } from '@/lib/figures/types';
import { value } from '@/lib/figures/value';
import { latest } from '@/lib/memoize';
import { flanges } from '@/lib/modules/flanges/catalog';
import {
  fastenerCount,
  fastenerDiameter,
  hardwareValues,
  nutThickness,
  wrenchSize,
} from '@/lib/parts/bolting';
import { flangeFrom, isIron } from '@/lib/parts/flange';
import { ironWarnings } from '@/lib/parts/iron';
import { jointOf, type Joint } from '@/lib/parts/joint';
import { fastenerLength } from '@/lib/parts/stud-length';
import { fractionText } from '@/lib/units/numbers';
import { count, NO_ANSWER, plain, type Notation } from '@/lib/units/reading';
import { capitalized, measured } from '@/lib/units/words';
import { insertOf, INSERTS, readContents } from './contents';
import { gradeId, gradeName } from './grades';
import { jointDrawing } from './joint-drawing';
import { PASSES, passTorque } from './passes';
import { chalkNote, sequenceSource, tighteningSequence } from './sequence';
import { asTyped, isBare, unitOf, type Measure, type Setup } from './setup';
import { tighteningOf } from './torque';
import { TORQUE_NOTES, torqueValues } from './torque-values';

export const IN_THE_JOINT = 'In the joint';
export const TORQUE = 'Torque';

const STUD_NOTE = 'A hydraulic tensioner needs longer studs.';
const IRON_BOLTS = 'Class 250, and Class 125 with a ring gasket, take low-strength A307 Grade B bolts.';

const counted = (amount: number, noun: string) => `${amount} ${noun}${amount === 1 ? '' : 's'}`;

/** The length to order, over a line that holds the rest of what to take. */
function headline(joint: Joint, length: Value): Value {
  const { fasteners, fastener, bolt, nuts, gaskets, rings } = joint;
  const label = `${counted(fasteners, fastener)} of ${fractionText(bolt.bolt_dia)} in`;
  const seals = plain(rings > 0 ? counted(rings, 'ring') : counted(gaskets, 'gasket'));
  const take = measured`${count(nuts)} nuts · ${seals} · wrench ${wrenchSize(joint).reading}`;
  return {
    ...length,
    id: 'stud_length',
    label,
    caption: capitalized(fastener),
    terms: undefined,
    beforeRounding: undefined,
    note: length.reading.kind === 'missing' ? length.note : take,
  };
}

/** A flange's joint as the user has set it up. */
export const boltUpOf = latest((item: Item, setup: Setup) => {
  const flange = required(flangeFrom(item.choice));
  const { row } = flange;
  const { contents, asks, fault } = readContents(flange, setup);
  const joint = jointOf(flange, contents);
  const worked = fastenerLength(joint);
  const length: Value = {
    ...worked,
    id: worked.terms ? 'stud_sum' : worked.id,
    ...(fault && { reading: NO_ANSWER, note: fault, terms: undefined, beforeRounding: undefined }),
  };
  const { insert } = contents;
  const held =
    insert && insert.thickness.reading.kind === 'length'
      ? [
          value('insert', capitalized(insert.name), insert.thickness.reading, insert.thickness.basis, {
            note: 'Face to face',
          }),
        ]
      : [];
  return {
    flange,
    joint,
    asks,
    main: headline(joint, length),
    held,
    take: {
      title: 'What to take',
      values: [
        length,
        fastenerCount(joint),
        fastenerDiameter(joint),
        ...hardwareValues(joint),
        nutThickness(joint),
        ...held,
      ],
      actions: gasketActions(flange),
      notes: isIron(row) ? [...ironWarnings(row), IRON_BOLTS] : [STUD_NOTE],
    } satisfies Section,
    /** Absent for iron, which gets no torque. */
    tightening: isIron(row) ? undefined : tighteningOf(joint.bolt, setup),
    sequence: required(tighteningSequence(row.bolt_count)),
  };
});
export type BoltUp = ReturnType<typeof boltUpOf>;

export const jointName = (choice: Choice) => `Bolt-up, ${flanges.name(choice).replace(' flange', '')}`;

/** For the datasheet, which has no ring: the steps stand in a line, to be chalked on the flange. */
export function boltUpDetail(
  { joint, main, take, tightening, sequence }: BoltUp,
  notation: Notation,
): Detail {
  const footPounds = tightening?.target?.footPounds;
  const torques = torqueValues(joint.bolt, tightening);
  const passes = PASSES.map(
    (pass) =>
      `${[pass.name, passTorque(pass, footPounds, notation)].filter(Boolean).join(', ')}: ${pass.instruction}`,
  );
  return {
    main,
    drawing: jointDrawing(joint),
    notes: [],
    actions: [],
    sections: [
      take,
      ...(tightening ? [{ title: TORQUE, values: torques, notes: TORQUE_NOTES }] : []),
      { title: 'Passes', values: [], notes: passes },
      { title: sequence.name, values: [], notes: [chalkNote(sequence), sequenceSource(sequence)] },
    ],
  };
}

/** A saved joint is named by its flange, and by whatever sets it apart from another joint of that flange. */
export function savedJointName(choice: Choice, setup: Setup): string {
  const { thickness, washers, grade, k, stress, torque } = setup;
  const insert = insertOf(setup);
  const typed = (measure: Measure, param: string) =>
    asTyped(isBare(param) ? `${param} ${unitOf(measure, 'in')}` : param);
  return [
    `bolt-up, ${flanges.name(choice)}`,
    insert !== 'none' && insert !== 'other' && nameIn(INSERTS, insert).toLowerCase(),
    thickness && `${typed('thickness', thickness)} insert`,
    Number(washers) > 0 && 'washers',
    grade && gradeName(gradeId(grade)),
    k && `K ${k}`,
    stress && typed('stress', stress),
    torque && typed('torque', torque),
  ]
    .filter(Boolean)
    .join(', ');
}
