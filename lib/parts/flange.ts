import {
  B16_1,
  B16_47,
  B16_5,
  GROOVES,
  type IronFlangeRow,
  type LargeFlangeRow,
  type SmallFlangeRow,
} from '@/lib/data/flanges';
import type { Status } from '@/lib/data/status';
import type { Basis } from '@/lib/figures/types';
import { cited } from '@/lib/figures/value';
import { isIronClass } from './iron';
import type { PartParams } from './params';

export type SteelFlangeRow = SmallFlangeRow | LargeFlangeRow;
export type FlangeRow = SteelFlangeRow | IronFlangeRow;
export type FlangeType = FlangeRow['types'][number];
export type Facing = 'RF' | 'RTJ' | 'FF';
export type Flange = { row: FlangeRow; type: FlangeType; facing: Facing };

export const isIron = (flange: FlangeRow): flange is IronFlangeRow => 'bolts_up_to' in flange;
export const isLarge = (flange: FlangeRow): flange is LargeFlangeRow => 'series' in flange;
export const standardOf = (flange: FlangeRow) =>
  isIron(flange) ? 'B16.1' : isLarge(flange) ? 'B16.47' : 'B16.5';

/** Above NPS 24 a steel flange is Series A unless another is named. */
export function findFlange({
  nps,
  class: pressureClass,
  series = 'A',
}: {
  nps?: string;
  class?: string;
  series?: string;
}): FlangeRow | undefined {
  const size = { nps, class: pressureClass };
  return isIronClass(pressureClass)
    ? B16_1.find(size)
    : (B16_5.find(size) ?? B16_47.find({ ...size, series }));
}

export const seriesOf = (flange: FlangeRow) => (isLarge(flange) ? flange.series : undefined);

/** Series B's grooves are not in the data. */
export const ringOf = (flange: FlangeRow) =>
  seriesOf(flange) === 'B' ? undefined : GROOVES.find({ nps: flange.nps, class: flange.class });

export function facingsOf(row: FlangeRow, type: FlangeType): Facing[] {
  if (isIron(row)) return [row.rf_dia ? 'RF' : 'FF'];
  // A lap joint's facing is on its stub end.
  if (type === 'LJ') return ['RF'];
  const hasRingJoint = isLarge(row)
    ? Number(row.nps) <= 36 && Number(row.class) >= 300
    : row.stud_rtj !== undefined;
  const facings: Facing[] = hasRingJoint ? ['RF', 'RTJ'] : ['RF'];
  // A Class 150 flange is faced flat to meet iron.
  return row.class === '150' ? [...facings, 'FF'] : facings;
}

/** The flange that a full set of link parameters names. */
export function flangeFrom(params: PartParams): Flange | undefined {
  const row = findFlange(params);
  const type = row?.types.find((each) => each === params.type);
  const facing = row && type && facingsOf(row, type).find((each) => each === params.ends);
  return row && type && facing && { row, type, facing };
}

export const flangeParams = ({ row, type, facing }: Flange) => ({
  nps: row.nps,
  class: row.class,
  type,
  ...(isLarge(row) && { series: row.series }),
  ends: facing,
});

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
