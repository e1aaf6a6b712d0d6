import * as fc from 'fast-check';
import { feetInchesText } from './numbers';
import { parseLength } from './parse-length';

describe('a typed length', () => {
  test.each([
    '15 7/8',
    '15-7/8"',
    '15.875',
    '15⅞',
    '15⁷⁄₈',
    '15-¹⁴/₁₆"',
    '15 ⅞”',
    "15 7/8''",
    ' 15.7/8 IN ',
    `1' 3-7/8"`,
    '1′3 7/8″',
    `1'-3 7/8`,
    '1 ft 3 7/8 in',
    '403.225 mm',
    '40,3225cm',
    '0.403225 M',
    '403.225 millimeters',
    '40.3225 centimetres',
    '0.403225 meters',
    '15.875'.padEnd(40),
  ])('%s is 15.875 in', (typed) => expect(parseLength(typed, 'in').inches).toBeCloseTo(15.875, 9));

  test.each([
    ['', /^Enter a length above 0$/],
    ['0', /above 0/],
    ['-3', /above 0/],
    ['abc', /“abc” is not a number/],
    ['1/0', /0 below the line/],
    ['0/0 m', /0 below the line/],
    ['1/0 mm', /0 below the line/],
    [`1/2' 1/0"`, /0 below the line/],
    ['-½', /above 0/],
    ['10²', /not a number/],
    ['1,00,000', /not a number/],
    ['10-6', /^For feet and inches, add the marks: 10' 6"$/],
    ['157/8', /space after the whole number/],
    ['8/8', /not a tape fraction/],
    [' 15 7 ', /^“15 7” is not a number/],
    ['1,250 m', /thousands or decimals/],
    ['15,875', /thousands or decimals/],
    ['9'.repeat(41), /Too long/],
  ])('%s names its fault', (typed, message) => expect(parseLength(typed, 'in').error).toMatch(message));

  test.each([
    ['1¹⁄₁₆"', 1.0625],
    ['1⅓ ft', 16],
    ['1,000,000', 1_000_000],
    ['1,016,000 mm', 40_000],
    ['1,016 mm', 40],
    ['1,016mm', 40],
    [`1,000'`, 12_000],
    ['1,000.5', 1000.5],
    ['0,500', 0.5],
    ['1234,500', 1234.5],
    ['½', 0.5],
    [`1'½"`, 12.5],
    ['2.½', 2.5],
  ])('%s is %d in', (typed, inches) => expect(parseLength(typed, 'in').inches).toBeCloseTo(inches, 6));

  test('reads back whatever the app writes', () =>
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2_000_000 }), (sixteenths) => {
        expect(parseLength(feetInchesText(sixteenths), 'ft')).toEqual({ inches: sixteenths / 16 });
      }),
      { seed: 16 },
    ));
});
