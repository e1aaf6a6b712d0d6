import { CLASSES } from '@/lib/catalog/axes';
import type { SizeLabel } from '@/lib/units/size';
import { isDecimal, isDn, SMALLEST_SURE_DN, type Measure } from './measures';
import { IS_CLASS, IS_SCHEDULE, type Numbers } from './numbers';
import { ANGLES } from './terms';

/** What the line's noun says of the numbers that have no mark. With no noun, all three are undefined. */
export type Expected = { isPipe?: boolean; isBend?: boolean; hasClass?: boolean };

const ODD_ANGLES = new Set(['11.25', '15', '22.5', '30', '60']);
const THINNEST_WALL_MM = 1.6;
const LOWEST_RATING = 100;
const HIGHEST_RATING = 20_000;

const isBare = ({ unit, isOd }: Measure) => !unit && !isOd;

/** One of a pair of DNs, as in "200 x 150", or an OD or a length beside an x. */
function isInChain(measures: Measure[], at: number): boolean {
  const [before, own, after] = [measures[at - 1], measures[at] as Measure, measures[at + 1]];
  if (after?.isChained && isDn(own.value) && (isDn(after.value) || isDecimal(after))) return true;
  if (!own.isChained || !before) return false;
  const isAfterWall = before.isChained && isDecimal(before) && before.value > THINNEST_WALL_MM;
  return isAfterWall || before.unit === 'dn' || before.value >= own.value;
}

/** A number that has a cell to itself is more likely a quantity than one that stands among the words. */
const likeliest = (found: Measure[]) =>
  found.length > 1 && found.some(({ isAlone }) => !isAlone) ? found.filter(({ isAlone }) => !isAlone) : found;

/** A line's measures as they first stood, those of them with no mark, and whether one could be a bare DN. */
type Line = { all: Measure[]; bare: Measure[]; expected: Expected; mayBeDn: (measure: Measure) => boolean };

function remove(numbers: Numbers, taken: Measure[]) {
  if (taken.length > 0) numbers.measures = numbers.measures.filter((measure) => !taken.includes(measure));
}

function takeAngle(numbers: Numbers, { all, bare, expected: { isBend }, mayBeDn }: Line) {
  let angles = bare.filter(({ text, isAlone }) => ANGLES[text] && (isBend ?? !isAlone));
  if (isBend && angles.length + numbers.bends.length === 0)
    angles = bare.filter(
      (each) =>
        ODD_ANGLES.has(each.text) &&
        !each.isAlone &&
        each.from > 0 &&
        !mayBeDn(each) &&
        all.some((other) => other !== each && (other.unit ?? other.cell === each.cell)),
    );
  // In "DN: 90 90 elbow" the first is the size, and beside a marked angle a bare one is a quantity.
  const angle = numbers.bends.some((each) => !each.endsWith('D')) ? undefined : likeliest(angles).at(-1);
  if (angle) numbers.bends.push(ANGLES[angle.text] ? angle.text : `${angle.text}°`);
  // A stock code often repeats the angle.
  remove(
    numbers,
    angles.filter((each) => each === angle || (numbers.bends.includes(each.text) && !mayBeDn(each))),
  );
}

function takeClasses(numbers: Numbers, { all, bare, expected, mayBeDn }: Line) {
  const classes = bare.filter(({ text }) => IS_CLASS.has(text));
  if (classes.length === 0) return;
  const hasClass = expected.hasClass ?? (all.length > 1 && numbers.schedules.length === 0);
  const open = likeliest(classes.filter((each) => hasClass || !mayBeDn(each)));
  const taken =
    numbers.classes.length > 0 ? [] : open.filter((each) => !mayBeDn(each) || each === open.at(-1));
  for (const { text, isAlone, value } of taken) {
    const mayBeQuantity = isAlone && value < 2000 && expected.hasClass === false;
    (mayBeQuantity ? numbers.looseClasses : numbers.classes).push(text);
  }
  remove(
    numbers,
    classes.filter((each) => taken.includes(each) || !mayBeDn(each)),
  );
}

/** The last number may be a schedule, as in "2 80 pipe", or a class that is half typed, as in "6 15". */
function takeLast(numbers: Numbers, { bare, expected }: Line): boolean {
  const [before, last] = numbers.measures.slice(-2);
  if (!before || !last || !bare.includes(last)) return false;
  const { text, value, isAlone } = last;
  const followsSize = isAlone
    ? before.unit && before.to === last.from - 1 && value >= 40
    : (before.unit ?? before.cell === last.cell);
  const isSchedule =
    (expected.isPipe ?? value >= 40) &&
    followsSize &&
    IS_SCHEDULE.has(text) &&
    numbers.schedules.length === 0;
  const startsClass =
    expected.hasClass === undefined &&
    value < LOWEST_RATING &&
    !isAlone &&
    CLASSES.some((each) => each.startsWith(text));
  if (!isSchedule && !startsClass) return false;
  if (isSchedule) numbers.schedules.push(text);
  remove(numbers, [last]);
  return true;
}

/** A number that stands where a class would, though no class has it. */
function strayRating({ measures }: Numbers, { bare, mayBeDn }: Line): Measure | undefined {
  const hasOtherSize = ({ from }: Measure) =>
    measures.some((other) => other.unit ?? (other.from < from && other.value >= SMALLEST_SURE_DN));
  return bare.findLast(
    (each) =>
      each.value >= LOWEST_RATING &&
      each.value <= HIGHEST_RATING &&
      !each.isDoubtful &&
      measures.includes(each) &&
      each.value % (each.isAlone ? 25 : 1) === 0 &&
      (!mayBeDn(each) || hasOtherSize(each)),
  );
}

/** Moves the bare angles, classes and schedules out of `measures`. Returns a number that fits nowhere. */
export function placeUnmarked(numbers: Numbers, expected: Expected, label: SizeLabel): string | undefined {
  const all = numbers.measures;
  const hasOneSize = expected.isBend === true || expected.hasClass === true;
  const bare = all.filter((measure, at) => isBare(measure) && (hasOneSize || !isInChain(all, at)));
  if (bare.length === 0) return undefined;
  const line: Line = { all, bare, expected, mayBeDn: ({ value }) => label === 'DN' && isDn(value) };
  if (expected.isBend !== false) takeAngle(numbers, line);
  takeClasses(numbers, line);
  if (numbers.classes.length > 0 || numbers.measures.length < 2 || takeLast(numbers, line)) return undefined;
  return (expected.hasClass ?? numbers.schedules.length === 0) ? strayRating(numbers, line)?.text : undefined;
}
