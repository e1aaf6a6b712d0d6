import type { IronFlangeRow } from '@/lib/data/flanges';
import type { Basis, Value } from '@/lib/figures/types';
import { calculated, value } from '@/lib/figures/value';
import { trueFraction } from '@/lib/units/numbers';
import { ifKnown, NOT_IN_APP, NOT_TABULATED, stockSize, type Reading } from '@/lib/units/reading';
import { flangeBasis, isIron, isLarge, type Flange } from './flange';

const studInches = (length: number | undefined) => ifKnown(length, stockSize);

/** For two flanges with nothing between them but their gasket or ring. */
export function studLength({ row: flange, type, facing }: Flange): Value {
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

export const machineBoltLength = (flange: IronFlangeRow) =>
  value(
    'machine_bolt_length',
    'Machine bolt length',
    stockSize(flange.machine_bolt_length),
    flangeBasis(flange, flange, flange.stud_status),
    { note: 'From under the head' },
  );
