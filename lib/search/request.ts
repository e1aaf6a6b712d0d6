import { memoize } from '@/lib/memoize';
import type { SizeLabel } from '@/lib/units/size';
import type { Kinds } from './kinds';
import { ANY_RUN } from './measures';
import { IS_CLASS, readNumbers, type Numbers } from './numbers';
import { narrow, readWords, type Part, type Words } from './part';
import { readSizes, type Reading, type Shape } from './sizes';
import {
  ANGLES,
  FITTING,
  FORGED,
  OTHER_SERIES,
  otherBend,
  PIPE,
  RING_GASKET,
  VALVE,
  type Term,
} from './terms';
import type { Token } from './tokens';
import { placeUnmarked, type Expected } from './unmarked';
import { separateWalls, type Wall } from './walls';

/** All that a line asks for. */
export type Request = Pick<Numbers, 'classes' | 'schedules' | 'ring'> & {
  noun: Term | undefined;
  part: Part;
  isNamed: boolean;
  readings: Reading[];
  walls: Wall[];
  /** How many of its numbers may be dimensions. */
  measureCount: number;
  /** Ratings that could change the part and that no catalog has. */
  otherRatings: string[];
  /** A number that stands where a class would. */
  unplaced: string | undefined;
  /** Words that may be the part's name, where no known word names it. */
  unrecognized: string[];
};

/** Too common in other names for a rating to vouch for them. */
const EVERYDAY_NOUN = /\b(stub|cross|spacer|ball|gate|check)\b/;
const SHORTEST_STOCK_MM = 1500;

const isForgedClass = (id: string) => id.length === 4 && id.endsWith('000');
const bendTerm = memoize((bend: string) => ANGLES[bend] ?? otherBend(bend));

const traitsOf = memoize(({ list }: Kinds) => {
  const all = (pattern: RegExp) => list.every(({ signature }) => pattern.test(signature));
  const pairs = list.filter(({ sample }) => sample.nps2).length;
  const expected: Expected = {
    isPipe: all(/^pipe/),
    isBend: all(/elbow|return/) || (all(/^fittings/) ? undefined : false),
    hasClass: list.every(({ sample }) => sample.class) && !all(/^(fittings|olets)/),
  };
  const shape: Shape = {
    sizes: pairs === 0 ? 'one' : pairs === list.length ? 'two' : 'either',
    isNamed: true,
    goesBy: all(/^pipe|^valves ball/) ? 'first' : all(/half_coupling/) ? 'smaller' : undefined,
    isReducible: all(/coupling|^valves ball/),
    mayOmitRun: all(/^olets/),
    thinnerThan: all(/^blanks/) ? 1.5 : all(/^(flanges|gaskets)/) ? 0.5 : 0,
  };
  return { expected, shape };
});
const OPEN_SHAPE: Shape = {
  sizes: 'either',
  isNamed: false,
  goesBy: undefined,
  isReducible: false,
  mayOmitRun: false,
  thinnerThan: 0,
};

/** The unknown words that may be the part's real name, because too little else in the line names it. */
function possibleNames(words: Words, noun: Term | undefined, { used }: Part, isRated: boolean): string[] {
  // "FB" says full bore of a valve, but may itself be the name of a part: flat bar.
  const [first] = words.others[0] ?? [];
  if (!noun && words.opening && first?.role === 'hint' && !used.includes(first)) return [words.opening];
  if (words.unknown.length === 0) return [];
  const naming = used.filter((term) => term !== noun && (term.role === 'noun' || term.role === 'style'));
  if (!noun) return naming.length < 2 || words.leadsWithUnknown ? words.unknown : [];
  if (noun === VALVE || noun === FITTING) return naming.length === 0 ? words.unknown : [];
  const { compound } = words;
  return compound && used.length === 1 && (!isRated || EVERYDAY_NOUN.test(compound)) ? [compound] : [];
}

/** Accounts for every token: it is used, harmless, or reported in the request. */
export function readRequest(tokens: Token[], everything: Kinds, label: SizeLabel): Request {
  const words = readWords(tokens);
  const numbers = readNumbers(tokens, words.noun);
  const { classes, schedules, pressures, ring } = numbers;
  const noun = words.noun ?? (ring ? RING_GASKET : undefined);
  const named = noun && everything.fitting(noun);
  const unplaced = placeUnmarked(numbers, named ? traitsOf(named).expected : {}, label);
  if (classes.length === 0)
    for (const { value, unit } of pressures) if (unit === 'psi' && IS_CLASS.has(value)) classes.push(value);

  const { others } = words;
  for (const bend of numbers.bends) others.push([bendTerm(bend)]);
  const isNamed =
    noun !== undefined ||
    words.isHalfTyped ||
    others.some((terms) => terms[0]?.role === 'style' && !OTHER_SERIES.includes(terms[0]));
  if (isNamed && classes.some(isForgedClass) && (!named || named.isChangedBy(FORGED)) && !words.isHalfTyped)
    others.push([FORGED]);
  const takesRing =
    ring && (noun === RING_GASKET || named?.isChangedBy(RING_GASKET) || noun?.rank === RING_GASKET.rank);
  if (takesRing) others.push([RING_GASKET]);

  const { sizes, walls } = separateWalls(numbers.measures, tokens, noun === PIPE);
  // With no part named, one size and a wall is pipe, whatever its ends.
  const isPipe =
    !isNamed &&
    classes.length === 0 &&
    schedules.length + walls.length > 0 &&
    !sizes.some(({ isChained, value }) => isChained && value < SHORTEST_STOCK_MM);
  const part = narrow(everything, { noun: isPipe ? PIPE : noun, others });
  if (isPipe) part.used.shift();
  if (numbers.looseClasses.length > 0 && part.kinds.list[0]?.sample.class)
    classes.push(...numbers.looseClasses);
  const isRated = classes.length + schedules.length + walls.length > 0;
  if (part.lacking.length > 0 && isRated)
    part.lacking = part.lacking.filter((term) => !OTHER_SERIES.includes(term));

  const shape = isNamed ? traitsOf(part.unhinted).shape : OPEN_SHAPE;
  const mayBeRated = classes.length === 0 && noun !== PIPE && schedules.length === 0;
  const possibleSizes = unplaced ? sizes.filter(({ text }) => text !== unplaced) : sizes;
  const readings = readSizes(possibleSizes, shape, { tokens, nounAt: words.nounAt, walls, label });
  const [size, second] = readings[0] ?? [];
  if (shape.mayOmitRun && size && !second) readings.splice(1, 0, [ANY_RUN, size]);
  return {
    noun,
    part,
    isNamed,
    classes,
    schedules,
    ring: takesRing ? ring : undefined,
    readings,
    walls,
    otherRatings:
      mayBeRated && pressures.length > 0
        ? [...numbers.otherRatings, ...pressures.map(({ value, unit }) => `${value} ${unit}`)]
        : numbers.otherRatings,
    unplaced,
    measureCount: numbers.measures.length,
    unrecognized: possibleNames(words, noun, part, isRated),
  };
}
