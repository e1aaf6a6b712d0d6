import * as fc from 'fast-check';
import { feetInchesText } from './numbers';
import { parseLength } from './parse-length';

describe('a typed length', () => {
  test.each([
    '15 7/8',
    '15-7/8"',
    '15.875',
    '15⅞',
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
    ['157/8', /space after the whole number/],
    ['15 7', /not a number/],
    ['1,250 m', /thousands or decimals/],
    ['15,875', /thousands or decimals/],
    ['9'.repeat(41), /Too long/],
  ])('%s names its fault', (typed, message) => expect(parseLength(typed, 'in').error).toMatch(message));

  test('reads back whatever the app writes', () =>
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2_000_000 }), (sixteenths) => {
        expect(parseLength(feetInchesText(sixteenths), 'ft')).toEqual({ inches: sixteenths / 16 });
      }),
      { seed: 16 },
    ));
});
