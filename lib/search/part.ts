import type { Kinds } from './kinds';
import {
  BOLT_UP,
  FLAT_FACE,
  NOTHING,
  PIPE,
  RAISED_FACE,
  RANK,
  RING_JOINT,
  STUDS,
  VALVE,
  type Term,
} from './terms';
import { beside, isTag, type Token } from './tokens';

/** What a line's words say. Each of `others` is a word, as the terms that it may stand for. */
export type Words = {
  noun?: Term;
  nounAt: number;
  others: Term[][];
  unknown: string[];
  /** The noun with an unknown word that touches it: "pipe rack", "shaft coupling". */
  compound?: string;
  /** An unknown word comes before every known one, where a list puts the part's name. */
  leadsWithUnknown: boolean;
  /** The first token, where it is a term. */
  opening?: string;
  isHalfTyped: boolean;
};

const FACINGS = [RAISED_FACE, RING_JOINT, FLAT_FACE];
const LONGEST_ASIDE = 6;

const nounOf = (token: Token | undefined) => {
  const term = token?.meaning?.terms?.[0];
  return term?.role === 'noun' ? term : undefined;
};

/** Where the other part that "with" or "for" brings in is named, if it is. */
function asideEnd(tokens: Token[], index: number): number {
  for (let offset = 1; offset <= LONGEST_ASIDE; offset++)
    if (nounOf(beside(tokens, index, offset)) && !nounOf(beside(tokens, index, offset + 1)))
      return index + offset;
  return index;
}

/** The leading noun is the part, unless it only says what a later one is for: "pipe cap", "flange gasket". */
function takesOver(tokens: Token[], index: number, noun: Term, nounAt: number): boolean {
  const token = tokens[index] as Token;
  const later = nounOf(token) as Term;
  // After a number, a pipe's SWG is its wire gauge.
  if (later.rank <= noun.rank || (noun === PIPE && token.text === 'swg' && tokens[index - 1]?.isNumber))
    return false;
  const isCompound = token.cell === tokens[nounAt]?.cell && tokens.slice(nounAt, index).every(nounOf);
  if (noun.rank >= RANK.part) return isCompound && later !== STUDS && later !== BOLT_UP;
  if (token.text.length <= 2 || token.meaning?.isHalfTyped) return isCompound;
  // A noun with a cell to itself may be only the row's category.
  const isCategory = later.rank < RANK.accessory && !beside(tokens, nounAt, -1) && !beside(tokens, nounAt, 1);
  return (
    isCategory ||
    token.cell === tokens[nounAt]?.cell ||
    !tokens.slice(nounAt, index).some(({ isNumber }) => isNumber)
  );
}

export function readWords(tokens: Token[]): Words {
  const words: Words = {
    noun: undefined,
    nounAt: 0,
    others: [],
    unknown: [],
    leadsWithUnknown: false,
    isHalfTyped: false,
  };
  let nounTerms: Term[] | undefined;
  let asideUntil = -1;
  for (let index = 0; index < tokens.length; index++) {
    const { text, isNumber, meaning, marker, lead } = tokens[index] as Token;
    if (isNumber) continue;
    const terms = meaning?.terms;
    if (!terms) {
      if (marker === 'aside' && (words.noun || words.unknown.length + words.others.length > 0))
        asideUntil = asideEnd(tokens, index);
      const isCode = lead === '' || tokens[index + 1]?.lead === '';
      const isLast = index === tokens.length - 1;
      const [before, after] = [beside(tokens, index, -1), beside(tokens, index, 1)];
      // Stock systems give a valve's type in two letters: "VLV PL".
      const shortest = nounOf(before) === VALVE ? 2 : 3;
      const mayBeName = text > '~' || (text.length >= shortest && !isCode);
      if (!mayBeName || (meaning && (!meaning.isOrdinary || isLast))) continue;
      words.unknown.push(text);
      if (!words.noun && words.others.length === 0) words.leadsWithUnknown = true;
      // A typed query often ends with the figure that is wanted: "6 elbow takeout".
      if (nounOf(after)) words.compound ??= `${text} ${after?.text}`;
      else if (nounOf(before) && !isLast) words.compound ??= `${before?.text} ${text}`;
      continue;
    }
    const term = terms[0] as Term;
    if ((index <= asideUntil && !FACINGS.includes(term)) || isTag(tokens, index)) continue;
    if (meaning.isHalfTyped) words.isHalfTyped = true;
    else if (index === 0) words.opening = text;
    const mayLead = term.role === 'noun' && asideUntil < 0;
    if (mayLead && (!words.noun || takesOver(tokens, index, words.noun, words.nounAt))) {
      if (nounTerms) words.others.push(nounTerms);
      nounTerms = terms;
      words.noun = term;
      words.nounAt = index;
    } else if (term !== STUDS && term !== BOLT_UP) words.others.push(terms);
  }
  return words;
}

export type Part = {
  kinds: Kinds;
  /** Before any hint. */
  unhinted: Kinds;
  used: Term[];
  setAside: Term[];
  /** Words that change the part into one that no catalog has. */
  lacking: Term[];
};

const NAMED_ORDER = ['noun', 'ends', 'style', 'hint'];
/** With no noun, a style has to name the part. */
const UNNAMED_ORDER = ['noun', 'style', 'ends', 'hint'];

/** Narrows `kinds` by each word, the weightiest first. Every word ends up used, set aside or lacking. */
export function narrow(kinds: Kinds, { noun, others }: Pick<Words, 'noun' | 'others'>): Part {
  const named = noun && kinds.fitting(noun);
  const start = named ?? kinds;
  const part: Part = {
    kinds: start,
    unhinted: start,
    used: noun && named ? [noun] : [],
    setAside: [],
    lacking: [],
  };
  if (noun && !named) return { ...part, lacking: [noun] };
  if (others.length === 0) return part;

  const meant = others.map((terms) =>
    terms.length === 1
      ? terms[0]
      : (terms.find((term) => start.fitting(term) ?? start.isChangedBy(term)) ?? terms[0]),
  ) as Term[];
  // A ring joint is cut in a raised face, and lists often give both.
  const overruled = meant.includes(RING_JOINT) ? RAISED_FACE : undefined;
  for (const role of noun ? NAMED_ORDER : UNNAMED_ORDER)
    for (const term of meant) {
      if (term.role !== role || term === overruled || part.used.includes(term)) continue;
      const left = part.kinds.fitting(term);
      if (left) {
        part.kinds = left;
        if (role !== 'hint') part.unhinted = left;
        part.used.push(term);
      } else if (part.kinds.isChangedBy(term)) part.lacking.push(term);
      else if (
        role !== 'hint' &&
        term.rank === RANK.none &&
        term.kinds !== NOTHING &&
        !part.setAside.includes(term)
      )
        part.setAside.push(term);
    }
  return part;
}
