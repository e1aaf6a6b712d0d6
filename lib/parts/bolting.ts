import { lookup, required } from '@/lib/data/table';
import type { Basis, Value } from '@/lib/figures/types';
import { calculated, cited, value } from '@/lib/figures/value';
import { trueFraction } from '@/lib/units/numbers';
import { ifKnown, NOT_IN_APP, NOT_TABULATED, stockSize, threadSize, type Reading } from '@/lib/units/reading';
import { numberValue } from '@/lib/units/typed-text';
import { flangeBasis, isIron, isLarge, type Facing, type FlangeRow, type FlangeType } from './flange';

const findBolt = lookup('bolts', (row) => [row.bolt_dia]);
export const boltOf = (flange: FlangeRow) => required(findBolt(flange.bolt_dia));

const studInches = (length: number | undefined) => ifKnown(length, stockSize);

export const fastenerName = (flange: FlangeRow) => (isIron(flange) ? 'Bolt' : 'Stud');

export function boltDiameter(flange: FlangeRow): Value {
  const bolt = boltOf(flange);
  return value(
    'bolt_dia',
    `${fastenerName(flange)} diameter`,
    threadSize(bolt.bolt_dia),
    flangeBasis(flange),
    {
      note: `${bolt.threads_per_in} threads per inch, ${bolt.thread_series}`,
    },
  );
}

export function wrenchSize(flange: FlangeRow): Value {
  const bolt = boltOf(flange);
  return value('wrench_size', 'Wrench', stockSize(numberValue(bolt.wrench_size)), cited('B18.2.2', bolt), {
    note: 'Across the flats of a heavy hex nut',
  });
}

export function nutThickness(flange: FlangeRow): Value {
  const bolt = boltOf(flange);
  const basis = cited('B18.2.2', bolt, bolt.nut_thickness_status);
  return value('nut_thickness', 'Nut thickness', stockSize(numberValue(bolt.nut_thickness)), basis);
}

export function studLength(flange: FlangeRow, facing: Facing, type: FlangeType): Value {
  const id = facing === 'RTJ' ? 'stud_rtj' : 'stud_rf';
  const stud = (reading: Reading, basis: Basis, note?: string) =>
    value(id, 'Stud length', reading, basis, { note });
  const tabulated = flangeBasis(flange, flange, flange.stud_status);
  if (isIron(flange)) return stud(NOT_IN_APP, tabulated);
  if (type === 'LJ') return stud(NOT_TABULATED, tabulated, 'The stub-end laps add to it');

  const length = flange[id];
  const note = `${facing === 'RTJ' ? 'Ring joint' : 'Raised face'}; excludes the points`;
  if (!isLarge(flange)) return stud(studInches(length), tabulated, note);

  // B16.47 prints no stud lengths.
  const isComputed = flange.stud_status === 'derived' && !flange.dims_from_series;
  const catalog = isComputed
    ? calculated('the B16.5 stud formula, rounded up to 1/4 in', tabulated)
    : { ...tabulated, cite: 'Catalog figure' };
  if (type !== 'BL' || length === undefined)
    return stud(studInches(length), catalog, `${note}; two weld necks`);
  const extra = Math.max(0, trueFraction(flange.blind_thickness) - trueFraction(flange.thickness));
  return stud(
    studInches(Math.ceil((length + extra) * 4) / 4),
    calculated(
      'catalog length + the blind’s extra thickness, rounded up to 1/4 in',
      catalog,
      flangeBasis(flange),
    ),
    `${note}; blind against a weld neck`,
  );
}

export function boltingValues(flange: FlangeRow, facing: Facing, type: FlangeType): Value[] {
  const machineBolt = isIron(flange)
    ? value(
        'machine_bolt_length',
        'Machine bolt length',
        studInches(flange.machine_bolt_length),
        flangeBasis(flange, flange, flange.stud_status),
        { note: 'From under the head' },
      )
    : [];
  return [boltDiameter(flange), machineBolt, studLength(flange, facing, type), wrenchSize(flange)].flat();
}
