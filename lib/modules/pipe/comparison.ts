import { controlsFor } from '@/lib/catalog/select';
import { findPipeWall } from '@/lib/data/pipe';
import { required } from '@/lib/data/table';
import { CONVERTED_NOTE, formatReading, type Notation } from '@/lib/units/reading';
import { pipe } from './catalog';
import { pipeValues } from './values';

export const FEWEST_COMPARED = 2;
export const MOST_COMPARED = 4;

export type Comparison = { nps: string; schedules: string[] };

export const schedulesAt = (nps: string) => controlsFor(pipe, { nps, schedule: 'STD' })[1]?.values ?? [];

/** Moves a comparison to a size. Schedules that the size lacks are dropped; STD and XS make up a pair. */
export function comparisonAt(nps: string, schedules: string[]) {
  const dropped = schedules.filter((schedule) => !findPipeWall(nps, schedule));
  const kept = schedules.filter((schedule) => !dropped.includes(schedule));
  const topped = [...new Set([...kept, 'STD', 'XS'])].slice(0, Math.max(FEWEST_COMPARED, kept.length));
  return { comparison: { nps, schedules: topped }, dropped };
}

/** Adds a schedule if there is room for it. */
export function withSchedule({ nps, schedules }: Comparison, schedule: string): Comparison {
  const hasRoom = schedules.length < MOST_COMPARED && !schedules.includes(schedule);
  return { nps, schedules: hasRoom ? [...schedules, schedule] : schedules };
}

const COMPARED = [
  ['wall', 'Wall'],
  ['id', 'ID'],
  ['steel', 'Weight'],
  ['filled', 'With water'],
] as const;

export function comparisonTable({ nps, schedules }: Comparison, notation: Notation) {
  const columns = schedules.map((schedule) => pipeValues(required(findPipeWall(nps, schedule))));
  const citeOf = (index: number) => columns[index]?.wall.basis.cite;
  const cites = [...new Set(schedules.map((_, index) => citeOf(index)))].map(
    (cite) => `${cite} for ${schedules.filter((_, index) => citeOf(index) === cite).join(', ')}`,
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
      ...(notation === 'mm' ? [CONVERTED_NOTE] : []),
    ],
  };
}
