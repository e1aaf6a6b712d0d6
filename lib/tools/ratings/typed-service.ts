import { roundHalfAway } from '@/lib/units/numbers';
import { temperature, type Pressure, type Temperature, type Unit } from '@/lib/units/reading';
import { plainText } from '@/lib/units/typed-text';
import { pressureAtLeast, PSI_PER_BAR, SCALES, toCelsius, toFahrenheit } from './scales';

/** Nothing is set for an empty field. `isUnfinished` marks an error that the next key may clear. */
export type Typed<Read> = { reading?: Read; error?: string; isUnfinished?: boolean };

const MAX_TEXT = 24;
const LARGEST = 1e7;
const NUMBER_THEN_UNIT = /^([-+]?)\s*([\d.,][\d.,\s]*)?(.*)$/s;
const THOUSANDS = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,500" and "1.500": a thousand and a half, or one and a half. */
const THREE_PLACES = /^[1-9]\d{0,2}([.,])\d{3}$/;

type Parts = { amount: number; word: string; separator?: string };

/** Splits "1,500 psi" into its number and its unit, which must be one of `words` or left out. */
function split(typed: string, words: string[], example: string): Typed<Parts> {
  if (typed.length > MAX_TEXT) return { error: `Too long: use up to ${MAX_TEXT} characters` };
  const text = plainText(typed.replace(/[º˚]/g, '°')).toLowerCase().trim();
  if (text === '') return {};
  const [, sign, spaced = '', rest = ''] = NUMBER_THEN_UNIT.exec(text) ?? [];
  const digits = spaced.trim();
  const word = rest.replace(/[\s°().]/g, '');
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
const eitherWay = ({ separator, word }: Parts) => ({
  error: `That ${separator === ',' ? 'comma' : 'point'} could mean thousands or decimals. Drop it, or use fewer decimals`,
  isUnfinished: word === '',
});

const spellings = (...names: string[]) =>
  ['', 'deg', 'degree', 'degrees'].flatMap((degrees) => names.map((name) => degrees + name));
const FAHRENHEIT = spellings('f', 'fahrenheit');
const CELSIUS = spellings('c', 'celsius', 'centigrade');
const DEGREE_WORDS = [...FAHRENHEIT, ...CELSIUS, ...spellings('')];

/** A number with no unit is in `bareUnit`. One that is converted to `unit` is read to a tenth of a degree. */
export function parseTemperature(typed: string, unit: Unit, bareUnit = unit): Typed<Temperature> {
  const { reading: parts, ...fault } = split(typed, DEGREE_WORDS, '400, 400 F or 200 C');
  if (!parts) return fault;
  const { amount, word, separator } = parts;
  if (separator === '.') return eitherWay(parts);
  const typedUnit = FAHRENHEIT.includes(word) ? 'in' : CELSIUS.includes(word) ? 'mm' : bareUnit;
  const convert = unit === 'in' ? toFahrenheit : toCelsius;
  const degrees = typedUnit === unit ? amount : roundHalfAway(convert(amount) * 10) / 10;
  return { reading: temperature(degrees, SCALES[unit].degrees) };
}

/** Bar in each unit, and the separator that a figure in it could carry either way. */
const GAUGE_UNITS = [
  { words: ['psi', 'psig'], bar: 1 / PSI_PER_BAR, unclear: '.' },
  { words: ['bar', 'barg', 'bars'], bar: 1, unclear: ',' },
  { words: ['kpa', 'kpag'], bar: 0.01, unclear: '.' },
  { words: ['mpa', 'mpag'], bar: 10, unclear: ',' },
];
const ABSOLUTE = ['psia', 'bara', 'kpaa', 'mpaa'];
const PRESSURE_WORDS = [...GAUGE_UNITS.flatMap(({ words }) => words), ...ABSOLUTE];

/** A number with no unit is in `bareUnit`. It is rounded up to the step that ratings are given in. */
export function parsePressure(typed: string, unit: Unit, bareUnit = unit): Typed<Pressure> {
  const { reading: parts, ...fault } = split(typed, PRESSURE_WORDS, '600, 600 psi or 40 bar');
  if (!parts) return fault;
  const { amount, word, separator } = parts;
  const typedUnit = GAUGE_UNITS.find(({ words }) => words.includes(word || SCALES[bareUnit].gauge));
  if (!typedUnit) return { error: 'That is an absolute pressure. Enter what a gauge reads' };
  if (separator === typedUnit.unclear) return eitherWay(parts);
  if (amount < 0) return { error: 'Enter 0 or more. These ratings do not cover vacuum' };
  return { reading: pressureAtLeast(amount * typedUnit.bar * (unit === 'in' ? PSI_PER_BAR : 1), unit) };
}
