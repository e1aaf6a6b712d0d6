import { BOLTS } from '@/lib/data/bolts';
import torqueChecks from '@/test/fixtures/torque-checks.json';
import { jointFor } from './bolt-up';
import { tighteningSequence } from './sequence';
import { torque, torqueRows } from './torque';

const bolt = (diameter) => BOLTS.rows().find((row) => row.bolt_dia === diameter);

test('every bolt has the areas and wrench of its thread', () => {
  for (const row of BOLTS.rows()) {
    const area = (depth) => (Math.PI / 4) * (row.bolt_dia - depth / row.threads_per_in) ** 2;
    expect(Math.abs(row.root_area_in2 / area(1.3) - 1)).toBeLessThan(0.0006);
    expect(Math.abs(row.tensile_area_in2 / area(0.9743) - 1)).toBeLessThan(0.0006);
    const [denominator, numerator, whole = 0] = row.wrench_size.split(/\D/).map(Number).reverse();
    expect(numerator === undefined ? denominator : whole + numerator / denominator).toBe(
      1.5 * row.bolt_dia + 0.125,
    );
  }
});

test.each(torqueChecks.rows)('torque meets $sources for $bolt_dia in at $stress_ksi ksi', (check) => {
  const area = bolt(check.bolt_dia)[`${check.area}_area_in2`];
  const footPounds = torque(check.bolt_dia, area, check.stress_ksi, check.nut_factor);
  expect(Math.abs(footPounds / check.published_ft_lb - 1) * 100).toBeLessThan(check.tolerance_pct);
});

test('a 3/4 stud takes 189 ft-lb at 50 ksi and K 0.20; B7M withholds 60 ksi', () => {
  expect(Math.round(torqueRows(bolt(0.75), 'B7', 0.2)[3].footPounds)).toBe(189);
  expect(torqueRows(bolt(4), 'B7', 0.2).filter((row) => !row.footPounds)).toEqual([]);
  expect(torqueRows(bolt(0.75), 'B7M', 0.2).filter((row) => !row.footPounds)).toEqual([{ stressKsi: 60 }]);
});

test('every count from 4 to 68 is tightened in crosses, each bolt once', () => {
  for (let count = 4; count <= 68; count += 4) {
    const { order, name, basis } = tighteningSequence(count);
    expect([...order].sort((a, b) => a - b)).toEqual(Array.from({ length: count }, (_, index) => index + 1));
    for (let step = 0; step < count; step += 4)
      expect(order.slice(step, step + 4)).toEqual(
        [0, 2, 1, 3].map((turns) => order[step] + (turns * count) / 4),
      );
    expect([name, basis.cite.includes('PCC-1')]).toEqual(
      count < 28 ? ['Star pattern', true] : ['Cross pattern', false],
    );
  }
  expect(tighteningSequence(12).text).toBe('1-7-4-10, 2-8-5-11, 3-9-6-12');
});

test('iron gets its order and a warning, but no torque', () => {
  const joint = jointFor({ nps: '6', class: '250' });
  expect(joint.steelBolt).toBeUndefined();
  expect(joint.sequence.order).toHaveLength(12);
  expect(joint.notes[0]).toMatch('Iron cracks');
});
