import { CLASSES } from '@/lib/catalog/axes';
import { plainText } from '@/lib/units/typed-text';
import type { Lexicon, Marker, Meaning } from './lexicon';

export type Token = {
  text: string;
  isNumber: boolean;
  /** What stands between it and the token before, which is nothing in "DN50". */
  lead: string;
  /** Tabs, commas, semicolons and brackets divide a row into cells. */
  cell: number;
  /** Absent on a number, and on a word that is not known. */
  meaning: Meaning | undefined;
  marker: Marker | undefined;
};

const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const NUMBER_WORDS = new Map([
  ...UNITS.split(' ').map((word, value) => [word, value] as const),
  ['twenty', 20],
  ['thirty', 30],
  ['forty', 40],
]);
const WORD = `(?:${[...NUMBER_WORDS.keys()].join('|')})`;
const SPELLED_WHOLE = new RegExp(`\\b${WORD}(?:[ -]${WORD})?(?=(?: \\d/\\d)?[ -]inch)`, 'g');
const SPELLED_FRACTION = /\b(?:and )?(?:(?:a|one)[ -])?(half|quarter|three[ -]quarter)s?(?=[ -]inch)/g;
const FRACTIONS: Record<string, string> = { half: '1/2', quarter: '1/4' };

const THOUSANDS = /\b([1-9]),(000|500)\b|\b([1-9])\.(000|500)(?= ?(?:#|lb))/g;
const COMMA_BETWEEN_CELLS = /[a-z"#],\S|\d,[a-z]/;
const DECIMAL_COMMA = /\b([0-3]),(5|50|25|75)\b(?!\/)|(\d),(\d\d?)(?![\d/"#]| ?in)/g;
const SPACED_FRACTION = /\b([1357]) ?\/ ?([248]|16)\b/g;
const QUOTED_LETTER = /["']([a-c])["']/g;
const FRACTION_AFTER_MARK = /\b([1-3])"-?(1\/[24])"?/g;

/** Japanese and Korean lists give a thickness in mm as "4.5t" or "t4.5". */
const THICKNESS_T = /(?<![\d./]|[a-wyz])([\d.]+)t\b|(?<![a-wyz/]|\d(?=t))t=?(\d\d?\.\d+)(?:mm)?/g;
/** They give the style as a letter: "90E(S)", "REDUCER(E)", "T(R)". */
const LETTERED = /(elbow|\d[e°]|90|reducer|tee|\b[rt]) ?\(([lsrce])\)/g;
const LETTERS: Record<string, string> = { l: 'lr', s: 'sr', r: 'reducing', c: 'conc', e: 'ecc' };
const lettered = (_: string, part: string, letter: string) =>
  part.startsWith('t') ? `tee ${letter === 'r' ? LETTERS.r : ''} ` : `${part} ${LETTERS[letter]} `;

const spelledWhole = (words: string) =>
  String(words.split(/[ -]/).reduce((sum, word) => sum + (NUMBER_WORDS.get(word) ?? 0), 0));

/** Lowercases a query, and gives each way of writing a number one spelling. */
function respelled(query: string): string {
  let text = plainText(query.replace(/[º˚]/g, '°').replace(/[∅⌀]/g, 'ø').replace(/\*/g, 'x'));
  if (text.includes('inch'))
    text = text
      .replace(SPELLED_FRACTION, (_, name: string) => FRACTIONS[name] ?? '3/4')
      .replace(SPELLED_WHOLE, spelledWhole);
  text = text.replace(QUOTED_LETTER, ' $1 ');
  if (text.includes('(')) text = text.replace(LETTERED, lettered);
  if (/\dt|t=?\d/.test(text)) text = text.replace(THICKNESS_T, '$1$2mm thk');
  if (text.includes('xd')) text = text.replace(/(\d) ?xd\b/, '$1d');
  if (text.includes('00')) text = text.replace(THOUSANDS, '$1$2$3$4');
  if (text.includes(',') && !COMMA_BETWEEN_CELLS.test(text)) text = text.replace(DECIMAL_COMMA, '$1$3.$2$4');
  if (text.includes('/'))
    text = text.replace(SPACED_FRACTION, '$1/$2').replace(FRACTION_AFTER_MARK, '$1-$2"');
  return text;
}

// A fraction; a decimal or whole number; a unit run into an x; a word; a mark; a word in another script.
const PIECE =
  /(?:\d\d?[-.])?\d\d?\/(?:16|32|\d)(?![\d.]\d|\d)|\d+(?:\.\d+)?|(?<![a-wyz\d.]|[a-z]x)\.\d+|(?:in|nb|mm|a|s|(?<=\d)[bk])(?=x ?\d|xdn|xs\W?\d|xsch)|x(?=dn|sch)|(?<=\ds?)x(?=s\W?\d)|[a-zß-öù-ž]+|["#°'%+øφ]|[\u0400-\u1fff\u3040-\ud7ff]+/g;
const CELL_BREAK = /[\t\n,;()[\]|]| {3}/;
const SIZE_MARKS = new Set<Marker | undefined>(['inch', 'dn', 'mm']);
const LONGEST_PHRASE = 5;
const SHORTEST_CUT = 5;

function pieces(text: string): Token[] {
  const found: Token[] = [];
  let from = 0;
  let cell = 0;
  for (const piece of text.match(PIECE) ?? []) {
    const at = text.indexOf(piece, from);
    const lead = from === 0 ? ' ' : text.slice(from, at);
    if (lead !== ' ' && lead !== '' && CELL_BREAK.test(lead)) cell++;
    const first = piece.charCodeAt(0);
    found.push({
      text: piece,
      isNumber: first >= 46 && first <= 57,
      lead,
      cell,
      meaning: undefined,
      marker: undefined,
    });
    from = at + piece.length;
  }
  return found;
}

/** Whether the piece at `at` cannot continue the phrase that begins at `start`, even if it would spell one. */
function standsApart(all: Token[], start: number, at: number, { meanings }: Lexicon): boolean {
  const [first, piece, after] = [all[start] as Token, all[at] as Token, all[at + 1]];
  const marker = first.meaning?.marker;
  const isLetter = piece.text.length === 1 && !piece.isNumber;
  // "3D" and "3 way" are words, but in "3 D…" and "4 5" the number stands alone.
  if (first.isNumber) return piece.isNumber || (isLetter && piece.lead !== '');
  // "PE 100 NB" has a size.
  if (piece.isNumber) return SIZE_MARKS.has(after && meanings.get(after.text)?.marker);
  // "B16.47 A105", "Gr P 11", "A53-B S/40".
  if (isLetter && ((after?.lead === '' && after.isNumber) || marker === 'before')) return true;
  if (first.text.length === 1 && piece.lead === ' ' && (isLetter || first.lead === '')) return true;
  // "8 in CL300", "STD x XS".
  return marker === 'inch'
    ? all[start - 1]?.isNumber === true
    : marker === 'by' && piece.text.startsWith('x');
}

/** Lengthens the token at `start` to the longest known phrase, and returns the last piece that it used. */
function takePhrase(all: Token[], start: number, lexicon: Lexicon, typedAt: number): number {
  const token = all[start] as Token;
  let phrase = token.text;
  let end = start;
  for (let at = start + 1; at < start + LONGEST_PHRASE && lexicon.stems.has(phrase); at++) {
    const piece = all[at];
    if (piece?.cell !== token.cell || standsApart(all, start, at, lexicon)) break;
    phrase += piece.text;
    const isBeingTyped =
      at === typedAt &&
      !token.isNumber &&
      !piece.isNumber &&
      !token.meaning?.marker &&
      !lexicon.meanings.get(piece.text)?.terms;
    const guess = isBeingTyped && lexicon.stems.get(phrase)?.length ? lexicon.stemMeaning(phrase) : undefined;
    const meaning = (piece.text === 's' ? lexicon.meanings.get(phrase) : lexicon.meaningOf(phrase)) ?? guess;
    if (!meaning) continue;
    Object.assign(token, { text: phrase, isNumber: false, meaning });
    end = at;
  }
  return end;
}

/** Splits a query into numbers and words. The last word of a query with no cells may be half typed. */
export function tokenize(
  query: string,
  lexicon: Lexicon,
  { mayBeCutShort } = { mayBeCutShort: true },
): Token[] {
  const all = pieces(respelled(query));
  const typedAt = mayBeCutShort && all.at(-1)?.cell === 0 ? all.length - 1 : -1;
  const tokens: Token[] = [];
  for (let index = 0; index < all.length; index++) {
    const token = all[index] as Token;
    tokens.push(token);
    if (!token.isNumber) token.meaning = lexicon.meaningOf(token.text);
    if (lexicon.stems.has(token.text)) index = takePhrase(all, index, lexicon, typedAt);
    token.marker = token.meaning?.marker;
    if (token.isNumber || token.meaning) continue;

    const [first, second] = lexicon.splitRunTogether(token.text) ?? [];
    if (first && second) {
      token.meaning = lexicon.meaningOf(first);
      tokens.push({ ...token, lead: ' ', meaning: lexicon.meaningOf(second) });
    } else if (mayBeCutShort && lexicon.stems.has(token.text)) {
      const isInCode = (token.lead === '' && token.text.length < 3) || all[index + 1]?.lead === '';
      const guess = isInCode ? undefined : lexicon.stemMeaning(token.text);
      // Stock systems cut long nouns short: "CONCENTR", "SPECTAC".
      const isCutShort = token.text.length >= SHORTEST_CUT && guess?.terms?.[0]?.role === 'noun';
      if (index === typedAt || isCutShort) token.meaning = guess;
    } else token.meaning = lexicon.misspelled(token.text);
  }
  return tokens;
}

/** The token `offset` places from `index`, if it is in the same cell. */
export function beside(tokens: Token[], index: number, offset: number): Token | undefined {
  const token = tokens[index + offset];
  return token?.cell === tokens[index]?.cell ? token : undefined;
}

/** "GV-101", "BL15150RF" and a first cell of "GV1" are tags, but "WN150", "ELL90" and "TEE-100NB" are not. */
export function isTag(tokens: Token[], index: number): boolean {
  const [word, number] = [tokens[index] as Token, tokens[index + 1]];
  if (!number?.isNumber || (number.lead !== '' && number.lead !== '-')) return false;
  if (word.marker || word.text.length > 3 || CLASSES.includes(number.text)) return false;
  const isFirstCell = index === 0 && word.text.length < 3 && (tokens[2]?.cell ?? 0) > number.cell;
  const isSerial = /^(0\d|\d{3})/.test(number.text) && !/[05]$/.test(number.text);
  return isFirstCell || isSerial || number.text.length > 4;
}
