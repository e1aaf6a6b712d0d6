import { MM_PER_INCH } from '@/lib/units/numbers';
import type { Measure } from './measures';
import { sizeOf } from './size';
import { wallsOf } from './tables';
import { beside, type Token } from './tokens';

/** `isSure` where the line calls it a wall, or gives it after an x. */
export type Wall = { measure: Measure; isSure: boolean };

const THICKEST_IN = 3;
const THICKEST_MM = 65;
const SMALLEST_DN_IN_MM = 15;

const inchesOf = ({ value, unit, text }: Measure) =>
  unit === 'mm' || (!unit && value > THICKEST_IN && text.includes('.')) ? value / MM_PER_INCH : value;
const isDecimal = ({ text }: Measure) => text.includes('.') && !text.includes('/');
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
  if (unit === 'mm' && value < SMALLEST_DN_IN_MM) return true;
  if (!measure.isChained || !before)
    return (
      isDecimal(measure) &&
      (/^[0-2]?\.\d{3}$/.test(text) || !sizeOf(measure).nps) &&
      (unit === 'inch' || value < SMALLEST_DN_IN_MM)
    );
  if (isOd(before) && !sizeOf(measure).isByOd && (isPipe || isDecimal(measure) || value < SMALLEST_DN_IN_MM))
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
export function schedulesWith(nps: string | undefined, { value, unit, text }: Measure): string[] {
  const inchSlack = /\.\d\d$/.test(text) ? 0.0051 : 0.0011;
  return wallsOf(nps)
    .filter(
      ({ wall }) =>
        (unit !== 'mm' && Math.abs(wall - value) <= inchSlack) ||
        (unit !== 'inch' && Math.abs(wall * MM_PER_INCH - value) <= 0.056),
    )
    .map(({ schedule }) => schedule);
}

export const wallText = ({ text, unit }: Measure) =>
  `${text}${unit === 'mm' ? ' mm' : unit === 'inch' ? ' in' : ''} wall`;
