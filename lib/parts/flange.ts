import { isIronClass } from '@/lib/catalog/axes';
import type { Choice } from '@/lib/catalog/types';
import type { Row, Status } from '@/lib/data/schemas';
import { lookup } from '@/lib/data/table';
import type { Basis } from '@/lib/figures/types';
import { cited, sum, term, value } from '@/lib/figures/value';
import { count, ifKnown, roundedFraction } from '@/lib/units/reading';

export type SteelFlangeRow = Row<'flanges-b16-5'> | Row<'flanges-b16-47'>;
export type IronFlangeRow = Row<'flanges-b16-1'>;
export type FlangeRow = SteelFlangeRow | IronFlangeRow;
export type FlangeType = FlangeRow['types'][number];
export type Facing = 'RF' | 'RTJ' | 'FF';

export const isIron = (flange: FlangeRow): flange is IronFlangeRow => 'bolts_up_to' in flange;
export const isLarge = (flange: FlangeRow): flange is Row<'flanges-b16-47'> => 'series' in flange;
export const standardOf = (flange: FlangeRow) =>
  isIron(flange) ? 'B16.1' : isLarge(flange) ? 'B16.47' : 'B16.5';

const findB165 = lookup('flanges-b16-5', (row) => [row.class, row.nps]);
const findB1647 = lookup('flanges-b16-47', (row) => [row.class, row.nps, row.series]);
const findB161 = lookup('flanges-b16-1', (row) => [row.class, row.nps]);
const findRing = lookup('flange-rtj', (row) => [row.class, row.nps]);

/** Above NPS 24 a steel flange is Series A unless the choice says otherwise. */
export function findFlange({
  nps = '',
  class: pressureClass = '',
  series = 'A',
}: Choice): FlangeRow | undefined {
  if (isIronClass(pressureClass)) return findB161(pressureClass, nps);
  return findB165(pressureClass, nps) ?? findB1647(pressureClass, nps, series);
}

/** Ring grooves are in the data for B16.5 only. */
export const ringOf = (flange: FlangeRow) => findRing(flange.class, flange.nps);

/** Why a row repeats another's figures, where it does. */
export function borrowedDimensions(flange: FlangeRow): string | undefined {
  if (isIron(flange))
    return flange.status === 'derived' ? `drilled as the ${flange.bolts_up_to} flange` : undefined;
  if (isLarge(flange)) return flange.dims_from_series && `takes Series ${flange.dims_from_series} dimensions`;
  return flange.dims_from_class && `takes Class ${flange.dims_from_class} dimensions`;
}

export function flangeBasis(
  flange: FlangeRow,
  row: { status: Status; sources: string } = flange,
  status?: Status,
): Basis {
  const basis = cited(standardOf(flange), row, status, borrowedDimensions(flange));
  return isLarge(flange) ? { ...basis, cite: `${basis.cite} Series ${flange.series}` } : basis;
}

export const outsideDiameter = (flange: FlangeRow, label: string) =>
  value('od', label, roundedFraction(flange.od), flangeBasis(flange), { caption: 'OD' });

export function drillingValues(flange: FlangeRow) {
  const basis = flangeBasis(flange);
  return [
    value('bolt_circle', 'Bolt circle', roundedFraction(flange.bolt_circle), basis, {
      note: 'Through the hole centers',
    }),
    value('bolt_count', 'Bolt holes', count(flange.bolt_count), basis, {
      note: 'Straddling the centerlines',
    }),
    value('hole_dia', 'Hole diameter', roundedFraction(flange.hole_dia, 3), basis, {
      caption: `${flange.bolt_count} holes`,
    }),
  ];
}

/** How far the sealing face stands from the front of the flange. */
export function faceHeight(flange: SteelFlangeRow, facing: Facing) {
  if (facing !== 'RTJ')
    return term('raised face', { reading: roundedFraction(flange.rf_height), basis: flangeBasis(flange) });
  const ring = ringOf(flange);
  return term('ring-joint land', {
    reading: ifKnown(ring?.groove_depth, roundedFraction, 3),
    basis: flangeBasis(flange, ring),
  });
}

export const faceName = (facing: Facing) => (facing === 'RTJ' ? 'Top of land' : 'Gasket face');

export const weldNeckLength = (flange: SteelFlangeRow, facing: Facing) =>
  sum(
    'overall_length',
    'Overall length',
    [
      term('hub length', { reading: roundedFraction(flange.wn_length), basis: flangeBasis(flange) }),
      faceHeight(flange, facing),
    ],
    { caption: 'Overall', note: `${faceName(facing)} to weld end: take-off` },
  );

export const IRON_WARNING =
  "Gray iron flange, ASME B16.1. Steel ratings do not apply; its rating depends on size, iron grade and temperature, and is not in this app's data. Iron cracks if overtightened: use the maker's torque.";
const FLAT_FACE_WARNING =
  'Class 125 is flat-faced and needs a flat-faced mate: it can crack against a raised face.';
export const ironWarnings = (flange: IronFlangeRow) =>
  flange.class === '125' ? [IRON_WARNING, FLAT_FACE_WARNING] : [IRON_WARNING];
