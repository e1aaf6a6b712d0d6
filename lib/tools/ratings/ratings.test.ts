import { formatReading } from '@/lib/units/reading';
import { breaking, byClass, falling, near } from '@/test/rows';
import { ratingValues } from './ratings';
import { BAR_RATINGS, PSIG_RATINGS } from './tables';

test('ratings fall with temperature, and from Class 300 are in proportion to class', () => {
  for (const [table, degrees, pressure, tolerance] of [
    [PSIG_RATINGS, 'temp_f', 'max_psig', 5],
    [BAR_RATINGS, 'temp_c', 'max_bar', 0.1],
  ]) {
    const rows = table.rows();
    expect(
      falling(
        rows,
        pressure,
        (row) => row.class,
        (row) => -row[degrees],
      ),
    ).toEqual([]);
    expect(falling(rows, pressure, (row) => row[degrees], byClass)).toEqual([]);
    const top = (row) =>
      rows.find((other) => other.class === '2500' && other[degrees] === row[degrees])[pressure];
    const heavy = rows.filter((row) => row.class !== '150');
    expect(breaking(heavy, (row) => near(row[pressure], (top(row) * row.class) / 2500, tolerance))).toEqual(
      [],
    );
  }
});

test('ratings flag the rows above 800 °F, and have nothing for Class 75 or iron', () => {
  const rows = ratingValues('150', 'in');
  expect([rows[0].label, formatReading(rows[0].reading)]).toEqual(['−20 to 100 °F', '285 psig']);
  expect(rows.filter((row) => row.note).map((row) => row.label)).toEqual([
    '850 °F',
    '900 °F',
    '950 °F',
    '1000 °F',
  ]);
  expect(formatReading(ratingValues('300', 'mm').find((row) => row.label === '300 °C').reading)).toBe(
    '39.8 bar',
  );
  expect([...ratingValues('75', 'in'), ...ratingValues('125', 'in')]).toEqual([]);
});
