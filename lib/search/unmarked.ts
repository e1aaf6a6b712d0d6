import { CLASSES } from '@/lib/catalog/axes';
import type { SizeLabel } from '@/lib/units/size';
import type { Measure } from './measures';
import { IS_CLASS, IS_SCHEDULE, type Numbers } from './numbers';
import { pipeSizes } from './tables';
import { ANGLES } from './terms';

/** What the line's noun says of the numbers that have no mark. With no noun, all three are undefined. */
export type Expected = { isPipe?: boolean; isBend?: boolean; hasClass?: boolean };

const ODD_ANGLES = new Set(['11.25', '15', '22.5', '30', '60']);
const THINNEST_WALL_MM = 1.6;
const LOWEST_RATING = 100;
const HIGHEST_RATING = 20_000;

const isBare = ({ unit, isOd }: Measure) => !unit && !isOd;
const isDn = (measure: Measure | undefined) => pipeSizes().byDn.has(measure?.value ?? 0);

/** One of a pair of DNs, as in "200 x 150", or an OD or a length beside an x. */
function isInChain(measures: Measure[], at: number): boolean {
  const [before, own, after] = [measures[at - 1], measures[at] as Measure, measures[at + 1]];
  if (after?.isChained && isDn(own) && (isDn(after) || after.text.includes('.'))) return true;
  if (!own.isChained || !before) return false;
  const isAfterWall = before.isChained && before.text.includes('.') && before.value > THINNEST_WALL_MM;
  return isAfterWall || before.unit === 'dn' || before.value >= own.value;
}

/** A number that has a cell to itself is more likely a quantity than one that stands among the words. */
const likeliest = (found: Measure[]) =>
  found.length > 1 && found.some(({ isAlone }) => !isAlone) ? found.filter(({ isAlone }) => !isAlone) : found;

/** Moves the bare angles, classes and schedules out of `measures`. Returns a number that fits nowhere. */
export function placeUnmarked(numbers: Numbers, expected: Expected, label: SizeLabel): string | undefined {
  const all = numbers.measures;
  const hasOneSize = expected.isBend === true || expected.hasClass === true;
  const bare = all.filter((measure, at) => isBare(measure) && (hasOneSize || !isInChain(all, at)));
  if (bare.length === 0) return undefined;
  const remove = (taken: Measure[]) => {
    if (taken.length > 0) numbers.measures = numbers.measures.filter((measure) => !taken.includes(measure));
  };

  if (expected.isBend !== false) {
    const isOdd = (each: Measure) =>
      expected.isBend && ODD_ANGLES.has(each.text) && !each.isAlone && each.from > 0;
    let angles = bare.filter(({ text, isAlone }) => ANGLES[text] && (expected.isBend ?? !isAlone));
    if (angles.length + numbers.bends.length === 0 && all.length > 1)
      angles = bare.filter(
        (each) =>
          isOdd(each) &&
          all.some((other) => other !== each && (other.unit ?? other.cell === each.cell)) &&
          !(label === 'DN' && isDn(each)),
      );
    // In "DN: 90 90 elbow" the first is the size, and beside a marked angle a bare one is a quantity.
    const angle = numbers.bends.some((each) => !each.endsWith('D')) ? undefined : likeliest(angles).at(-1);
    if (angle) {
      numbers.bends.push(ANGLES[angle.text] ? angle.text : `${angle.text}°`);
      remove([angle]);
    }
    // A stock code often repeats the angle.
    if (label === 'NPS') remove(angles.filter(({ text }) => numbers.bends.includes(text)));
  }

  const classes = bare.filter(({ text }) => IS_CLASS.has(text));
  if (classes.length > 0) {
    const mayBeSize = (each: Measure) => label === 'DN' && isDn(each);
    const hasClass = expected.hasClass ?? (all.length > 1 && numbers.schedules.length === 0);
    const open = likeliest(classes.filter((each) => hasClass || !mayBeSize(each)));
    const taken =
      numbers.classes.length > 0 ? [] : open.filter((each) => !mayBeSize(each) || each === open.at(-1));
    for (const { text, isAlone, value } of taken)
      (isAlone && !hasClass && value < 2000 && expected.hasClass === false
        ? numbers.looseClasses
        : numbers.classes
      ).push(text);
    remove(classes.filter((each) => taken.includes(each) || !mayBeSize(each)));
  }

  const last = numbers.measures.at(-1);
  const before = numbers.measures.at(-2);
  if (!last || !before || numbers.classes.length > 0) return undefined;
  const isLastBare = bare.includes(last);
  const followsSize = last.isAlone
    ? before.unit && before.to === last.from - 1 && last.value >= 40
    : (before.unit ?? before.cell === last.cell);
  const isPipe = expected.isPipe ?? last.value >= 40;
  if (isLastBare && isPipe && followsSize && IS_SCHEDULE.has(last.text) && numbers.schedules.length === 0) {
    numbers.schedules.push(last.text);
    remove([last]);
  } else if (
    isLastBare &&
    expected.hasClass === undefined &&
    last.value < LOWEST_RATING &&
    CLASSES.some((each) => each.startsWith(last.text)) &&
    !last.isAlone
  )
    // "6 15" is on its way to "6 150".
    remove([last]);
  else if (expected.hasClass ?? numbers.schedules.length === 0) {
    const isRating = (each: Measure) =>
      each.value >= LOWEST_RATING &&
      each.value <= HIGHEST_RATING &&
      !each.isDoubtful &&
      numbers.measures.includes(each) &&
      (each.isAlone ? each.value % 25 === 0 : Number.isInteger(each.value)) &&
      !(
        label === 'DN' &&
        isDn(each) &&
        !numbers.measures.some((other) => other.unit ?? (other.from < each.from && other.value >= 15))
      );
    return bare.findLast(isRating)?.text;
  }
}
