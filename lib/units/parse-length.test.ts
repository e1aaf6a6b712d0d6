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
  ])('%s is 15.875 in', (typed) => expect(parseLength(typed, 'in').inches).toBeCloseTo(15.875, 9));

  test.each([
    ['', /above 0/],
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
    ['15 7', /^“15 7” is not a number/],
    ['1,250 m', /thousands or decimals/],
    ['15,875', /thousands or decimals/],
    ['9'.repeat(41), /Too long/],
  ])('%s names its fault', (typed, message) => expect(parseLength(typed, 'in').error).toMatch(message));

  test.each([
    ['1¹⁄₁₆"', 1.0625],
    ['1⅓ ft', 16],
    ['1,000,000', 1_000_000],
    ['1,016,000 mm', 40_000],
  ])('%s is %d in', (typed, inches) => expect(parseLength(typed, 'in').inches).toBeCloseTo(inches, 6));

  test('reads back whatever the app writes', () =>
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2_000_000 }), (sixteenths) => {
        expect(parseLength(feetInchesText(sixteenths), 'ft')).toEqual({ inches: sixteenths / 16 });
      }),
      { seed: 16 },
    ));
});
