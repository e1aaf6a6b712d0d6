import { isStainlessSchedule, scheduleAxis, scheduleText, sizeAxis } from '@/lib/catalog/axes';
import { href } from '@/lib/catalog/links';
import { itemsLike } from '@/lib/catalog/select';
import type { Catalog, Detail } from '@/lib/catalog/types';
import { findPipeWall } from '@/lib/data/pipe';
import { table } from '@/lib/data/table';
import { once } from '@/lib/memoize';
import { pipeDrawing } from './drawing';
import { pipeValues, sectionOf, type PipeWall } from './values';

function sameWallNotes({ nps, schedule, wall }: PipeWall): string[] {
  const twins = itemsLike(pipe, { nps }, ['nps'])
    .map(({ choice }) => choice.schedule ?? '')
    .filter((other) => other !== schedule && findPipeWall(nps, other)?.wall === wall);
  return twins.length > 0 ? [`At this size, the same wall as ${twins.map(scheduleText).join(' and ')}.`] : [];
}

function pipeDetail(row: PipeWall): Detail {
  const { wall, od, id, steel, water, filled } = pipeValues(row);
  return {
    main: wall,
    drawing: pipeDrawing(sectionOf(row)),
    notes: sameWallNotes(row),
    actions: [
      { label: 'Length calculator', sheet: 'pipe-length' },
      { label: 'Compare', href: href('compare', { nps: row.nps, schedule: row.schedule }) },
    ],
    sections: [
      { title: 'Dimensions', values: [od, id] },
      { title: 'Weight', values: [steel, water, filled] },
    ],
  };
}

export const pipe: Catalog = {
  id: 'pipe',
  title: 'Pipe',
  standards: 'B36.10M, B36.19M',
  axes: [sizeAxis(), scheduleAxis('nps')],
  start: { nps: '2' },
  name: ({ schedule }) => (isStainlessSchedule(schedule) ? 'stainless pipe' : 'pipe'),
  items: once(() =>
    table('pipe-walls').map((row) => ({
      choice: { nps: row.nps, schedule: row.schedule },
      detail: () => pipeDetail(row),
    })),
  ),
};
