import { scheduleText } from '@/lib/catalog/axes';
import { MM_PER_INCH } from '@/lib/units/numbers';
import { isDecimal, sizeOf, SMALLEST_SURE_DN, type Measure, type Size } from './measures';
import { wallsOf } from './tables';
import { beside, type Token } from './tokens';

/** `isSure` where the line calls it a wall, or gives it after an x. */
export type Wall = { measure: Measure; isSure: boolean };

const THICKEST_IN = 3;
const THICKEST_MM = 65;

const inchesOf = ({ value, unit, text }: Measure) =>
  unit === 'mm' || (!unit && value > THICKEST_IN && text.includes('.')) ? value / MM_PER_INCH : value;
const isOd = (measure: Measure) =>
  measure.isOd || (measure.value > 48 && !measure.unit) || sizeOf(measure).isByOd;

/** The measure that a word such as LG or THK describes. */
function describedBy(tokens: Token[], index: number, measures: Measure[]): Measure | undefined {
  const word = tokens[index] as Token;
  const before = measures.find(({ to, cell }) => to === index - 1 && cell === word.cell);
  const after = measures.find(({ from, cell }) => from === index + 1 && cell === word.cell);
  if (word.marker === 'length') {
    if (/[=:]/.test(beside(tokens, index, 1)?.lead ?? '')) return after;
    // The L of "316L" and the LG of "6 m LG" belong to a number that is already placed.
    const previous = beside(tokens, index, -1);
    return before ?? (previous?.isNumber || previous?.marker || word.text === 'l' ? undefined : after);
  }
  const thinnest =
    before && after ? (inchesOf(after) < inchesOf(before) ? after : before) : (before ?? after);
  // "Wall" and "WT" also follow a size, as in "1 in wall" and "STD WT 1".
  const isSure =
    thinnest &&
    (word.text.startsWith('th') ||
      isDecimal(thinnest) ||
      (measures.length > 1 && !tokens[index - 1]?.meaning?.schedule));
  return isSure && inchesOf(thinnest) <= THICKEST_IN / 2 ? thinnest : undefined;
}

function looksLikeWall(measure: Measure, before: Measure | undefined, isPipe: boolean): boolean {
  const { value, unit, text } = measure;
  if (measure.isOd || unit === 'dn' || value > (unit === 'inch' ? THICKEST_IN : THICKEST_MM)) return false;
  if (unit === 'mm' && value < SMALLEST_SURE_DN) return true;
  if (!measure.isChained || !before)
    return (
      isDecimal(measure) &&
      (/^[0-2]?\.\d{3}$/.test(text) || !sizeOf(measure).nps) &&
      (unit === 'inch' || value < SMALLEST_SURE_DN)
    );
  if (isOd(before) && !sizeOf(measure).isByOd && (isPipe || isDecimal(measure) || value < SMALLEST_SURE_DN))
    return true;
  if (isDecimal(measure)) return isPipe || /\.\d{3}$/.test(text) || !sizeOf(measure).nps;
  return isPipe && before.unit !== undefined && (value < 1 || unit !== 'inch');
}

/** Takes the lengths and thicknesses out of a line's measures, which leaves the possible sizes. */
export function separateWalls(measures: Measure[], tokens: Token[], isPipe: boolean) {
  const walls: Wall[] = [];
  let sizes = measures.filter(({ unit }) => unit !== 'feet');
  for (let index = 0; index < tokens.length; index++) {
    const marker = tokens[index]?.marker;
    const measure =
      marker === 'length' || marker === 'thickness' ? describedBy(tokens, index, measures) : undefined;
    if (!measure || !sizes.includes(measure)) continue;
    if (marker === 'thickness') walls.push({ measure, isSure: true });
    sizes = sizes.filter((each) => each !== measure);
  }
  if (sizes.length > 1) {
    const thin = sizes.filter((measure, at) => looksLikeWall(measure, sizes[at - 1], isPipe));
    if (thin.length === sizes.length) thin.shift();
    for (const measure of thin) walls.push({ measure, isSure: tokens[measure.from - 1]?.marker === 'by' });
    if (thin.length > 0) sizes = sizes.filter((measure) => !thin.includes(measure));
  }
  return { sizes, walls };
}

/** The schedules whose wall is the one given, in inches or mm, as far as its digits go. */
function schedulesWith(nps: string | undefined, { value, unit, text }: Measure): string[] {
  const inchSlack = /\.\d\d$/.test(text) ? 0.0051 : 0.0011;
  return wallsOf(nps)
    .filter(
      ({ wall }) =>
        (unit !== 'mm' && Math.abs(wall - value) <= inchSlack) ||
        (unit !== 'inch' && Math.abs(wall * MM_PER_INCH - value) <= 0.056),
    )
    .map(({ schedule }) => schedule);
}

const wallText = ({ text, unit }: Measure) =>
  `${text}${unit === 'mm' ? ' mm' : unit === 'inch' ? ' in' : ''} wall`;

function areSameWall(nps: string | undefined, one: string, other: string): boolean {
  const wallOf = (schedule: string) => wallsOf(nps).find((row) => row.schedule === schedule)?.wall;
  return one === other || wallOf(one) === (wallOf(other) ?? 0);
}

/** An outlet is sold as STD or XS, which at small sizes are the very same walls as Schedules 40 and 80. */
const outletWall = (schedule: string, sizes: Size[]) =>
  ['STD', 'XS'].find((other) => sizes.every(({ nps }) => !nps || areSameWall(nps, schedule, other))) ??
  schedule;

/** A way to read a line's wall, and what the screen calls it. */
export type WallChoice = { words: string; schedules: string[] | undefined };

const choiceOf = (schedule: string): WallChoice => ({ words: scheduleText(schedule), schedules: [schedule] });

/** The walls that a line may mean at these sizes. A wall that no schedule has gives a choice with none. */
export function wallChoices(schedules: string[], walls: Wall[], sizes: Size[]): WallChoice[] {
  if (sizes.length > 1) return [...new Set(schedules.map((each) => outletWall(each, sizes)))].map(choiceOf);
  const nps = sizes[0]?.nps;
  const named = schedules
    .filter((each, at) => at === schedules.findIndex((other) => areSameWall(nps, other, each)))
    .map(choiceOf);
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
