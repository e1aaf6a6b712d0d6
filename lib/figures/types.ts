import type { Status } from '@/lib/data/schemas';
import type { Reading } from '@/lib/units/reading';
import type { Words } from '@/lib/units/words';

/** What a figure rests on. */
export type Basis = { cite: string; status: Status; sources: string; rule?: Words };

export type Term = { label: string; reading: Reading; times: number; basis: Basis };

export type Value = {
  id: string;
  label: string;
  /** A shorter label for the drawing. */
  caption?: string;
  /** What it is measured from, or what it leaves out. */
  note?: Words;
  reading: Reading;
  basis: Basis;
  terms?: Term[];
};
