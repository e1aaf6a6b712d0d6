import { controlsFor } from '@/lib/catalog/controls';
import { findPipeWall } from '@/lib/data/pipe';
import { required } from '@/lib/data/table';
import { convertedNote } from '@/lib/figures/wording';
import { groupBy } from '@/lib/group-by';
import { pipe } from '@/lib/modules/pipe/catalog';
import { pipeValues } from '@/lib/modules/pipe/values';
import { formatReading, type Notation } from '@/lib/units/reading';

export const FEWEST_COMPARED = 2;
export const MOST_COMPARED = 4;

export type Comparison = { nps: string; schedules: string[] };

export const schedulesAt = (nps: string) => controlsFor(pipe, { nps, schedule: 'STD' })[1]?.values ?? [];

/**
 * Moves a comparison to a size, adding a schedule if there is room. Schedules that the size lacks are
 * dropped, and STD or XS makes up a pair of different walls.
 */
export function comparisonAt(nps: string, schedules: string[], added?: string) {
  const wallOf = (schedule: string) => findPipeWall(nps, schedule)?.wall;
  const dropped = schedules.filter((schedule) => !wallOf(schedule));
  const kept = [...new Set([...schedules, ...(added ? [added] : [])])].filter(wallOf).slice(0, MOST_COMPARED);
  const fillers = ['STD', 'XS'].filter(
    (filler) => !kept.some((schedule) => wallOf(schedule) === wallOf(filler)),
  );
  const count = Math.max(FEWEST_COMPARED, kept.length);
  return { comparison: { nps, schedules: [...kept, ...fillers].slice(0, count) }, dropped };
}

const COMPARED = [
  ['wall', 'Wall'],
  ['id', 'ID'],
  ['steel', 'Weight'],
  ['filled', 'With water'],
] as const;

export function comparisonTable({ nps, schedules }: Comparison, notation: Notation) {
  const valuesOf = (schedule: string) => pipeValues(required(findPipeWall(nps, schedule)));
  const columns = schedules.map((schedule) => ({ schedule, ...valuesOf(schedule) }));
  const cites = [...groupBy(columns, ({ wall }) => wall.basis.cite)].map(
    ([cite, cited]) => `${cite} for ${cited.map(({ schedule }) => schedule).join(', ')}`,
  );
  return {
    rows: COMPARED.map(([key, label]) => {
      // The unit stands once, beside the label, so that four columns fit a small phone.
      const words = columns.map((column) => formatReading(column[key].reading, notation).split(' '));
      return {
        label: `${label}, ${words[0]?.[1]}`,
        cells: words.map(([figure, , decimal]) => (decimal ? `${figure} ${decimal}` : figure)),
      };
    }),
    notes: [
      `Walls: ${cites.join('; ')}.`,
      'ID and weights are calculated. Weights are for carbon steel, on the stainless schedules too.',
      ...(notation === 'mm' ? [convertedNote([])] : []),
    ],
  };
}
