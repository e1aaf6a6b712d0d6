import type { SizeLabel } from '@/lib/units/size';
import { numberValue } from '@/lib/units/typed-text';
import { isDn, sizeOf, SMALLEST_SURE_DN, type Measure, type Size } from './measures';
import { pipeSizes } from './tables';
import type { Token } from './tokens';
import type { Wall } from './walls';

/** How the named part is sized. */
export type Shape = {
  /** A reducer has two sizes, and a tee either one or two. */
  sizes: 'one' | 'two' | 'either';
  isNamed: boolean;
  /** Of two sizes after an x, which one the part goes by: pipe by the first, as the second is its length. */
  goesBy: 'first' | 'smaller' | undefined;
  /** It is often sold with two sizes, so a number before an x is no quantity. */
  isReducible: boolean;
  /** Lists often give only its branch. */
  mayOmitRun: boolean;
  /** Beside another size, a figure below this is the part's thickness. */
  thinnerThan: number;
};

/** One way to read the line's sizes: one size, or a run and its branch. */
export type Reading = Size[];

type Candidate = { first: Measure; sizes: Size[]; strength: number; distance: number };
type Line = { tokens: Token[]; nounAt: number; walls: Wall[]; label: SizeLabel };

const STRENGTH = { marked: 5, metric: 4, likeDn: 3, amongWords: 2, alone: 1, doubtful: 0 };
const LARGEST_NPS = 48;
const SMALLEST_FLANGE = 1 / 2;
/** No pipe is sold as 7-1/2, though casing and tube are sold as 4-1/2. */
const SMALLEST_QUANTITY_BEFORE_FRACTION = 7;

const unitOf = (chain: Measure[]) => chain.find(({ unit }) => unit)?.unit;

/** "6 3/4 sockolet" has two sizes, and "12 3/4 elbow" a quantity, as neither is an NPS. */
function splitMixed(measure: Measure, shape: Shape): Measure[] {
  const { halves, from, value } = measure;
  if (!halves || pipeSizes().byInches.has(value)) return [measure];
  const [whole, fraction] = halves;
  const isTwo =
    shape.sizes === 'two' ||
    numberValue(fraction) < Math.min(shape.thinnerThan, SMALLEST_FLANGE) ||
    (value > SMALLEST_QUANTITY_BEFORE_FRACTION && shape.goesBy !== 'first' && shape.isNamed);
  if (!isTwo) return [measure];
  return [
    { ...measure, text: whole, value: Number(whole), unit: undefined, to: from },
    { ...measure, text: fraction, value: numberValue(fraction), from: from + 1, isChained: false },
  ];
}

function strengthOf(chain: Measure[], sizes: Size[], hasWall: boolean, label: SizeLabel): number {
  const unit = unitOf(chain);
  const first = chain[0] as Measure;
  const { value, text, isAlone } = first;
  if (first.isDoubtful) return STRENGTH.doubtful;
  if (unit === 'inch' || unit === 'dn' || first.isOd || text.includes('/')) return STRENGTH.marked;
  if (hasWall || chain.length > 1 || (sizes[0]?.isByOd && text.includes('.'))) return STRENGTH.metric;
  if (unit === 'mm') return sizes[0]?.nps ? STRENGTH.metric : STRENGTH.likeDn;
  if (label === 'DN' && value >= SMALLEST_SURE_DN && (isDn(first.value) || value % 5 === 0))
    return STRENGTH.likeDn - (isAlone ? 0.5 : 0);
  if (value > LARGEST_NPS && !isDn(first.value)) return STRENGTH.doubtful;
  return isAlone ? STRENGTH.alone : STRENGTH.amongWords;
}

/** The 4 of `4 x 2" flange`. */
function startsWithQuantity([count, size]: Measure[], shape: Shape, tokens: Token[]): boolean {
  if (!count || !size || count.unit || count.isOd || !Number.isInteger(count.value)) return false;
  const isMarked = size.unit ?? (size.isOd || size.text.includes('/'));
  if (!isMarked || tokens[size.from]?.lead === '') return false;
  if (size.unit !== 'inch' && isDn(size.value) && size.value >= SMALLEST_SURE_DN)
    return (
      !isDn(count.value) ||
      count.value < SMALLEST_SURE_DN ||
      (shape.sizes === 'one' && count.value < size.value)
    );
  return shape.sizes === 'one' && !(shape.isReducible && count.value > size.value);
}

function candidateOf(whole: Measure[], shape: Shape, line: Line): Candidate {
  const isCounted =
    startsWithQuantity(whole, shape, line.tokens) ||
    (whole.length > 2 && shape.sizes === 'two' && !whole[0]?.unit);
  const chain = isCounted ? whole.slice(1) : whole;
  const first = chain[0] as Measure;
  const unit = unitOf(chain);
  const isBareDn =
    line.label === 'DN' &&
    chain.every((each) => isDn(each.value) || (each.value > LARGEST_NPS && each.value % 5 === 0));
  // Before a wall, a number that is no nominal size is an OD: "273 x 9.27", "6-5/8 x .280".
  const hasWall = line.walls.some(({ measure }) => measure.isChained && measure.from === first.to + 2);
  const isMm = hasWall && first.value > LARGEST_NPS && !isDn(first.value);
  const shared = unit ?? (isBareDn ? 'dn' : isMm ? 'mm' : undefined);
  const isOd = hasWall && !pipeSizes().byInches.has(first.value) && !isDn(first.value);
  const sizes = chain.map((measure) => sizeOf(isOd ? { ...measure, isOd } : measure, shared));
  const strength = strengthOf(chain, sizes, hasWall, line.label);
  // A row starts with its item number or quantity, and has its size next to the description.
  const distance =
    strength >= STRENGTH.metric || !shape.isNamed
      ? first.from
      : first.from === 0
        ? Infinity
        : Math.abs(first.cell - (line.tokens[line.nounAt]?.cell ?? 0)) * 100 + first.from;
  return { first, sizes, strength, distance };
}

const largerFirst = (sizes: Size[]) => [...sizes].sort((a, b) => b.inches - a.inches || 0);

function readingOf({ sizes }: Candidate, shape: Shape): Reading {
  const [first, second, third] = sizes;
  if (!first || !second) return sizes;
  if (shape.goesBy === 'first') return [first];
  if (shape.goesBy === 'smaller') return largerFirst(sizes).slice(-1);
  if (!third) return largerFirst(sizes);
  // A tee is written run × run × branch, or run × branch × run.
  const branch = first.nps === second.nps ? third : first.nps === third.nps && second;
  return branch && sizes.length === 3 ? [first, branch] : sizes;
}

/** Every way to read a line's sizes that stands, the likeliest first. The numbers left over are quantities. */
export function readSizes(measures: Measure[], shape: Shape, line: Line): Reading[] {
  let left = measures.some(({ halves }) => halves)
    ? measures.flatMap((each) => splitMixed(each, shape))
    : measures;
  if (left.length > 1 && shape.thinnerThan > 0) {
    const isThicknessBeside = (thin: Measure, other: Measure) =>
      other.value > thin.value && (other.unit !== undefined || thin.value < SMALLEST_FLANGE);
    left = left.filter(
      (each, _, all) =>
        each.value >= shape.thinnerThan || !all.some((other) => isThicknessBeside(each, other)),
    );
  }
  const candidates: Candidate[] = [];
  for (let start = 0, end = 1; start < left.length; start = end++) {
    while (
      left[end]?.isChained &&
      left[end]?.from === (left[end - 1] as Measure).to + 2 &&
      !left[end]?.isDoubtful
    )
      end++;
    candidates.push(candidateOf(left.slice(start, end), shape, line));
  }
  if (candidates.length > 1)
    candidates.sort(
      (a, b) => b.strength - a.strength || b.sizes.length - a.sizes.length || a.distance - b.distance,
    );
  const [best, next] = candidates;
  if (!best) return [];
  if (!next) return [readingOf(best, shape)];

  if (best.sizes.length === 1 && next.sizes.length === 1 && shape.sizes !== 'one' && shape.isNamed) {
    const isInOneCell = next.first.cell === best.first.cell;
    const areAlike = next.strength === best.strength || next.first.unit !== undefined;
    const isPair =
      shape.sizes === 'two'
        ? areAlike || (isInOneCell && next.sizes[0]?.nps)
        : areAlike && (isInOneCell || next.strength >= STRENGTH.metric);
    if (isPair) return [largerFirst([...best.sizes, ...next.sizes])];
  }
  const keyOf = (reading: Reading) => reading.map(({ nps }) => nps).join();
  return candidates
    .filter(
      (each) =>
        each === best ||
        (each.strength === best.strength &&
          each.sizes.length === best.sizes.length &&
          each.sizes.every(({ nps }) => nps)),
    )
    .map((each) => readingOf(each, shape))
    .filter((reading, at, all) => all.findIndex((other) => keyOf(other) === keyOf(reading)) === at);
}
