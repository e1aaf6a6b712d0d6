import { formatReading } from '@/lib/units/reading';
import { answerWarning, lowestClassAnswer, ratingAnswer } from './answers';
import { chartOf } from './chart';
import { formFromLink } from './form';
import { layOutPlot } from './plot';
import { ratedClasses } from './rating';
import { serviceOf } from './service';

const opened = (query) => serviceOf(formFromLink(Object.fromEntries(new URLSearchParams(query)), 'in'));
const said = ({ figure, text }) => `${figure ? formatReading(figure.reading, 'decimal') : '—'} ${text}`;

test.each([
  ['class=300&temp=525', '596 psig In A105 at 525 °F.'],
  ['class=300&temp=200 C', '636 psig In A105 at 392 °F.'],
  ['class=300', '— Type a temperature.'],
  [
    'temp=-21',
    '— No rating at −21 °F: the table starts at −20 °F. Colder service may need impact-tested steel.',
  ],
  ['material=F304L&unit=mm&temp=450', '— No rating at 450 °C: A182 F304L stops at 425 °C.'],
  ['material=F316&temp=1100', "— No rating at 1100 °F: this app's table for A182 F316 ends at 1000 °F."],
  ['material=F316&class=400&temp=901', "— Its rating at 901 °F is not in this app's data."],
])('the rating for %s', (query, words) => expect(said(ratingAnswer(opened(query).service))).toBe(words));

test.each([
  ['temp=525&pressure=450', 'Class 300 For 450 psig at 525 °F. It is rated 596 psig.'],
  ['pressure=450', '— Needs the temperature too.'],
  ['temp=hot&pressure=450', '— Needs the temperature too.'],
  ['temp=1001&pressure=5', '— No class is rated at that temperature.'],
  ['temp=100&pressure=7000', '— No class holds 7,000 psig at 100 °F. Class 2500 stops at 6,170 psig.'],
  [
    'material=F316&temp=950&pressure=400',
    "Class 600 For 400 psig at 950 °F. It is rated 775 psig. Class 400 might hold it too: its rating there is not in this app's data.",
  ],
])('the lowest class for %s', (query, words) =>
  expect(said(lowestClassAnswer(opened(query).service))).toBe(words),
);

test('the lowest class is no firmer than the class below, which it rules out', () =>
  expect(lowestClassAnswer(opened('temp=100&pressure=1000').service).figure).toMatchObject({
    reading: { text: 'Class 600' },
    basis: { status: 'single' },
  }));

test.each([
  ['temp=800', undefined],
  ['temp=800.1', 'A105 is not advised for long service above 800 °F.'],
  ['unit=mm&temp=425', undefined],
  ['unit=mm&temp=425.1', 'A105 is not advised for long service above 425 °C.'],
  ['material=F22&temp=900', undefined],
  [
    'material=WC9&temp=900',
    "A217 WC9 may have a temperature limit of its own, which is not in this app's data.",
  ],
])('the warning for %s', (query, words) => expect(answerWarning(opened(query).service)).toBe(words));

test.each([
  ['class=75', /B16\.47 class.*Do not scale/],
  ['class=125', /^Gray iron/],
  ['class=250', /^Gray iron/],
  ['class=3000', /flange Classes 150, 300, 400, 600, 900, 1500, 2500/],
  ['material=Monel', /“Monel” does not name one material/],
])('%s has no rating, and says why', (query, why) =>
  expect(opened(query)).toEqual({ refusal: expect.objectContaining({ text: expect.stringMatching(why) }) }),
);

describe('the plot', () => {
  const chart = (query) => chartOf(opened(query).service);
  const canvas = { width: 320, height: 260, textSize: 14, measure: (text) => text.length * 0.6 };

  test.each([
    ['class=300&temp=525&pressure=450', '600', [525, 450]],
    ['class=300&temp=525', '600', [525, 596]],
    ['temp=100&pressure=2000', '1500', [100, 2000]],
    ['temp=100&pressure=7000', '2500', [100, 7000]],
    ['temp=100&pressure=70000', '2500', undefined],
    ['temp=1001&pressure=10', '600', undefined],
  ])('for %s runs to Class %s, with its dot at %j', (query, top, dot) => {
    const shown = chart(query);
    expect([shown.curves.at(-1).class, shown.dot]).toEqual([top, dot]);
  });

  test('ends a line where its data ends, and says where lines are in doubt', () => {
    const { curves, key } = chart('material=F316');
    expect(curves.map(({ points }) => points.at(-1)[0])).toEqual([1000, 1000, 900, 1000]);
    expect(key).toMatch(/Unconfirmed above 850 °F/);
    expect(chart('').key).not.toMatch(/Unconfirmed/);
  });

  test('puts the dot where its axes say', () => {
    const { marks, texts } = layOutPlot(chart('temp=800&pressure=500'), canvas);
    const [x, y] = marks.find(({ role }) => role === 'trim').outlines[0].center;
    const tick = (text) => texts.find((each) => each.text === text && each.tone === 'muted');
    expect(x).toBeCloseTo(tick('800').x + (3 * 0.6 * 14) / 2);
    expect(y).toBeCloseTo(tick('500').baseline - 14 * 0.36);
  });

  test('keeps every word on the canvas and off the others', () => {
    const faults = [];
    for (const material of ['A105', 'LF6', 'F316', 'F304L', 'F51'])
      for (const pressureClass of ratedClasses())
        for (const rest of ['unit=in', 'unit=mm', 'temp=70&pressure=100', 'unit=mm&temp=90&pressure=400']) {
          const query = `material=${material}&class=${pressureClass}&${rest}`;
          const boxes = layOutPlot(chart(query), canvas).texts.map(({ text, x, baseline, size }) => ({
            text,
            x: [x, x + canvas.measure(text) * size],
            y: [baseline - size * 0.73, baseline],
          }));
          const cross = (a, b) => a[0] < b[1] && b[0] < a[1];
          const isOff = ({ x, y }) => x[0] < 0 || x[1] > canvas.width || y[0] < 0 || y[1] > canvas.height;
          const isHit = (box) =>
            boxes.some((other) => other !== box && cross(box.x, other.x) && cross(box.y, other.y));
          faults.push(
            ...boxes.filter((box) => isOff(box) || isHit(box)).map(({ text }) => `${query} ${text}`),
          );
        }
    expect(faults).toEqual([]);
  });
});
