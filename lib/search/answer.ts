import { scheduleText } from '@/lib/catalog/axes';
import { findPipeWall } from '@/lib/data/pipe';
import { sizePhrase, type SizeLabel } from '@/lib/units/size';
import type { Hit, Kind } from './kinds';
import type { Query } from './parse';
import type { Size } from './sizes';

const MOST_RESULTS = 20;

export type Answer = {
  hits: Hit[];
  understood: string[];
  /** Understood, but not something that the named part has. */
  ignored: string[];
  message?: string;
};

const sizeWords = (size: Size, label: SizeLabel) => (size.nps ? sizePhrase(size.nps, label) : size.typed);

/** Narrows to the kinds that have an axis. Where the named part has none, the filter is ignored. */
function having(kinds: Kind[], axisId: string, isNamed: boolean): Kind[] | undefined {
  const found = kinds.filter(({ sample }) => sample[axisId] !== undefined);
  return found.length > 0 || !isNamed ? found : undefined;
}

type Filter = { nps?: string; nps2?: string; class?: string; schedule?: string };

/** An outlet is sold as STD or XS, which at small sizes are the very same walls as Schedules 40 and 80. */
function outletWall(schedule: string | undefined, { nps = '', nps2 = '' }: Filter) {
  if (schedule === undefined) return undefined;
  const isSameWall = (other: string) =>
    [nps, nps2].every(
      (size) => findPipeWall(size, schedule)?.wall === (findPipeWall(size, other)?.wall ?? 0),
    );
  return ['STD', 'XS'].find(isSameWall) ?? schedule;
}

/** Items with no published figure come last. */
function collect(kinds: Kind[], filter: Filter): Hit[] {
  const hits: Hit[] = [];
  const gaps: Hit[] = [];
  for (const kind of kinds) {
    const nps2 = kind.sample.nps2 && filter.nps2;
    const schedule = kind.sample.schedule && filter.schedule;
    for (const hit of kind.hitsAt(filter.nps)) {
      const { choice, isGap } = hit.item;
      if ((filter.class && choice.class !== filter.class) || (schedule && choice.schedule !== schedule))
        continue;
      if (nps2 && choice.nps2 !== nps2) continue;
      if (isGap) gaps.push(hit);
      else if (hits.push(hit) === MOST_RESULTS) return hits;
    }
  }
  return hits.concat(gaps).slice(0, MOST_RESULTS);
}

/** Filters the best kinds by size and rating, and says what was and was not used. */
export function answerFrom(best: Kind[], query: Query, sizeLabel: SizeLabel): Answer {
  const { terms } = query;
  const isNamed = terms.length > 0;
  const understood: string[] = [];
  const ignored: string[] = [];
  const filter: Filter = {};
  let kinds = best;

  const takesTwo =
    query.isPair ||
    (isNamed && query.second && kinds.every(({ sample }) => sample.nps2 || sample.type === 'tee'));
  const swaps = takesTwo && (query.second?.inches ?? 0) > (query.first?.inches ?? 0);
  const first = swaps ? query.second : query.first;
  const second = takesTwo ? (swaps ? query.first : query.second) : undefined;
  if (first) understood.push(sizeWords(first, sizeLabel));
  filter.nps = first?.nps;
  let exists = !first || first.nps !== undefined;
  if (second) {
    const narrowed =
      second.nps === first?.nps ? kinds : having(kinds, 'nps2', isNamed || query.schedule !== undefined);
    if (narrowed) understood[0] += ` × ${sizeWords(second, sizeLabel)}`;
    else ignored.push(sizeWords(second, sizeLabel));
    kinds = narrowed ?? kinds;
    filter.nps2 = second.nps;
    exists &&= !narrowed || second.nps !== undefined;
  }
  for (const axisId of ['class', 'schedule'] as const) {
    const rating =
      axisId === 'schedule' && kinds[0]?.sample.schedule && filter.nps2
        ? outletWall(query.schedule, filter)
        : query[axisId];
    if (rating === undefined) continue;
    // Two sizes and a wall, with no part named, may be a reducer as well as an outlet.
    const isOpenPair = axisId === 'schedule' && query.isPair && !isNamed;
    const narrowed = isOpenPair ? kinds : having(kinds, axisId, isNamed || filter.class !== undefined);
    (narrowed ? understood : ignored).push(axisId === 'class' ? `Class ${rating}` : scheduleText(rating));
    kinds = narrowed ?? kinds;
    if (narrowed) filter[axisId] = rating;
  }
  for (const term of terms)
    (term.kinds.test(best[0]?.signature ?? '') ? understood : ignored).push(term.label);

  const hits = exists ? collect(kinds, filter) : [];
  if (hits.length > 0) return { hits, understood, ignored };
  const asked = first && !first.nps ? first.typed : understood.join(' ');
  return { hits, understood, ignored, message: `${asked} is not offered, or is not in this app's data.` };
}
