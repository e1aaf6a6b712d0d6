import { itemsLike } from '@/lib/catalog/select';
import type { Catalog } from '@/lib/catalog/types';
import { memoize } from '@/lib/memoize';
import type { SizeLabel } from '@/lib/units/size';
import { answerFrom, type Answer } from './answer';
import { listKinds, type Kind } from './kinds';
import { parseQuery, type Query } from './parse';
import { NOT_SHIPPED, type Term } from './terms';

export const LONGEST_QUERY = 200;

// How strongly a rating or a pair of sizes points to the kinds that have it. See the weights in terms.ts.
const CLASS_PULL = 7.5;
const PAIR_PULL = 7;
const SCHEDULE_PULL = 6;

/** Builds the index and returns the search over it. */
export function createSearch(catalogs: Catalog[]) {
  const kinds = listKinds(catalogs);
  const placesWhere = (holds: (kind: Kind) => unknown) =>
    kinds.flatMap((kind, place) => (holds(kind) ? [place] : []));
  const placesOfTerm = memoize((term: Term) => placesWhere(({ signature }) => term.kinds.test(signature)));
  // Every rated kind of a module that has the class, so that "9000 threaded" is not answered with socket weld.
  const placesOfClass = memoize((id: string) =>
    placesWhere(
      ({ catalog, sample }) => sample.class && itemsLike(catalog, { class: id }, ['class']).length > 0,
    ),
  );
  const placesOfPipe = placesWhere(({ sample }) => sample.schedule && !sample.nps2);
  const placesOfPairs = placesWhere(({ sample }) => sample.nps2);
  const scores = new Float32Array(kinds.length);

  /** The kinds that match the most weight, in result order. */
  function bestKinds({ terms, class: pressureClass, schedule, isPair, first, second }: Query) {
    let top = 0;
    let leaders: number[] = [];
    const add = (places: number[], weight: number) => {
      for (const place of places) {
        const score = Math.fround((scores[place] as number) + weight);
        scores[place] = score;
        if (score > top) [top, leaders] = [score, [place]];
        else if (score === top) leaders.push(place);
      }
    };
    scores.fill(0);
    for (const term of terms) add(placesOfTerm(term), term.weight);
    if (pressureClass) add(placesOfClass(pressureClass), CLASS_PULL);
    if (schedule) add(placesOfPipe, SCHEDULE_PULL);
    if (isPair && first?.nps !== second?.nps) add(placesOfPairs, PAIR_PULL);
    return top === 0 ? kinds : leaders.sort((a, b) => a - b).map((place) => kinds[place] as Kind);
  }

  return function search(text: string, sizeLabel: SizeLabel): Answer {
    const none = { hits: [], understood: [], ignored: [] };
    if (text.length > LONGEST_QUERY)
      return { ...none, message: `Too long: search for one item, in up to ${LONGEST_QUERY} characters.` };
    const query = parseQuery(text, sizeLabel);
    if (!query.first && !query.class && !query.schedule && query.terms.length === 0) return none;

    const heaviest = query.terms.reduce(
      (most, term) => (term.weight > most.weight ? term : most),
      query.terms[0] as Term,
    );
    if (NOT_SHIPPED.includes(heaviest))
      return {
        ...none,
        understood: [heaviest.label],
        message: `“${heaviest.label}” is not in this app's data.`,
      };

    return answerFrom(bestKinds(query), query, sizeLabel);
  };
}
