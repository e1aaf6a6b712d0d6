import type { Status } from '@/lib/data/status';
import type { Length, Reading } from '@/lib/units/reading';
import type { Words } from '@/lib/units/words';

/** What a figure rests on. */
export type Basis = { cite: string; status: Status; sources: string; rule?: Words };

export type Figure = { reading: Reading; basis: Basis };

export type Term = Figure & { label: string; times: number };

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
  /** What the terms add up to, where the figure is the next stock length. */
  beforeRounding?: Length;
};
