import { pipeSize, type PipeWallRow } from '@/lib/data/pipe';
import { calculated, cited, value } from '@/lib/figures/value';
import { insideDiameter, STEEL_RULE, steelWeight, WATER_RULE, waterWeight } from '@/lib/parts/pipe';
import { exactInches, quantity } from '@/lib/units/reading';
import type { Words } from '@/lib/units/words';

export type PipeWall = PipeWallRow;

export const sectionOf = (row: PipeWall) => ({ od: pipeSize(row.nps).od, wall: row.wall });

export const steelNote = (row: PipeWall) =>
  row.standard === 'B36.19M' ? 'As carbon steel; stainless weighs a little more' : 'Carbon steel, plain ends';

export function pipeValues(row: PipeWall) {
  const section = sectionOf(row);
  const basis = cited(row.standard, row);
  const perFoot = (id: string, label: string, pounds: number, rule: Words, note?: string) =>
    value(id, label, quantity('weightPerLength', pounds, 2), calculated(rule, basis), { note });
  const steel = steelWeight(section);
  const water = waterWeight(section);
  return {
    wall: value('wall', 'Wall', exactInches(row.wall, 3), basis, { note: 'Nominal thickness' }),
    od: value('od', 'Outside diameter', exactInches(section.od, 3), cited(row.standard, pipeSize(row.nps)), {
      caption: 'OD',
    }),
    id: value(
      'id',
      'Inside diameter',
      exactInches(insideDiameter(section), 3),
      calculated('OD − 2 × wall', basis),
      {
        caption: 'ID',
      },
    ),
    circumference: value(
      'circumference',
      'Circumference',
      exactInches(Math.PI * section.od, 3),
      calculated('π × OD', basis),
      { note: 'Around the bare pipe' },
    ),
    steel: perFoot('weight', 'Empty weight', steel, STEEL_RULE, steelNote(row)),
    water: perFoot('water_weight', 'Water', water, WATER_RULE),
    filled: perFoot('filled_weight', 'Water-filled weight', steel + water, 'steel + water'),
  };
}
