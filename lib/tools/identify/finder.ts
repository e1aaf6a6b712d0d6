import type { Link } from '@/lib/catalog/routes';
import type { Notation } from '@/lib/units/reading';
import type { SizeLabel } from '@/lib/units/size';
import type { Form } from './form';
import type { Candidate, Match } from './match';
import { MEASURES, type Clues, type Measure } from './measures';

export type Display = { notation: Notation; sizeLabel: SizeLabel };
export type Result = { title: string; figures: string; link: Link; isUnconfirmed: boolean };

/** A sentence, and the measures that it asks for. */
export type Advice = { text: string; asks: Measure[] };

/** What the one matcher needs to know of valves, of flanges or of pipe. */
export type Finder<Part extends Candidate> = {
  one: string;
  many: string;
  /** Without it there is no list. */
  needs?: Measure;
  prompt: { title: string; text: string };
  whenNone: string;
  /** What a tape could mistake for one of these. */
  caveat: string;
  candidates(form: Form): readonly Part[];
  result(part: Part, clues: Clues, display: Display): Result;
  /** For two matches or more. */
  advice(matches: [Match<Part>, ...Match<Part>[]], clues: Clues, display: Display): Advice;
  /** A line on the parts that could fit but lack the figure to say. */
  notRuledOut?(form: Form, clues: Clues): string | undefined;
};

/** "a, b and c". */
export const listed = (words: string[], last = 'and') =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} ${last} ${words.at(-1)}` : words.join('');

export const askFor = (measure: Measure): Advice => ({
  text: `The ${MEASURES[measure].noun} narrows it down.`,
  asks: [measure],
});
