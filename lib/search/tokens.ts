import { plainText } from '@/lib/units/typed-text';
import { lexicon, stemMeaning, variantMeaning, type Meaning } from './lexicon';

export type Token = {
  text: string;
  isNumber: boolean;
  /** Nothing stands between it and the token before. */
  isJoined: boolean;
  /** Absent on a number, and on a word that is not known. */
  meaning: Meaning | undefined;
};

export const markerOf = (token: Token | undefined) => token?.meaning?.marker;

// A fraction, a decimal or a whole number; "in" or "nb" run into an x; a word; a mark.
const PIECE = /(?:\d\d?[-.])?\d+\/\d+|\d+\.\d+|\d+|(?<![a-z\d.])\.\d+|(?:in|nb|mm)(?=x\d)|[a-z]+|["#°']/g;
const INITIALS = /\b([a-z])[./]([a-z])\b(?:[./]([a-z])\b)?/g;
const THOUSANDS = /\b([1-9]),(000|500)\b/g;
const DECIMAL_COMMA = /\b([0-3]),(5|50|25|75)\b(?!\/)/g;
const NUMBER_WORDS = 'half one two three four five six seven eight nine ten eleven twelve'.split(' ');
const SPELLED_SIZE = new RegExp(`\\b(${NUMBER_WORDS.join('|')})(?=[ -]inch)`);
const LONGEST_PHRASE = 4;
const SHORTEST_ABBREVIATION = 3;

function cleaned(query: string): string {
  let text = plainText(query.replace('º', '°')).replace('*', 'x');
  if (text.includes('inch'))
    text = text.replace(SPELLED_SIZE, (word) => String(NUMBER_WORDS.indexOf(word) || '1/2'));
  if (text.includes(',')) text = text.replace(THOUSANDS, '$1$2').replace(DECIMAL_COMMA, '$1.$2');
  return text.includes('/') || text.includes('.') ? text.replace(INITIALS, '$1$2$3') : text;
}

function pieces(text: string): Token[] {
  const found: Token[] = [];
  let from = 0;
  for (const piece of text.match(PIECE) ?? []) {
    const at = text.indexOf(piece, from);
    const first = piece.charCodeAt(0);
    found.push({
      text: piece,
      isNumber: first >= 46 && first <= 57,
      isJoined: at === from && at > 0,
      meaning: undefined,
    });
    from = at + piece.length;
  }
  return found;
}

/** Splits a query into numbers and words. Each word takes the longest known phrase that it starts. */
export function tokenize(query: string): Token[] {
  const { meanings, stems } = lexicon();
  const all = pieces(cleaned(query));
  const tokens: Token[] = [];
  for (let index = 0; index < all.length; index++) {
    const token = all[index] as Token;
    tokens.push(token);
    const start = index;
    let phrase = token.text;
    if (!token.isNumber) token.meaning = meanings.get(phrase);
    for (let next = start + 1; next < start + LONGEST_PHRASE && stems.has(phrase); next++) {
      const piece = all[next];
      // "3D" is one word, but in "3 D…" and "4 5" the number stands alone.
      if (!piece || (token.isNumber && (!piece.isJoined || piece.isNumber))) break;
      phrase += piece.text;
      const isBeingTyped =
        next === all.length - 1 && !token.isNumber && !piece.isNumber && !meanings.get(piece.text)?.terms;
      const meaning =
        meanings.get(phrase) ?? (isBeingTyped && !token.meaning?.marker ? stemMeaning(phrase) : undefined);
      if (!meaning) continue;
      Object.assign(token, { text: phrase, isNumber: false, meaning });
      index = next;
    }
    if (token.isNumber || token.meaning) continue;
    const isInCode =
      (token.isJoined && token.text.length < SHORTEST_ABBREVIATION) ||
      (all[index + 1]?.isJoined && all[index + 1]?.isNumber);
    const mayBeCutShort =
      !isInCode && (index === all.length - 1 || token.text.length >= SHORTEST_ABBREVIATION);
    token.meaning = variantMeaning(token.text) ?? (mayBeCutShort ? stemMeaning(token.text) : undefined);
  }
  return tokens;
}
