import type { Catalog } from '@/lib/catalog/types';
import { memoize } from '@/lib/memoize';
import { listKinds, type Kind } from './kinds';
import { createLexicon } from './lexicon';
import { NOTHING, RANK, TERMS, termsOf, type Term } from './terms';
import { tokenize } from './tokens';

/** Some kinds, and what is left of them by each term. Each step is worked out once. */
export type Kinds = {
  list: Kind[];
  /** Undefined where the term fits none. */
  fitting(term: Term): Kinds | undefined;
  isChangedBy(term: Term): boolean;
  /** Those that have, or lack, a link parameter. Undefined where none does. */
  having(axisId: string): Kinds | undefined;
  lacking(axisId: string): Kinds | undefined;
};

export type Vocabulary = ReturnType<typeof createVocabulary>;

const NOUNS = TERMS.filter(({ role }) => role === 'noun');

/** The trade's words, and the catalogs' own words for whatever the trade's do not cover. */
export function createVocabulary(catalogs: Catalog[]) {
  const lexicon = createLexicon();
  const all = listKinds(catalogs);
  const isKnown = memoize((id: string) => NOUNS.some(({ kinds }) => kinds.test(id)));
  const wordsOf = memoize((name: string) =>
    tokenize(name, lexicon, { mayBeCutShort: false }).filter((token) => !token.isNumber),
  );

  const ownTerms = new Map<Kind, Set<Term>>();
  for (const kind of all) {
    const isNew = !isKnown(kind.catalog.id);
    const own = new Set<Term>();
    for (const { text, meaning } of [kind.catalog.title, ...kind.names].flatMap(wordsOf)) {
      const isHarmless = meaning && (meaning.isOrdinary ?? Object.keys(meaning).length === 0);
      if (!lexicon.meaningOf(text)?.terms && (!meaning || (isNew && isHarmless))) {
        const make = isHarmless ? termsOf('hint') : isNew ? termsOf('noun', RANK.part) : termsOf('style');
        lexicon.learn(make(text, NOTHING, text.replace(/(...[^s])s$/, '$1')));
      }
      for (const term of (lexicon.meaningOf(text) ?? meaning)?.terms ?? [])
        if (isNew || term.kinds === NOTHING) own.add(term);
    }
    ownTerms.set(kind, own);
  }

  function kindsFrom(list: Kind[]): Kinds {
    const where = (holds: (kind: Kind) => unknown) => {
      const left = list.filter(holds);
      return left.length === list.length ? kinds : left.length > 0 && kindsFrom(left);
    };
    const step = <Key>(holds: (kind: Kind, key: Key) => unknown) => {
      const left = memoize((key: Key) => where((kind) => holds(kind, key)));
      return (key: Key) => left(key) || undefined;
    };
    const kinds: Kinds = {
      list,
      fitting: step((kind, term: Term) => term.kinds.test(kind.signature) || ownTerms.get(kind)?.has(term)),
      isChangedBy: memoize((term: Term) => list.some(({ signature }) => term.bears.test(signature))),
      having: step(({ sample }, axisId: string) => sample[axisId]),
      lacking: step(({ sample }, axisId: string) => !sample[axisId]),
    };
    return kinds;
  }

  return { lexicon, everything: kindsFrom(all) };
}
