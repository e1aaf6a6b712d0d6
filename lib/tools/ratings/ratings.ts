import type { Value } from '@/lib/figures/types';
import { cited, value } from '@/lib/figures/value';
import { IRON_WARNING, isIronClass } from '@/lib/parts/iron';
import { pressure, type Unit } from '@/lib/units/reading';
import { BAR_RATINGS, PSIG_RATINGS } from './tables';

export const RATED_MATERIALS =
  'Carbon steel: forgings A105, A350 LF2, LF3 and LF6 Class 1; castings A216 WCB; plate A515 Gr 70, A516 Gr 70 and A537 Class 1. Not stainless, A216 WCC or A352.';

// The standard prints two tables on different temperature steps, so neither is converted from the other.
const SCALES = {
  in: {
    degrees: '°F',
    coldest: '−20',
    graphiteAbove: 800,
    limits: 'A516 Gr 70, 850 °F; A537, 700 °F; LF6, 500 °F',
    rows: () =>
      PSIG_RATINGS.rows().map((row) => ({
        row,
        at: row.temp_f,
        limit: pressure(row.max_psig, 'psig'),
      })),
  },
  mm: {
    degrees: '°C',
    coldest: '−29',
    graphiteAbove: 425,
    limits: 'A516 Gr 70, 455 °C; A537, 370 °C; LF6, 260 °C',
    rows: () =>
      BAR_RATINGS.rows().map((row) => ({
        row,
        at: row.temp_c,
        limit: pressure(row.max_bar, 'bar'),
      })),
  },
};

export const ratedClasses = () => [...new Set(PSIG_RATINGS.rows().map((row) => row.class))];

export function ratingValues(pressureClass: string, unit: Unit): Value[] {
  const { degrees, coldest, graphiteAbove, rows } = SCALES[unit];
  return rows()
    .filter(({ row }) => row.class === pressureClass)
    .map(({ row, at, limit }, index) =>
      value(
        `rating_${at}`,
        `${index === 0 ? `${coldest} to ` : ''}${at} ${degrees}`,
        limit,
        cited('ratings', row),
        {
          note: at > graphiteAbove ? 'Not advised for long service' : undefined,
        },
      ),
    );
}

export function ratingNotes(unit: Unit): string[] {
  const { degrees, graphiteAbove, limits } = SCALES[unit];
  return [
    `Above ${graphiteAbove} ${degrees}, long service can turn the carbide in these steels to graphite.`,
    `Upper limits: ${limits}.`,
    'Interpolate between temperatures, never between classes. A rating assumes suitable bolts and gasket, and says nothing of the pipe wall.',
    'Unconfirmed: B16.47 flanges in Classes 150 to 900 have the same ratings.',
  ];
}

export const noRatingsReason = (pressureClass: string) =>
  isIronClass(pressureClass)
    ? IRON_WARNING
    : "Its rating is not in this app's data. Do not scale it from another class.";
