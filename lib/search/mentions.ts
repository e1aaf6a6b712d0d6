import { MM_PER_INCH } from '@/lib/units/numbers';
import { numberValue } from '@/lib/units/typed-text';
import { inchSize, type SizeMention } from './sizes';
import { TWO_SIZE_TERMS, type Marker } from './terms';
import { markerOf, type Token } from './tokens';

/** A possible size, with the first and last tokens that it takes up. */
export type Mention = SizeMention & { from: number; to: number };

const LINE_PIPE_GRADES = new Set(['42', '46', '52', '56', '60', '65', '70', '80']);
export const LARGEST_NPS = 48;
const THICKEST = 1.5;
const PREFIX_UNITS: Partial<Record<Marker, SizeMention['unit']>> = { nps: 'inch', dn: 'dn' };
const SUFFIX_UNITS: Partial<Record<Marker, SizeMention['unit']>> = { inch: 'inch', dn: 'dn', mm: 'mm' };

/** "thk" always means a thickness; "wall" and "wt" also follow a size, as in "1 in wall". */
const isSureThickness = (word: Token | undefined) =>
  markerOf(word) === 'thickness' && word?.text.startsWith('th') === true;

/** "1 1/2" is one size. "2 1/16 thk" is not, and nor is "6 3/4 sockolet", as there is no NPS 6-3/4. */
function startsMixedNumber(tokens: Token[], index: number): boolean {
  const [whole, fraction, third, fourth] = tokens.slice(index, index + 4);
  if (
    !whole ||
    !fraction?.isNumber ||
    !/^\d\/\d+$/.test(fraction.text) ||
    !(Number(whole.text) <= LARGEST_NPS)
  )
    return false;
  if (isSureThickness(markerOf(third) === 'inch' ? fourth : third)) return false;
  const namesTwoSizes = tokens.some(({ meaning }) =>
    meaning?.terms?.some((term) => TWO_SIZE_TERMS.includes(term)),
  );
  return !namesTwoSizes || inchSize(`${whole.text}-${fraction.text}`).nps !== undefined;
}

/** Reads the size at a number, with its unit. Undefined for a line pipe grade such as X42. */
export function mentionAt(
  tokens: Token[],
  index: number,
  before: Marker | undefined,
  last?: Mention,
): Mention | undefined {
  const token = tokens[index] as Token;
  const end = startsMixedNumber(tokens, index) ? index + 1 : index;
  const text = end > index ? `${token.text}-${tokens[end]?.text}` : token.text;
  const next = tokens[end + 1];
  const after = markerOf(next);
  // In "150 DN 50" the marker belongs to the number after it.
  const pointsOn = next?.text === 'dn' && tokens[end + 2]?.isNumber && (before === 'dn' || !next.isJoined);
  const suffix = after && !pointsOn ? SUFFIX_UNITS[after] : undefined;
  const prefix = before && PREFIX_UNITS[before];
  const isGrade =
    before === 'by' && token.isJoined && !tokens[index - 1]?.isJoined && LINE_PIPE_GRADES.has(text);
  if (isGrade && !suffix) return undefined;
  const from = prefix ? index - 1 : index;
  return {
    text,
    unit: suffix === 'mm' && prefix === 'dn' ? prefix : (suffix ?? prefix),
    from,
    to: suffix ? end + 1 : end,
    isChained: markerOf(tokens[from - 1]) === 'by' && last?.to === from - 2,
  };
}

const inchesOf = ({ text, unit }: Mention) => numberValue(text) / (unit === 'mm' ? MM_PER_INCH : 1);

/** Drops the smaller number beside each thickness word. */
export function withoutThicknesses(mentions: Mention[], tokens: Token[]): Mention[] {
  return tokens.reduce((left, word, index) => {
    if (markerOf(word) !== 'thickness') return left;
    const [thinnest] = left
      .filter(({ from, to }) => to === index - 1 || from === index + 1)
      .sort((a, b) => inchesOf(a) - inchesOf(b));
    const isSure = left.length > 1 || isSureThickness(word) || thinnest?.text.includes('.');
    return thinnest && isSure && inchesOf(thinnest) <= THICKEST
      ? left.filter((each) => each !== thinnest)
      : left;
  }, mentions);
}
