import { feetInchesText, roundHalfAway } from './numbers';
import { exactInches, formatReading, quantity, roundedFraction } from './reading';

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

test('quantities group thousands and never read as zero', () => {
  expect(formatReading(quantity('torque', 38566.7, 0), 'decimal')).toBe('38,567 ft-lb');
  expect(formatReading(quantity('torque', 188.7, 0), 'mm')).toBe('256 N·m');
  expect(formatReading(quantity('volume', 0.00042, 2), 'decimal')).toBe('0.00042 US gal');
});

test('rounding carries, and there is no negative zero', () => {
  expect(feetInchesText(roundHalfAway(35.99 * 16))).toBe(`3' 0"`);
  expect(feetInchesText(roundHalfAway(-0.2))).toBe('0"');
  expect(formatReading(exactInches(-0.001), 'decimal')).toBe('0.00 in');
});
