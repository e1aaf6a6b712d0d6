import { groupBy } from '@/lib/group-by';
import { once } from '@/lib/memoize';
import { FILLER, MARKERS, NOT_SHIPPED, SCHEDULE_WORDS, TERMS, type Marker, type Term } from './terms';

/** What a word or phrase means. With no field set, it is filler. */
export type Meaning = { terms?: Term[]; schedule?: string; marker?: Marker };

/** Short forms that material lists run together with a type: WNRF, RFSO, LRELL. */
const JOINERS = ['rf', 'rtj', 'rj', 'ff', 'bw', 'sw', 'lr', 'sr'];

/** Outweighs a schedule's pull toward pipe, but not a part named in full. */
const HALF_TYPED_WEIGHT = 7.8;

export const lexicon = once(() => {
  const meanings = new Map<string, Meaning>();
  const add = (spellings: string[], meaning: Meaning) =>
    spellings.forEach((word) => meanings.set(word, meaning));
  add(FILLER.split(' '), {});
  for (const each of [...TERMS, ...NOT_SHIPPED]) add(each.spellings, { terms: [each] });
  for (const [schedule, words] of Object.entries(SCHEDULE_WORDS)) add(words.split(' '), { schedule });
  for (const [marker, words] of Object.entries(MARKERS)) add(words.split(' '), { marker: marker as Marker });

  const stems = new Set<string>();
  for (const word of meanings.keys())
    for (let end = 1; end < word.length; end++) stems.add(word.slice(0, end));
  const spelled = TERMS.flatMap((each) => each.spellings.map((word) => ({ word, term: each })));
  return { meanings, stems, byInitial: groupBy(spelled, ({ word }) => word[0]) };
});

/** A plural, or two short forms run together. */
export function variantMeaning(word: string): Meaning | undefined {
  const termsOf = (text: string) => lexicon().meanings.get(text)?.terms;
  const singular = word.length > 3 && word.endsWith('s') ? termsOf(word.slice(0, -1)) : undefined;
  if (singular) return { terms: singular };
  if (word.length < 4 || word.length > 8) return undefined;
  for (const joiner of JOINERS) {
    const rest = word.startsWith(joiner)
      ? word.slice(joiner.length)
      : word.endsWith(joiner) && word.slice(0, -joiner.length);
    const terms = rest ? termsOf(rest) : undefined;
    if (terms) return { terms: [...terms, ...(termsOf(joiner) ?? [])] };
  }
}

const halfTyped = new Map<string, Meaning | undefined>();

/** One term that stands for every term that a stem could become. */
export function stemMeaning(stem: string): Meaning | undefined {
  const { stems, byInitial } = lexicon();
  if (!stems.has(stem)) return undefined;
  if (!halfTyped.has(stem)) {
    const starting = (byInitial.get(stem[0]) ?? []).filter(({ word }) => word.startsWith(stem));
    const terms = [...new Set(starting.map(({ term }) => term))];
    const union: Term = {
      label: `${stem}…`,
      weight:
        stem.length === 1 ? 1 : Math.max(HALF_TYPED_WEIGHT, Math.min(...terms.map(({ weight }) => weight))),
      kinds: new RegExp(terms.map(({ kinds }) => kinds.source).join('|')),
      spellings: [],
    };
    halfTyped.set(
      stem,
      terms.length === 0 ? undefined : { terms: terms.length === 1 && stem.length > 2 ? terms : [union] },
    );
  }
  return halfTyped.get(stem);
}
