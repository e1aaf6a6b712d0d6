import type { Unit } from '@/lib/units/reading';

export type PartName = 'valve' | 'flange' | 'pipe';

/** Each thing that a tape can tell: its field's label, and its name in a sentence. */
export const MEASURES = {
  length: { label: 'Measured length', noun: 'length' },
  bolts: { label: 'Bolts', noun: 'bolt count' },
  od: { label: 'OD', noun: 'OD' },
  circle: { label: 'Bolt circle', noun: 'bolt circle' },
  chord: { label: 'Hole to hole', noun: 'hole spacing' },
  thickness: { label: 'Thickness', noun: 'thickness' },
  stud: { label: 'Stud size', noun: 'stud size' },
  face: { label: 'Raised face diameter', noun: 'face diameter' },
  wrap: { label: 'Tape wrap', noun: 'wrap' },
  wall: { label: 'Wall', noun: 'wall' },
};
export type Measure = keyof typeof MEASURES;

/** In inches, but for the count of bolts. Anything left out may be anything. */
export type Clues = Partial<Record<Measure, number>>;

/** A part's fields, row by row. The `deciders` are asked for only when they would settle a tie. */
export const FIELDS: Record<PartName, { rows: [[Measure, ...Measure[]], Measure[]]; deciders: Measure[] }> = {
  valve: { rows: [['length'], ['bolts', 'od']], deciders: [] },
  flange: {
    rows: [
      ['bolts', 'od', 'circle'],
      ['chord', 'thickness'],
    ],
    deciders: ['stud', 'face'],
  },
  pipe: { rows: [['od', 'wrap'], ['wall']], deciders: [] },
};

export const measuresOf = (part: PartName) => [...FIELDS[part].rows.flat(), ...FIELDS[part].deciders];

export const firstMeasure = (part: PartName) => FIELDS[part].rows[0][0];

export const fieldLabel = (part: PartName, measure: Measure) =>
  measure === 'od' ? (part === 'pipe' ? 'Pipe OD' : 'Flange OD') : MEASURES[measure].label;

/** What a bare number in the field is read as. */
export const placeholderOf = (measure: Measure, unit: Unit) =>
  measure === 'bolts' ? 'count' : measure === 'stud' && unit === 'mm' ? 'in or mm' : unit;
