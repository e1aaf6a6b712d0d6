import { memoize } from '@/lib/memoize';
import { HARMLESS, MARKERS, ORDINARY, PAGES, SCHEDULE_WORDS, type Marker, type Page } from './markers';
import { LACKING, NOTHING, RANK, TERMS, type Term } from './terms';

/** What a word or phrase means. With no field set, it is harmless. */
export type Meaning = {
  terms?: Term[];
  schedule?: string;
  marker?: Marker;
  page?: Page;
  isHalfTyped?: boolean;
  /** It means nothing here, but may be the name of something else: "flat bar". */
  isOrdinary?: boolean;
};

/** Short forms that material lists run together with a type: WNRF, RFSO, LRELL. */
const JOINERS = ['rf', 'rtj', 'rj', 'ff', 'bw', 'sw', 'lr', 'sr', 'flg'];

export type Lexicon = ReturnType<typeof createLexicon>;

export function createLexicon() {
  const meanings = new Map<string, Meaning>();
  /** The start of a word or phrase → the terms that it could become. */
  const stems = new Map<string, Term[]>();

  function add(word: string, meaning: Meaning, becomes?: Term) {
    meanings.set(word, meaning);
    for (let end = 1; end < word.length; end++) {
      const stem = word.slice(0, end);
      const terms = stems.get(stem);
      if (!terms) stems.set(stem, becomes ? [becomes] : []);
      else if (becomes && !terms.includes(becomes)) terms.push(becomes);
    }
  }

  function learn(term: Term, isOffered = true) {
    for (const word of term.spellings)
      add(word, { terms: [...(meanings.get(word)?.terms ?? []), term] }, isOffered ? term : undefined);
  }

  const addAll = (words: string, meaning: Meaning) => words.split(' ').forEach((word) => add(word, meaning));
  for (const word of HARMLESS) add(word, {});
  addAll(ORDINARY, { isOrdinary: true });
  for (const term of TERMS) learn(term, !LACKING.includes(term));
  for (const [schedule, words] of Object.entries(SCHEDULE_WORDS)) addAll(words, { schedule });
  for (const [marker, words] of Object.entries(MARKERS)) addAll(words, { marker: marker as Marker });
  for (const [page, words] of Object.entries(PAGES)) addAll(words, { page: page as Page });

  /** A word or its plural. */
  const meaningOf = (word: string) =>
    meanings.get(word) ??
    (word.length > 3 && word.endsWith('s') ? meanings.get(word.slice(0, -1)) : undefined);

  function splitRunTogether(word: string): string[] | undefined {
    for (const joiner of JOINERS) {
      const rest = word.startsWith(joiner)
        ? word.slice(joiner.length)
        : word.endsWith(joiner) && word.slice(0, -joiner.length);
      if (rest && rest.length > 1 && meanings.get(rest)?.terms) return [rest, joiner];
    }
  }

  /** One term that stands for every term that a stem could become. */
  const stemMeaning = memoize((stem: string): Meaning => {
    const terms = stems.get(stem) ?? [];
    if (terms.length === 0) return {};
    if (terms.length === 1 && stem.length > 2) return { terms, isHalfTyped: true };
    const kinds = new RegExp(terms.map((term) => term.kinds.source).join('|'));
    return {
      terms: [{ label: `${stem}…`, role: 'hint', rank: RANK.none, kinds, bears: NOTHING, spellings: [] }],
      isHalfTyped: true,
    };
  });

  return { meanings, stems, learn, meaningOf, splitRunTogether, stemMeaning };
}
