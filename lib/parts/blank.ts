import { BLANKS, type BlankRow } from '@/lib/data/blanks';
import type { PartParams } from './params';

export const BLANK_TYPES = ['spectacle', 'paddle', 'spacer'] as const;
export type BlankType = (typeof BLANK_TYPES)[number];
export type Blank = { row: BlankRow; type: BlankType };

/** The line blank that a full set of link parameters names. */
export function blankFrom(params: PartParams): Blank | undefined {
  const row = BLANKS.find({ nps: params.nps, class: params.class });
  const type = BLANK_TYPES.find((each) => each === params.type);
  return row && type && { row, type };
}
