import { STANDARDS } from '@/lib/data/standards';
import { required } from '@/lib/data/table';
import type { Basis } from '@/lib/figures/types';
import { calculated, cited } from '@/lib/figures/value';
import { groupBy } from '@/lib/group-by';
import { memoize, once } from '@/lib/memoize';
import { pressure, type Pressure, type Unit } from '@/lib/units/reading';
import { ownLimit, type Material } from './materials';
import { degreesText, pressureAtMost, PSI_PER_BAR, SCALES, toCelsius, toFahrenheit } from './scales';
import { BAR_RATINGS, PSIG_RATINGS, TEST_LIMITS } from './tables';

/** `method` says how a figure that no table prints was worked out. */
export type Rating = { reading: Pressure; basis: Basis; method?: string };

type Tabulated = { class: string; degrees: number; most: number; basis: Basis };

const basisOf = (row: Parameters<typeof cited>[1] & { group: string }): Basis => ({
  ...cited('ratings', row),
  cite: `${STANDARDS.ratings.cite}, group ${row.group}`,
});

const byClass = (rows: Tabulated[]) => groupBy(rows, (row) => row.class);

/** A group's rows for each class, coldest first. The two tables have different steps, so neither comes from the other. */
const PRINTED = {
  in: memoize((group: string) =>
    byClass(
      PSIG_RATINGS.filter({ group }).map((row) => ({
        class: row.class,
        degrees: row.temp_f,
        most: row.max_psig,
        basis: basisOf(row),
      })),
    ),
  ),
  mm: memoize((group: string) =>
    byClass(
      BAR_RATINGS.filter({ group }).map((row) => ({
        class: row.class,
        degrees: row.temp_c,
        most: row.max_bar,
        basis: basisOf(row),
      })),
    ),
  ),
};

/** Lowest first. */
export const ratedClasses = once(() => [...new Set(PSIG_RATINGS.rows().map((row) => row.class))]);

export const isConverted = ({ group }: Material, unit: Unit) => PRINTED[unit](group).size === 0;

/** Class 150 has a row at every step of its group, and group 1.1 at every step that any group has. */
const stepsOf = (group: string, unit: Unit) =>
  required(PRINTED[unit](group).get('150')).map((row) => row.degrees);

/** The highest temperature with a rating: the material's own limit, or else the end of its table. */
export function hottest(material: Material, unit: Unit): number {
  const tableEnd = isConverted(material, unit)
    ? Math.floor(toFahrenheit(Math.max(...stepsOf(material.group, 'mm'))))
    : Math.max(...stepsOf(material.group, unit));
  return Math.min(tableEnd, ownLimit(material, unit) ?? Infinity);
}

/** The temperatures of a material's table: the standard's steps, ending on its hottest. */
export function tableSteps(material: Material, unit: Unit): number[] {
  const last = hottest(material, unit);
  return [...stepsOf('1.1', unit).filter((degrees) => degrees < last), last];
}

/** On a straight line between the two rows around `degrees`, unrounded. The first row holds for all below it. */
function interpolate(rows: readonly Tabulated[], degrees: number) {
  const index = rows.findIndex((row) => row.degrees >= degrees);
  const [below, above] = [rows[index - 1], rows[index]];
  if (!above) return undefined;
  if (!below || above.degrees === degrees) return { most: above.most, rows: [above] };
  const part = (degrees - below.degrees) / (above.degrees - below.degrees);
  return { most: below.most + part * (above.most - below.most), rows: [below, above] };
}

/** Undefined below the table, past the material's hottest, and where the data lacks the class's rows. */
export function ratingAt(
  material: Material,
  pressureClass: string,
  degrees: number,
  unit: Unit,
): Rating | undefined {
  if (degrees < SCALES[unit].coldest || degrees > hottest(material, unit)) return undefined;
  const converts = isConverted(material, unit);
  const rows = PRINTED[converts ? 'mm' : unit](material.group).get(pressureClass) ?? [];
  const found = interpolate(rows, converts ? toCelsius(degrees) : degrees);
  if (!found) return undefined;

  const reading = pressureAtMost(found.most * (converts ? PSI_PER_BAR : 1), unit);
  const [first, second] = found.rows;
  const bases = found.rows.map((row) => row.basis);
  if (converts)
    return {
      reading,
      basis: calculated('a straight line between the rows of the bar table, in psig, rounded down', ...bases),
      method: 'Converted from bar',
    };
  if (!second) return { reading, basis: required(first).basis };
  return {
    reading,
    basis: calculated('a straight line between two rows, rounded down', ...bases),
    method: `Between the ${required(first).degrees} and ${degreesText(second.degrees, unit)} rows, rounded down`,
  };
}

export type LowestClass = {
  class: string;
  rating: Rating;
  basis: Basis;
  /** The class below, where the data cannot say whether it would hold too. */
  unrated?: string;
};

/** Undefined where no class holds the pressure. */
export function lowestClass(
  material: Material,
  degrees: number,
  gauge: number,
  unit: Unit,
): LowestClass | undefined {
  let below: { class: string; rating?: Rating } | undefined;
  for (const pressureClass of ratedClasses()) {
    const rating = ratingAt(material, pressureClass, degrees, unit);
    if (rating && rating.reading.amount >= gauge) {
      // It is the lowest only if the class below falls short, so it rests on that rating too.
      const bases = below?.rating ? [rating.basis, below.rating.basis] : [rating.basis];
      return {
        class: pressureClass,
        rating,
        basis: calculated('the first class rated for the pressure at that temperature', ...bases),
        unrated: below?.rating ? undefined : below?.class,
      };
    }
    below = { class: pressureClass, rating };
  }
  return undefined;
}

const TEST_FACTOR = 1.5;

/** The most that the flange may see in a hydrostatic test: the published figure, or its rule where none was found. */
export function testLimit(material: Material, pressureClass: string, unit: Unit): Rating {
  const { ambient, testStep, gauge } = SCALES[unit];
  const row = required(TEST_LIMITS.find({ group: material.group, class: pressureClass }));
  const published = unit === 'in' ? row.test_psig : row.test_bar;
  const cold = required(ratingAt(material, pressureClass, ambient, unit));
  const amount = published ?? Math.ceil((TEST_FACTOR * cold.reading.amount) / testStep) * testStep;
  const method = `${TEST_FACTOR} × the ${degreesText(ambient, unit)} rating, rounded up in steps of ${testStep} ${gauge}`;
  return {
    reading: pressure(amount, gauge),
    basis: calculated(method, published === undefined ? cold.basis : basisOf(row)),
    method,
  };
}
