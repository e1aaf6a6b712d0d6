import { numberValue } from '@/lib/units/typed-text';
import type { Marker } from './markers';
import { pipeSizes } from './tables';
import { beside, type Token } from './tokens';

/** A number that may be a size, with what the words round it said. */
export type Measure = {
  text: string;
  value: number;
  unit: 'inch' | 'dn' | 'mm' | 'feet' | undefined;
  isOd: boolean;
  /** Its first and last tokens. */
  from: number;
  to: number;
  cell: number;
  /** Nothing else is in its cell. */
  isAlone: boolean;
  /** An x ties it to the measure before. */
  isChained: boolean;
  /** It is the size only if the line has no other, as after "for", or before "long". */
  isDoubtful: boolean;
  /** Of "6 3/4", which may be two numbers. */
  halves: [whole: string, fraction: string] | undefined;
};

const UNITS: Partial<Record<Marker, Measure['unit']>> = { inch: 'inch', dn: 'dn', mm: 'mm', feet: 'feet' };
const PREFIX_UNITS: Partial<Record<Marker, Measure['unit']>> = { nps: 'inch', dn: 'dn' };
const STOCK_GROUP = /^0\d|^(?!\d\d00$)\d{4}/;
const FRACTION = /^\d\/\d+$/;
/** "1½" pasted as plain text. */
const FLATTENED = /^([1-3])(1\/[24])$/;

/** "1 1/2" is one number, but "2 1/16 thk" and "150 1/2" are two. */
function startsMixedNumber(tokens: Token[], index: number): boolean {
  const fraction = beside(tokens, index, 1);
  if (!fraction?.isNumber || !FRACTION.test(fraction.text) || !/^[1-9]\d?$/.test(tokens[index]?.text ?? ''))
    return false;
  const word = tokens[index + (tokens[index + 2]?.marker === 'inch' ? 3 : 2)];
  return !(word?.marker === 'thickness' && word.text.startsWith('th'));
}

/** The 50A of Japanese and Korean lists is DN 50. */
const isASize = (value: number, mark: Token | undefined) =>
  mark?.text === 'a' && mark.lead === '' && (pipeSizes().byDn.has(value) || (value > 10 && value % 5 === 0));

/** In a stock number such as 06-0011-0, one group is padded or too long for a size. */
function isInStockNumber(tokens: Token[], index: number): boolean {
  const isTied = (at: number) => tokens[at]?.lead === '-' && tokens[at].isNumber && tokens[at - 1]?.isNumber;
  let at = index;
  while (isTied(at)) at--;
  do if (STOCK_GROUP.test(tokens[at]?.text ?? '')) return true;
  while (isTied(++at));
  return false;
}

/** Reads the number at `index` with its marks: `80 mm NB`, `DN 50`, `Ø114.3`, `1 1/2"`. */
export function readMeasure(
  tokens: Token[],
  index: number,
  previous: Token | undefined,
  next: Token | undefined,
  last: Measure | undefined,
): Measure {
  const token = tokens[index] as Token;
  const halves: Measure['halves'] = startsMixedNumber(tokens, index)
    ? [token.text, next?.text ?? '']
    : undefined;
  const text = halves
    ? halves.join('-')
    : token.text.length === 4
      ? token.text.replace(FLATTENED, '$1-$2')
      : token.text;
  const value = numberValue(text);
  const prefix = previous?.marker && PREFIX_UNITS[previous.marker];
  // "Size" says which number, but not in what unit.
  let unit = previous?.text === 'size' && value > 48 ? 'dn' : prefix;
  let isOd = previous?.marker === 'od';
  const from = unit || isOd ? index - 1 : index;
  let to = halves ? index + 1 : index;

  for (let mark = halves ? beside(tokens, to, 1) : next; mark; mark = beside(tokens, to, 1)) {
    const following = beside(tokens, to + 1, 1);
    const isPrefixOfNext =
      following?.isNumber &&
      (mark.text === 'nb' ? following.lead === '' : mark.lead !== '' || prefix === 'dn');
    const suffix = isASize(value, mark) ? 'dn' : mark.marker && UNITS[mark.marker];
    if (mark.marker === 'od' && !(isPrefixOfNext && (mark.text !== 'od' || Number(following.text) > value)))
      isOd = true;
    else if (!suffix || (suffix === 'feet' && unit) || (mark.marker === 'dn' && isPrefixOfNext)) break;
    else if (
      suffix === 'inch' ||
      suffix === 'feet' ||
      !unit ||
      unit === 'mm' ||
      (previous?.text === 'size' && to === index)
    )
      unit = suffix;
    to++;
  }

  // The Japanese 2B is NPS 2, but 2B is also a finish, so it is no surer than a bare number.
  if (!unit && tokens[to + 1]?.text === 'b' && tokens[to + 1]?.lead === '') to++;

  const isAfterFeet =
    last?.unit === 'feet' && last.to === index - 1 && last.cell === token.cell && value < 12;
  return {
    text,
    value,
    // 12'-6" is one length. In 20' 4" the 4 may be the size.
    unit: isAfterFeet && token.lead !== ' ' ? 'feet' : unit,
    isOd,
    from,
    to,
    cell: token.cell,
    isAlone: !beside(tokens, from, -1) && !beside(tokens, to, 1),
    isChained: tokens[from - 1]?.marker === 'by' && last?.to === from - 2,
    isDoubtful:
      isAfterFeet ||
      (!unit && isInStockNumber(tokens, index)) ||
      beside(tokens, to, 1)?.marker === 'fixture' ||
      (beside(tokens, to, 1)?.text === 'long' && !beside(tokens, to, 2)?.meaning?.terms),
    halves,
  };
}
