import { plainText } from './typed-text';

/** Nothing is set for an empty field. `isUnfinished` marks an error that the next key may clear. */
export type Typed<Read> = { reading?: Read; error?: string; isUnfinished?: boolean };

const MAX_TEXT = 24;
const LARGEST = 1e7;
const NUMBER_THEN_UNIT = /^([-+]?)\s*([\d.,][\d.,\s]*)?(.*)$/s;
const THOUSANDS = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,500" and "1.500": a thousand and a half, or one and a half. */
const THREE_PLACES = /^[1-9]\d{0,2}([.,])\d{3}$/;

type Amount = { amount: number; word: string; separator?: string };

/** Splits "1,500 psi" into its number and its unit, which must be one of `words` or left out. */
export function readAmount(typed: string, words: string[], example: string): Typed<Amount> {
  if (typed.length > MAX_TEXT) return { error: `Too long: use up to ${MAX_TEXT} characters` };
  const text = plainText(typed.replace(/[º˚]/g, '°')).toLowerCase().trim();
  if (text === '') return {};
  const [, sign, spaced = '', rest = ''] = NUMBER_THEN_UNIT.exec(text) ?? [];
  const digits = spaced.trim();
  const word = rest.replace(/[\s°().·/-]/g, '');
  const notANumber = `Enter one number, such as ${example}`;
  if (!THOUSANDS.test(digits) && !DECIMAL.test(digits))
    return { error: notANumber, isUnfinished: rest === '' && /^(\d+( \d{1,2})|[.,]?)$/.test(digits) };
  if (/\d/.test(word) && !words.includes(word)) return { error: notANumber };
  if (word !== '' && !words.includes(word))
    return {
      error: `“${rest.trim()}” is not a unit here. Enter it as ${example}`,
      isUnfinished: words.some((known) => known.startsWith(word)),
    };
  const size = Number(THOUSANDS.test(digits) ? digits.replace(/[, ]/g, '') : digits.replace(',', '.'));
  if (size > LARGEST) return { error: 'That number is too large' };
  return {
    reading: { amount: sign === '-' ? 0 - size : size, word, separator: THREE_PLACES.exec(digits)?.[1] },
  };
}

/** A unit typed after the number may settle it. */
export const eitherWay = ({ separator, word }: Amount) => ({
  error: `That ${separator === ',' ? 'comma' : 'point'} could mean thousands or decimals. Drop it, or use fewer decimals`,
  isUnfinished: word === '',
});
