import { CLASSES, SCHEDULES } from '@/lib/catalog/axes';
import type { Marker } from './lexicon';
import { isDn, readMeasure, type Measure } from './measures';
import { ANGLES, PIPE, type Term } from './terms';
import { beside, isTag, type Token } from './tokens';

export const IS_CLASS = new Set(CLASSES);
export const IS_SCHEDULE = new Set(SCHEDULES);
const CLASS_OF_PN: Record<string, string> = {
  20: '150',
  50: '300',
  110: '600',
  150: '900',
  260: '1500',
  420: '2500',
};
/** Older names of three classes. They are EN ratings too, so they pass only beside their own class. */
const CLASS_OF_OLD_PN: Record<string, string> = { 'PN 64': '400', 'PN 100': '600', 'PN 250': '1500' };
const CLASS_ISSUERS = new Set<string | undefined>(['ansi', 'asme', 'asa']);
const STEEL_GRADES = new Set('304 309 310 316 317 321 347 410 420 625 825 904 2205 2507 4130'.split(' '));
const LINE_PIPE_GRADES = new Set('42 46 52 56 60 65 70 80'.split(' '));
const MEASURE_MARKS = new Set<Marker | undefined>([
  'inch',
  'nps',
  'dn',
  'mm',
  'od',
  'by',
  'pound',
  'feet',
  'thickness',
  'length',
]);
/** "CL 2" after a material is its grade, not a pressure class. */
const LOWEST_CLASS = 25;

/** What a line's numbers have turned out to be. A number that is in none of these is harmless. */
export type Numbers = {
  classes: string[];
  /** Alone in a cell, where they are quantities unless the part must have a class. */
  looseClasses: string[];
  schedules: string[];
  /** Ratings of other standards, as the screen names them: "PN 16". */
  otherRatings: string[];
  /** Working pressures, which matter only where the line gives no class. */
  pressures: { value: string; unit: string }[];
  /** Marked angles and bend radii: "90", "30°", "5D". */
  bends: string[];
  ring?: string;
  /** Whatever may be a size, a wall, or a class or angle that has no mark. */
  measures: Measure[];
};

/** A number with its neighbors in the cell. `previous` is absent when an earlier number has used it. */
type Spot = {
  tokens: Token[];
  index: number;
  token: Token;
  text: string;
  previous: Token | undefined;
  next: Token | undefined;
  beyond: Token | undefined;
  noun: Term | undefined;
  /** The number before it was part of a code, and a hyphen, slash or dot ties the two. */
  continuesCode: boolean;
};

/** Claims a number, and returns how many further tokens it used; or passes, with undefined. */
type Rule = (spot: Spot, found: Numbers) => number | undefined;

const hasSizeMark = ({ next, beyond }: Spot) =>
  next?.marker === 'inch' ||
  next?.marker === 'mm' ||
  (next?.marker === 'dn' && (next.text !== 'dn' || !beyond?.isNumber));
const isMarked = (spot: Spot) => hasSizeMark(spot) || spot.next?.marker === 'pound';
const isUnknown = (token: Token | undefined) => token !== undefined && !token.isNumber && !token.meaning;

/** "API 600", "GR 6", "QTY 2", "ASME 36.10", "A 105". */
const reference: Rule = (spot) => {
  const { previous, next, text } = spot;
  if (isMarked(spot) || next?.marker === 'by' || (next?.text === 'a' && previous?.text !== 'api'))
    return undefined;
  if (previous?.marker === 'before') return 0;
  const isNumbered = Number(text) > 48 || (Number(text) > 10 && text.includes('.'));
  return previous?.marker === 'issuer' &&
    isNumbered &&
    !IS_CLASS.has(text) &&
    !ANGLES[text] &&
    !isDn(Number(text))
    ? 0
    : undefined;
};

/** "sch 40", "s/10s", "40s", "40 sch", and a second wall, as in "sch 40 x 80". */
const schedule: Rule = (spot, found) => {
  const { tokens, index, text, previous, next, beyond } = spot;
  const isListed = IS_SCHEDULE.has(text);
  // Korean lists write Schedule 40 as #40.
  const isWeakPrefix =
    previous?.text === 's' ||
    previous?.text === 'sc' ||
    (previous?.text === '#' && tokens[index - 2] !== undefined && Number(text) >= 10);
  const hasPrefix = !hasSizeMark(spot) && (isWeakPrefix ? isListed : previous?.marker === 'schedule');
  const isInCode = spot.token.lead === '' && isUnknown(previous);
  const isStainless =
    next?.text === 's' &&
    IS_SCHEDULE.has(`${text}S`) &&
    (next.lead === '' || (hasPrefix && !beyond?.isNumber)) &&
    !isInCode;
  const hasSuffix =
    next?.marker === 'schedule' &&
    isListed &&
    !beyond?.meaning?.schedule &&
    !(beyond?.isNumber && IS_SCHEDULE.has(beyond.text));
  if (!hasPrefix && !isStainless && (!hasSuffix || previous?.marker === 'dn' || isInCode)) return undefined;
  found.schedules.push(isStainless ? `${text}S` : text);
  const used = isStainless || !hasPrefix ? 1 : 0;
  const toSecond =
    tokens[index + used + 1]?.marker === 'by' ? 2 : tokens[index + used + 1]?.lead === '/' ? 1 : 0;
  const second = toSecond > 0 ? tokens[index + used + toSecond] : undefined;
  const unit = tokens[index + used + toSecond + 1]?.marker;
  if (
    !second?.isNumber ||
    !IS_SCHEDULE.has(second.text) ||
    (unit && unit !== 'schedule' && unit !== 'issuer')
  )
    return used;
  if (unit !== 'schedule') found.schedules.push(second.text);
  return unit === 'schedule' ? used : used + toSecond;
};

/** "PN 16", "10K", "1000 WOG". */
const otherRating: Rule = (spot, found) => {
  const { text, previous, next, token } = spot;
  if (previous?.marker === 'pn' && text.length < 4) {
    const same = CLASS_OF_PN[text];
    if (same) found.classes.push(same);
    else found.otherRatings.push(`PN ${text}`);
    return next?.isNumber && next.lead === '/' ? 1 : 0;
  }
  if (token.lead === '' && (isUnknown(previous) || previous?.marker === 'issuer')) return undefined;
  if (next?.text === 'k' && text.length <= 2 && !IS_CLASS.has(`${text}000`))
    found.otherRatings.push(`${text}K`);
  else if (next?.marker === 'pressure') found.pressures.push({ value: text, unit: next.text });
  else return undefined;
  return 1;
};

/** "class 300", "CL300", "#300", "CL 900/1500". A lone "c" counts only before a real class. */
const classByPrefix: Rule = (spot, found) => {
  const { text, previous, next, beyond } = spot;
  const marker = previous?.marker;
  if ((marker !== 'class' && marker !== 'pound') || hasSizeMark(spot)) return undefined;
  // "HT# 4471" and "PO#77" are references.
  if (
    marker === 'pound' &&
    previous?.lead === '' &&
    isUnknown(spot.tokens[spot.index - 2]) &&
    !IS_CLASS.has(text)
  )
    return 0;
  if (previous?.text === 'c' && !IS_CLASS.has(text)) return spot.token.lead === '' ? 0 : undefined;
  if (next?.marker === 'thousand' && IS_CLASS.has(`${text}000`)) return undefined;
  if (!(Number(text) >= LOWEST_CLASS)) return 0;
  found.classes.push(text);
  if (next?.lead === '/' && IS_CLASS.has(next.text)) found.classes.push(next.text);
  return next?.marker === 'pound' && beyond?.lead !== '' ? 1 : 0;
};

/** "R45", "R-45", "RX 45". On any other part it is only the ring that the part takes. */
const ring: Rule = (spot, found) => {
  const { text, previous, next } = spot;
  const isRing =
    previous?.marker === 'ring' && /^[1-9]\d\d?$/.test(text) && !isMarked(spot) && next?.lead !== '';
  const isInCode = previous?.lead === '' && spot.tokens[spot.index - 2]?.isNumber;
  if (!isRing || isInCode || (spot.token.lead === ' ' && IS_CLASS.has(text))) return undefined;
  found.ring = previous.text.toUpperCase() + text;
  return 0;
};

/** "A105", "CF8M", "A333-6", "X52", "316L", "13CR". */
const code: Rule = (spot) => {
  const { tokens, index, token, text, previous, next } = spot;
  const marker = previous?.marker;
  if (IS_CLASS.has(text) && marker === 'issuer' && CLASS_ISSUERS.has(previous?.text)) return undefined;
  const isPlainWord = previous?.isNumber === false && !previous.meaning?.terms && !previous.meaning?.schedule;
  if (
    token.lead === '' &&
    isPlainWord &&
    !MEASURE_MARKS.has(marker) &&
    previous.text < '~' &&
    !isMarked(spot)
  )
    return 0;
  if (previous?.meaning?.terms && !isMarked(spot) && isTag(tokens, index - 1)) return 0;
  if (isMarked(spot) || marker === 'dn' || marker === 'nps') return undefined;
  if (marker === 'by')
    return token.lead === '' && previous?.lead !== '' && LINE_PIPE_GRADES.has(text) && next?.text !== 'a'
      ? 0
      : undefined;
  const isTied = spot.continuesCode || (token.lead === '-' && isUnknown(previous));
  if (isTied && !IS_CLASS.has(text) && next?.marker !== 'by' && next?.text !== 'a' && !text.includes('/'))
    return 0;
  const startsCode =
    next?.lead === '' &&
    !next.isNumber &&
    ((isUnknown(next) && next.text < '~') || next.text === 'cr' || next.text === 'l');
  return startsCode || STEEL_GRADES.has(text) || /^1\.[04]\d{3}$/.test(text) ? 0 : undefined;
};

/** "300#", "300 class", "3M", "900/1500#". In "150 #300" and "2 class 300" the mark is the next number's. */
const classBySuffix: Rule = ({ tokens, index, token, text, previous, next, beyond, noun }, found) => {
  const marker = previous?.marker === 'dn' ? undefined : next?.marker;
  const pointsOn =
    beyond?.isNumber &&
    (marker === 'pound'
      ? beyond.lead === '' && next?.lead !== ''
      : Number(beyond.text) >= 75 && !tokens[index + 3]?.marker);
  const isClass =
    marker === 'pound' ? Number(text) >= LOWEST_CLASS : marker === 'class' && IS_CLASS.has(text);
  if (isClass && !pointsOn) {
    if (token.lead === '/' && previous && IS_CLASS.has(previous.text)) found.classes.push(previous.text);
    found.classes.push(text);
  } else if (
    marker === 'thousand' &&
    IS_CLASS.has(`${text}000`) &&
    noun !== PIPE &&
    next?.cell === token.cell
  )
    found.classes.push(`${text}000`);
  else return undefined;
  return 1;
};

/** "90 deg", "30°", "45'", "5D". A temperature is not an angle. */
const bend: Rule = ({ text, next, beyond, noun }, found) => {
  const isTypedDegree = next?.text === "'" && ANGLES[text] && noun && noun !== PIPE;
  if (next?.marker !== 'degree' && !isTypedDegree) return undefined;
  const isTemperature = (beyond?.text === 'c' || beyond?.text === 'f') && !ANGLES[text];
  const isRadius = next.text === 'd' && Number(text) <= 10;
  if (!isTemperature && Number(text) <= 180)
    found.bends.push(isRadius ? `${text}D` : ANGLES[text] ? text : `${Number(text)}°`);
  return 1;
};

/** "4 ea", "12 m", "125-250 AARH", "Ra 3.2". */
const otherMeasure: Rule = (spot) => {
  const { token, previous, next, beyond } = spot;
  if (previous?.marker === 'dn' || previous?.marker === 'nps' || isMarked(spot)) return undefined;
  const startsRange = next?.isNumber && (next.lead.includes('-') || next.lead === '/' || next.lead === '~');
  if (startsRange && beyond?.marker === 'finish') return 2;
  if (previous?.marker === 'finish' && (startsRange || token.text === '125' || token.text.includes('.')))
    return startsRange ? 1 : 0;
  if (token.text === '125' && next?.text === '250' && !previous?.marker) return 1;
  const marker = next?.marker;
  if (marker === 'length' && Number(token.text) >= 100) return 1;
  return marker === 'after' ||
    marker === 'thousand' ||
    marker === 'finish' ||
    (marker === 'pound' && next?.text !== '#')
    ? 1
    : undefined;
};

const RULES = [
  reference,
  schedule,
  otherRating,
  classByPrefix,
  ring,
  code,
  classBySuffix,
  bend,
  otherMeasure,
];
const TIES = new Set(['-', '/', '.']);

/** Sorts a line's numbers by the words on either side. The first rule to claim a number has it. */
export function readNumbers(tokens: Token[], noun: Term | undefined): Numbers {
  const found: Numbers = {
    classes: [],
    looseClasses: [],
    schedules: [],
    otherRatings: [],
    pressures: [],
    bends: [],
    measures: [],
  };
  const namedSchedules: string[] = [];
  let spent = -1;
  let codeEnd = -2;
  let asideCell = -1;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] as Token;
    const after = tokens[index + 1];
    if (!token.isNumber) {
      if (token.meaning?.schedule) namedSchedules.push(token.meaning.schedule);
      else if (token.marker === 'aside') asideCell = token.cell;
      else if (token.marker === 'table' && after?.text.length === 1 && !after.isNumber)
        found.otherRatings.push(`Table ${after.text.toUpperCase()}`);
      continue;
    }
    if (index <= spent) continue;
    // A unit may have a column of its own.
    const isUnitCell = after?.marker !== undefined && tokens[index + 2]?.cell !== after.cell;
    const spot: Spot = {
      tokens,
      index,
      token,
      text: token.text,
      previous: index - 1 > spent ? beside(tokens, index, -1) : undefined,
      next: after?.cell === token.cell || isUnitCell ? after : undefined,
      beyond: beside(tokens, index, 2),
      noun,
      continuesCode: codeEnd === index - 1 && TIES.has(token.lead),
    };
    let used: number | undefined;
    for (const rule of RULES) {
      used = rule(spot, found);
      if (used === undefined) continue;
      if (rule === code || rule === reference) codeEnd = index;
      break;
    }
    if (used === undefined) {
      const measure = readMeasure(tokens, index, spot.previous, spot.next, found.measures.at(-1));
      if (asideCell === token.cell) measure.isDoubtful = true;
      found.measures.push(measure);
      spent = measure.to;
    } else spent = index + used;
  }
  found.schedules.push(...namedSchedules);
  found.otherRatings = found.otherRatings.filter((pn) => !found.classes.includes(CLASS_OF_OLD_PN[pn] ?? ''));
  return found;
}
