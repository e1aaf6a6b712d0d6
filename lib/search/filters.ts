import { scheduleText } from '@/lib/catalog/axes';
import type { Hit } from './kinds';
import type { Request } from './request';
import type { Reading } from './sizes';
import { flangesTaking, wallsOf } from './tables';
import type { Kinds } from './vocabulary';
import { schedulesWith, wallText } from './walls';

export const MOST_RESULTS = 20;

/** One reading of a line, as link parameters. An item has any one of `schedules`. */
export type Filter = { nps?: string; nps2?: string; class?: string; schedules?: string[] };

/** Items with no published figure come last. */
export function collect({ list }: Kinds, { nps, nps2, class: pressureClass, schedules }: Filter): Hit[] {
  const hits: Hit[] = [];
  const unpublished: Hit[] = [];
  for (const kind of list) {
    const { sample } = kind;
    if (nps2 && !sample.nps2 && nps2 !== nps) continue;
    for (const hit of kind.hitsAt(nps)) {
      const { choice } = hit.item;
      if (pressureClass && choice.class !== pressureClass) continue;
      if (nps2 && sample.nps2 && choice.nps2 !== nps2) continue;
      if (schedules && choice.schedule && !schedules.includes(choice.schedule)) continue;
      if (hit.item.isUnsourced) unpublished.push(hit);
      else if (hits.push(hit) === MOST_RESULTS) return hits;
    }
  }
  return unpublished.length > 0 ? hits.concat(unpublished).slice(0, MOST_RESULTS) : hits;
}

const wallAt = (nps: string | undefined, schedule: string) =>
  wallsOf(nps).find((row) => row.schedule === schedule)?.wall;

/** An outlet is sold as STD or XS, which at small sizes are the very same walls as Schedules 40 and 80. */
function outletWall(schedule: string, sizes: Reading) {
  const isSameWall = (other: string) =>
    sizes.every(({ nps }) => !nps || wallAt(nps, schedule) === (wallAt(nps, other) ?? 0));
  return ['STD', 'XS'].find(isSameWall) ?? schedule;
}

/** A way to read a line's wall, and what the screen calls it. */
export type WallChoice = { words: string; schedules: string[] | undefined };

/** The walls that a line may mean at these sizes. A wall that no schedule has gives a choice with none. */
export function wallChoices({ schedules, walls }: Request, sizes: Reading): WallChoice[] {
  if (sizes.length > 1)
    return [...new Set(schedules.map((each) => outletWall(each, sizes)))].map((each) => ({
      words: scheduleText(each),
      schedules: [each],
    }));
  const nps = sizes[0]?.nps;
  const named = schedules
    .filter(
      (each, at) =>
        at ===
        schedules.findIndex((other) => other === each || wallAt(nps, other) === (wallAt(nps, each) ?? 0)),
    )
    .map((each) => ({ words: scheduleText(each), schedules: [each] }));
  for (const { measure, isSure } of walls) {
    const matching = schedulesWith(nps, measure);
    const words = wallText(measure);
    if (named.length === 0 && (matching.length > 0 || isSure || !measure.isAlone || measure.unit))
      return [{ words, schedules: matching }];
    if (isSure && !schedules.some((each) => matching.includes(each)))
      return [{ words: `${named[0]?.words} with a ${words}`, schedules: [] }];
  }
  return named;
}

/** The sizes and classes that a ring fits, less those that the line rules out. */
export const ringFilters = ({ ring = '', classes, readings }: Request): Filter[] =>
  flangesTaking(ring)
    .filter(
      (row) =>
        (classes.length === 0 || classes.includes(row.class)) &&
        (readings.length === 0 || readings.some(([size]) => size?.nps === row.nps)),
    )
    .map(({ nps, class: pressureClass }) => ({ nps, class: pressureClass }));
