import { feetInchesText, roundHalfAway } from './numbers';
import { exactInches, formatReading, formatUnrounded, quantity, roundedFraction } from './reading';
import { sizePhrase, sizeText } from './size';
import { readAmount } from './typed-amount';

test.each([
  [0.75, 2, 'mm', '19.1 mm'],
  [0.25, 2, 'mm', '6.4 mm'],
  [9.5, 2, 'decimal', '9.50 in'],
  [22.125, 2, 'decimal', '22.12 in'],
  [4.875, 2, 'decimal', '4.88 in'],
  [9.5, 2, 'fraction', '9-1/2 in'],
  [0.06, 2, 'fraction', '1/16 in'],
  [2.63, 2, 'fraction', '2-5/8 in'],
  [11.99, 2, 'fraction', '12 in'],
  [0.154, 3, 'fraction', '1/8 in (0.154)'],
  [0.028, 3, 'fraction', '0.028 in'],
  [0.22, 2, 'fraction', '1/4 in (7/32)'],
  [0.219, 3, 'fraction', '1/4 in (0.219)'],
  [0.245, 3, 'fraction', '1/4 in'],
  [0.065, 3, 'fraction', '1/16 in'],
  // The decimal follows once rounding moves a figure by more than 2%.
  [0.49, 3, 'fraction', '1/2 in (0.490)'],
  [0.491, 3, 'fraction', '1/2 in'],
  [2.26, 2, 'mm', '57.2 mm'],
  [3.82, 2, 'mm', '96.8 mm'],
  [3.82, 2, 'decimal', '3.82 in'],
  [1.61, 2, 'mm', '40.9 mm'],
])('%s in with %s places as %s is %s', (figure, decimals, notation, text) =>
  expect(formatReading((decimals === 3 ? exactInches : roundedFraction)(figure, decimals), notation)).toBe(
    text,
  ),
);

test('millimeters agree with integer arithmetic for every thousandth to 80 in', () => {
  const wrong = [];
  for (let mils = 1; mils <= 80_000; mils++) {
    const tenths = Math.floor((mils * 254 + 500) / 1000);
    if (formatReading(exactInches(mils / 1000, 3), 'mm') !== `${Math.floor(tenths / 10)}.${tenths % 10} mm`)
      wrong.push(mils);
  }
  expect(wrong).toEqual([]);
});

test.each([
  ['torque', 38566.7, 0, 'decimal', '38,567 ft-lb'],
  ['weight', 1234567, 0, 'decimal', '1,234,567 lb'],
  ['torque', 188.7, 0, 'mm', '256 N·m'],
  ['weightPerLength', 100, 2, 'mm', '148.82 kg/m'],
  // Only a true zero reads as zero.
  ['volume', 0.00042, 2, 'decimal', '0.00042 US gal'],
  ['volume', 0.01, 2, 'decimal', '0.01 US gal'],
  ['volume', 0, 2, 'decimal', '0.00 US gal'],
])('a %s of %d to %d places in %s is %s', (kind, amount, decimals, notation, text) =>
  expect(formatReading(quantity(kind, amount, decimals), notation)).toBe(text),
);

test('in a sum, a figure printed more than a rounding from its fraction shows the fraction’s value', () =>
  expect([4.32, 4.31].map((printed) => formatUnrounded(roundedFraction(printed), 'decimal'))).toEqual([
    '4.3125 in',
    '4.31 in',
  ]));

test('only a part of an inch after feet takes a leading zero', () =>
  expect([193, 207, 208].map(feetInchesText)).toEqual([`1' 0-1/16"`, `1' 0-15/16"`, `1' 1"`]));

test('a size is named by NPS or by DN', () =>
  expect(['NPS', 'DN'].flatMap((label) => [sizePhrase('6', label), sizeText(['8', '6'], label)])).toEqual([
    'NPS 6',
    '8" × 6"',
    'DN 150',
    'DN 200 × 150',
  ]));

describe('a typed amount', () => {
  const read = (typed) => readAmount(typed, ['psi'], '600');

  // The separator is reported only where it could mean thousands or decimals.
  test.each([
    ['1,000,000', 1_000_000, undefined],
    ['1,500.25', 1500.25, undefined],
    ['1,500.', 1500, undefined],
    ['1234,500', 1234.5, undefined],
    ['1,5005', 1.5005, undefined],
    ['.25', 0.25, undefined],
    ['12.500', 12.5, '.'],
    ['10000000', 10_000_000, undefined],
    [' 600 psi'.padEnd(24), 600, undefined],
  ])('“%s” is %d', (typed, amount, separator) =>
    expect(read(typed).reading).toMatchObject({ amount, separator }),
  );

  test.each([
    ['1.2.3', false],
    ['4 5 6', false],
    ['1 5000', false],
    ['12 5', true],
  ])('“%s” is no number; that more typing may mend it is %s', (typed, isUnfinished) =>
    expect(read(typed)).toEqual({ error: 'Enter one number, such as 600', isUnfinished }),
  );

  test('an empty field is no fault', () => expect([read(''), read('  ')]).toEqual([{}, {}]));
});

test('rounding carries, and there is no negative zero', () => {
  expect(feetInchesText(roundHalfAway(35.99 * 16))).toBe(`3' 0"`);
  expect(feetInchesText(roundHalfAway(-0.2))).toBe('0"');
  expect(formatReading(exactInches(-0.001), 'decimal')).toBe('0.00 in');
});
