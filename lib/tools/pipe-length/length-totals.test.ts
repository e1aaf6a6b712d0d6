import { smallPrint } from '@/lib/figures/wording';
import { pipeFrom } from '@/lib/parts/pipe';
import { formatReading } from '@/lib/units/reading';
import { lengthTotals } from './length-totals';

describe('the length calculator', () => {
  const totals = (typed, unit = 'ft') => lengthTotals(pipeFrom({ nps: '2', schedule: 'STD' }), typed, unit);
  const shown = (typed, unit, notation) =>
    totals(typed, unit).values.map(({ reading }) => formatReading(reading, notation));

  test('totals 10 ft of NPS 2 STD', () => {
    expect(shown('10', 'ft', 'decimal')).toEqual(['51.1 lb', '36.6 lb', '6.22 ft²', '1.74 US gal']);
    expect(shown('3.048', 'm', 'mm')).toEqual(['23.2 kg', '16.6 kg', '0.58 m²', '6.60 L']);
  });

  test('says how it read the length, and that the weight is calculated for carbon steel', () => {
    const { readAs, values } = totals('10.5');
    expect([readAs, smallPrint(values[1], 'decimal')]).toEqual([
      `10' 6" (3.200 m)`,
      'Carbon steel, plain ends · Calculated',
    ]);
  });

  test.each(['0', '-3', '−3', 'abc'])('refuses %s', (typed) =>
    expect(totals(typed).error).toMatch(/^Enter a length above 0/),
  );

  test('stops at 10,000 ft', () => {
    for (const typed of ['10,001 ft', '10001', '1,000,000', '3049 m'])
      expect(totals(typed).error).toMatch('above 0 and up to 10,000 ft');
    for (const typed of ['10,000', '3048 m']) expect(totals(typed).values).toHaveLength(4);
  });
});
