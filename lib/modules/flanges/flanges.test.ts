import { B16_1, B16_47, B16_5, GROOVES } from '@/lib/data/flanges';
import { pipeSize } from '@/lib/data/pipe';
import { citation } from '@/lib/figures/wording';
import { findFlange } from '@/lib/parts/flange';
import { wordsIn } from '@/lib/units/words';
import { figuresAt, itemAt, valuesAt } from '@/test/items';
import { breaking, falling, near } from '@/test/rows';
import { flanges } from './catalog';

const b165 = B16_5.rows();
const b1647 = B16_47.rows();
const b161 = B16_1.rows();
const all = [...b165, ...b1647, ...b161];

describe('every row', () => {
  test('is drilled in fours, 1/8 over the bolt', () => {
    expect(breaking(all, (row) => row.bolt_count % 4 === 0)).toEqual([]);
    expect(breaking(all, (row) => row.hole_dia === row.bolt_dia + 0.125)).toEqual(['250 30']);
  });

  test('has holes inside the rim and clear of the hub and the face', () => {
    const clear = (row, diameter = 0) => row.bolt_circle - row.hole_dia >= diameter - 0.0111;
    expect(breaking(all, (row) => row.bolt_circle + row.hole_dia < row.od)).toEqual([]);
    expect(
      breaking(all, (row) => clear(row, row.hub_base_dia ?? row.hub_dia) && clear(row, row.rf_dia)),
    ).toEqual([]);
    expect(breaking(GROOVES.rows(), (ring) => clear(findFlange(ring), ring.rtj_face_dia))).toEqual([]);
  });

  test('grows with size, except where the standards step back', () => {
    const steps = ['od', 'thickness', 'wn_length', 'bolt_circle', 'thickness_incl_rf'].flatMap((column) =>
      falling(all, column, (row) => `${row.series} ${row.class}`),
    );
    expect([...new Set(steps)].sort()).toEqual([
      '900 3',
      'A 150 38',
      'A 300 38',
      'A 400 38',
      'A 600 38',
      'A 900 38',
    ]);
  });

  test('of B16.5 fits its pipe, and has the columns of the types it offers', () => {
    const lapExtra = (row) => (Number(row.class) <= 300 ? 0.065 : 0);
    expect(
      breaking(b165, (row) => {
        const { od } = pipeSize(row.nps);
        const offers = (...types) => types.some((type) => row.types.includes(type));
        return (
          near(row.hub_bevel_dia, od) &&
          row.lj_bore >= (row.so_sw_bore ?? od) &&
          (row.so_sw_bore ?? Infinity) > od &&
          near(row.lj_thickness, row.thickness + lapExtra(row), 0.005) &&
          (row.stud_rtj ?? Infinity) >= row.stud_rf &&
          'socket_depth' in row === offers('SW') &&
          'thread_length' in row === offers('TH') &&
          'so_sw_bore' in row === offers('SO', 'SW') &&
          'so_th_sw_length' in row === offers('SO', 'SW', 'TH')
        );
      }),
    ).toEqual([]);
  });

  test('of B16.1 matches the steel flange that it bolts up to', () => {
    expect(
      breaking(b161, (row) => {
        const steel = findFlange({ nps: row.nps, class: row.bolts_up_to.split(' ')[1] });
        return ['od', 'bolt_circle', 'bolt_count', 'bolt_dia'].every((column) =>
          near(row[column], steel[column]),
        );
      }),
    ).toEqual([]);
  });

  test('is an item in each of its types', () => {
    expect(
      flanges.items().filter(({ choice }) => choice.ends === 'RF' || choice.class === '125'),
    ).toHaveLength(1014);
  });
});

test.each([
  ['nps=4&class=150', { rf_dia: '6.19 in' }],
  [
    'nps=6&class=150',
    { overall_length: '3.50 in', wn_length: '3.44 in', thickness: '0.94 in', stud_rf: '4 in' },
  ],
  ['nps=6&class=600', { overall_length: '4.88 in', wn_length: '4.62 in' }],
  ['nps=26&class=150', { overall_length: '4.75 in', thickness: '2.63 in', stud_rf: '8-3/4 in' }],
  ['nps=6&class=300&ends=RTJ', { overall_length: '4.12 in', ring_number: 'R45', stud_rtj: '5-1/2 in' }],
  ['nps=6&class=150&type=BL', { overall_length: '1.00 in' }],
  ['nps=2&class=300&type=SW', { overall_length: '1.31 in', face_to_socket_bottom: '0.62 in' }],
  ['nps=4&class=150&type=LJ', { overall_length: '1.31 in', stud_rf: '—' }],
  ['nps=6&class=250&type=TH', { overall_length: '1.94 in', machine_bolt_length: '4 in', stud_rf: '—' }],
  ['nps=26&class=900&type=BL', { blind_thickness: '6.31 in', stud_rf: '19-1/4 in' }],
  ['nps=30&class=600&ends=RTJ', { wn_length: '9.75 in', overall_length: '10.25 in', ring_number: 'R95' }],
  ['nps=30&class=600&series=B&ends=RTJ', { overall_length: '—', ring_number: '—' }],
  ['nps=6&class=150&ends=FF', { overall_length: '3.44 in', thickness: '0.94 in' }],
  [
    'nps=6&class=300',
    { bore_STD: '6.065 in', bore_XS: '5.761 in', bore_160: '5.187 in', bore_10: '6.357 in' },
  ],
  ['nps=22&class=300&ends=RTJ', { gap: '—', ring_number: 'R81' }],
])('%s', (query, figures) => expect(figuresAt(`/flanges?${query}`)).toMatchObject(figures));

test('studs and wrenches stay in inches in millimeters', () => {
  expect(figuresAt('/flanges?nps=6&class=300', 'mm')).toMatchObject({
    od: '317.5 mm',
    bolt_dia: '3/4 in',
    stud_rf: '4-3/4 in (121 mm)',
    wrench_size: '1-1/4 in (32 mm)',
  });
});

test('what a standard does not print is not cited to it', () => {
  const large = valuesAt('/flanges?nps=26&class=150');
  for (const id of ['stud_rf', 'catalogue_lb', 'overall_length'])
    expect(large[id].basis.cite).not.toMatch(/ASME/);
  expect(large.od.basis.cite).toBe('ASME B16.47-2020 Series A');
  expect(valuesAt('/flanges?nps=26&class=900&type=BL').stud_rf.basis.cite).toBe('Calculated');
});

test('a sum takes the status of its weakest term', () => {
  expect(valuesAt('/flanges?nps=5&class=1500&ends=RTJ').overall_length.basis.status).toBe('recalled');
  expect(valuesAt('/flanges?nps=5&class=1500').overall_length.basis.status).toBe('agreed');
});

test.each([
  'nps=14&class=2500',
  'nps=4&class=150&type=SW',
  'nps=3/4&class=150&ends=RTJ',
  'nps=6&class=125&type=WN',
])('%s is not offered', (query) => expect(itemAt(`/flanges?${query}`)).toBeUndefined());

test.each([
  ['nps=42&class=600&series=A', 'At this size and class, Series B has the same dimensions.'],
  ['nps=42&class=600&series=B', 'At this size, Series B takes Series A dimensions.'],
  ['nps=42&class=300&series=A', 'Series A and Series B do not bolt together at this size and class.'],
  ['nps=42&class=75', 'Class 75 is Series B only.'],
])('%s says what is true of the other series', (query, note) =>
  expect(itemAt(`/flanges?${query}`).detail({}).notes).toEqual([note]),
);

test('a flat face is calculated, has no raised face, and warns that a maker may leave it on', () => {
  const link = '/flanges?nps=6&class=150&ends=FF';
  const { overall_length, thickness, rf_dia } = valuesAt(link);
  expect([citation(overall_length.basis), citation(thickness.basis), rf_dia]).toEqual([
    'Calculated',
    'Calculated',
    undefined,
  ]);
  expect(wordsIn(itemAt(link).detail({}).notes[0], 'mm')).toMatch('may leave on the 1.6 mm');
  expect(itemAt('/flanges?nps=6&class=300&ends=FF')).toBeUndefined();
});

test.each([
  ['nps=6&class=300', 'decimal', '12 studs 3/4 × 4-3/4 · wrench 1-1/4'],
  ['nps=6&class=300', 'mm', '12 studs 3/4 × 4-3/4 in (121 mm) · wrench 1-1/4 in (32 mm)'],
  ['nps=6&class=300&type=LJ', 'decimal', '12 studs 3/4 · wrench 1-1/4'],
  ['nps=6&class=125', 'decimal', '8 bolts 3/4 × 3-1/2 (Unconfirmed) · wrench 1-1/4'],
])('the bolting of %s in %s is one line', (query, notation, line) =>
  expect(wordsIn(itemAt(`/flanges?${query}`).detail({}).keyFigures, notation)).toBe(line),
);

test.each([
  ['WN', 'overall_length'],
  ['SW', 'face_to_socket_bottom'],
  ['BL', 'thickness'],
  ['SO', 'od'],
])('a %s flange leads with its %s', (type, id) =>
  expect(itemAt(`/flanges?nps=2&class=300&type=${type}`).detail({}).main.id).toBe(id),
);

test('a weight is the catalog’s where there is one, and otherwise near that of a plain plate', () => {
  expect(figuresAt('/flanges?nps=6&class=150').catalogue_lb).toBe('24 lb');
  // An 11 in disc 0.94 thick, less eight 7/8 holes, at 0.2836 lb/in³.
  const plate = (Math.PI / 4) * (11 ** 2 - 8 * 0.875 ** 2) * 0.94 * 0.2836;
  const { reading } = valuesAt('/flanges?nps=6&class=150&type=BL&ends=FF').calculated_lb;
  expect(Math.abs(reading.amount / plate - 1)).toBeLessThan(0.05);
});
