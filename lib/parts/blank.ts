import { BLANKS, type BlankRow } from '@/lib/data/blanks';
import { cited } from '@/lib/figures/value';
import { roundedFraction } from '@/lib/units/reading';
import type { Insert } from './joint';
import type { PartParams } from './params';

export const BLANK_TYPES = ['spectacle', 'paddle', 'spacer'] as const;
export type BlankType = (typeof BLANK_TYPES)[number];
export const BLANK_NAMES: Record<BlankType, string> = {
  spectacle: 'spectacle blind',
  paddle: 'paddle blank',
  spacer: 'ring spacer',
};
export type Blank = { row: BlankRow; type: BlankType };

/** The line blank that a full set of link parameters names. */
export function blankFrom(params: PartParams): Blank | undefined {
  const row = BLANKS.find({ nps: params.nps, class: params.class });
  const type = BLANK_TYPES.find((each) => each === params.type);
  return row && type && { row, type };
}

export const blankInsert = ({ row, type }: Blank): Insert => ({
  name: BLANK_NAMES[type],
  thickness: { reading: roundedFraction(row.thickness), basis: cited('B16.48', row) },
});
