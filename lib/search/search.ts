import type { Catalog } from '@/lib/catalog/types';
import type { SizeLabel } from '@/lib/units/size';
import { answerFor, bothOf, NO_ANSWER, type Answer } from './answer';
import { createVocabulary } from './kinds';
import { readRequest, type Request } from './request';
import { tokenize } from './tokens';
import { toolAnswer } from './tools';

export const LONGEST_QUERY = 200;
/** A first search loads tables and compiles patterns, which no keystroke should wait for. */
export const WARM_UPS = ['6', '6" 300# ga', 'DN80 sch40', '8x6 red'];
/** DN 6, 8 and 10 are tiny, and with sizes shown as DN people still type the inch sizes of those names. */
const LARGEST_TINY_DN = 3 / 8;

const isEmpty = ({ readings, classes, schedules, part, otherRatings }: Request) =>
  readings.length +
    classes.length +
    schedules.length +
    otherRatings.length +
    part.used.length +
    part.lacking.length ===
  0;

/** Builds the index and returns the search over it. */
export function createSearch(catalogs: Catalog[]) {
  const { lexicon, everything } = createVocabulary(catalogs);

  return function search(text: string, label: SizeLabel): Answer {
    if (text.length > LONGEST_QUERY)
      return {
        ...NO_ANSWER,
        message: `Too long: search for one item, in up to ${LONGEST_QUERY} characters.`,
      };
    const tokens = tokenize(text, lexicon);
    const answerTo = (request: Request) =>
      toolAnswer(tokens, request, label) ?? (isEmpty(request) ? NO_ANSWER : answerFor(request, label));

    const request = readRequest(tokens, everything, label);
    const answer = answerTo(request);
    if (label === 'NPS' || !request.readings[0]?.every(({ inches }) => inches <= LARGEST_TINY_DN))
      return answer;
    const inInches = answerTo(readRequest(tokens, everything, 'NPS'));
    if (inInches.message || inInches.understood[0] === answer.understood[0]) return answer;
    if (answer.message) return inInches;
    return answer.hits[0]?.catalog.id === 'pipe' ? bothOf(answer, inInches) : bothOf(inInches, answer);
  };
}
