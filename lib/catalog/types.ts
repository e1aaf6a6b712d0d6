import type { Drawing } from '@/lib/drawing/types';
import type { Value } from '@/lib/figures/types';
import type { Facing } from '@/lib/parts/flange';
import type { Words } from '@/lib/units/words';
import type { Link } from './routes';

/** Link parameter → value. It names one item. */
export type Choice = Readonly<Record<string, string>>;

export type Option = { id: string; label: string };

export type Axis = {
  /** The link parameter. */
  id: string;
  label: string;
  kind: 'size' | 'class' | 'schedule' | 'word';
  control: 'wheel' | 'segments';
  /** In display order. Sizes have none: they come from the items, smallest first. */
  options: Option[];
  /** Taken, in this order, when a link or a fallback leaves the axis open. */
  defaults: string[];
  /** The axes whose current values narrow this one's list. */
  within: string[];
  /** The axes, beyond those, at whose current values a row that has no figure is dimmed. */
  dimmedBy: string[];
  /** Left open, it takes its last value, as a reducer's small end starts one size down. */
  startsLast?: boolean;
  /** How far a substitute is from what was wanted. Without it, the default or the first is taken. */
  distance?(wanted: Choice, offered: Choice): number;
  /** Values that name one part under different ends, so that moving between them is no fallback. */
  synonyms?: string[][];
  /** A value's label as a sentence has it: "RTJ" is "RTJ ends". */
  phrase?(label: string): string;
  /** An axis whose every change resets this one without a toast, as a valve's type does its pattern. */
  ownedBy?: string;
  /** The least width of the wheel, in points. */
  width?: number;
};

/** Lengths that change a sum but not the item, such as gasket thickness, in inches. */
export type Assumptions = Readonly<Record<string, number>>;

export type Item = {
  choice: Choice;
  /** The standard lists it, but this app has no published figure for it. */
  isUnsourced?: boolean;
  detail(assumptions: Assumptions): Detail;
};

export type Catalog = {
  /** The path of its links. */
  id: string;
  title: string;
  standards: string;
  /** When a combination is not offered, earlier axes are kept and later ones give way. */
  axes: Axis[];
  /** Shown the first time the module opens. */
  start: Choice;
  /** The item whose drawing stands for the module. */
  picture: Choice;
  /** The part of a title after size and rating, such as "weld neck flange, RF". */
  name(choice: Choice): string;
  /** A particular reason why a link or a turn names no item, where there is one. It has no full stop. */
  whyAbsent?(asked: Choice): string | undefined;
  /** Every offered combination. Built on the first call. */
  items(): Item[];
};

export type LinkAction = { label: string; href: Link };
/** Opens another screen, or scrolls to a section by its title. */
export type Action = LinkAction | { label: string; section: string };

/** Where in a line a part goes, which decides what goes with it. */
export type Place = {
  kind: 'Flange' | 'Pipe' | 'Gasket' | 'Blank' | 'Valve' | 'Bolt-up' | 'Ratings';
  nps?: string;
  class?: string;
  series?: string;
  facing?: Facing | 'BW';
  boltUp?: Link;
};

/** Neighboring items side by side. A tap on a cell switches to its item. */
export type Grid = {
  corner: string;
  columns: string[];
  rows: { label: string; cells: ({ choice: Choice; value: Value; isCurrent: boolean } | undefined)[] }[];
};

export type Section = {
  title: string;
  values: Value[];
  notes?: Words[];
  drawing?: Drawing;
  grid?: Grid;
  /** The values are of one kind, with one small print, and stand in columns. */
  isCompact?: boolean;
  /** A thickness that the user picks, in inches. */
  assumption?: { id: string; label: string; options: number[]; value: number };
  actions?: LinkAction[];
};

export type Detail = {
  /** The figure that the item is looked up for. Its basis is the item's confidence line. */
  main: Value;
  /** One line on what the part is. */
  description?: string;
  /** Absent when there is nothing to draw. */
  drawing?: Drawing;
  notes: Words[];
  /** Its joint's bolting in one line, which opens its Bolt-up. */
  keyFigures?: Words;
  /** At most three, beside the main figure. Every item of a module has these or key figures, or none has. */
  actions: Action[];
  place?: Place;
  sections: Section[];
};
