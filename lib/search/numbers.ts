import { CLASSES, SCHEDULES } from '@/lib/catalog/axes';
import { lexicon } from './lexicon';
import { mentionAt, type Mention } from './mentions';
import { npsOfDn } from './sizes';
import type { Term } from './terms';
import { markerOf, type Token } from './tokens';

const IS_CLASS = new Set(CLASSES);
export const IS_SCHEDULE = new Set(SCHEDULES);
const ANGLES = new Set(['45', '90', '180']);
/** "CL 2" after a material is its grade, not a pressure class. */
const LOWEST_CLASS = 25;

/** What a query's numbers have turned out to be. */
export type Numbers = {
  class?: string;
  schedule?: string;
  angles: Term[];
  bareClasses: Mention[];
  mentions: Mention[];
};

/** A number with its neighbors. `previous` is absent when an earlier number has used it. */
type Spot = { tokens: Token[]; index: number; token: Token; previous?: Token; next?: Token; beyond?: Token };

/** Claims a number, and returns how many further tokens it used; or passes, with undefined. */
type Rule = (spot: Spot, found: Numbers) => number | undefined;

const isInchMarked = ({ next }: Spot) => markerOf(next) === 'inch';
const isUnknownWord = (token: Token | undefined) => token !== undefined && !token.isNumber && !token.meaning;

/** "API 600", "GR 6", "QTY 2". */
const otherStandard: Rule = (spot) =>
  markerOf(spot.previous) === 'before' && !isInchMarked(spot) && markerOf(spot.next) !== 'pound'
    ? 0
    : undefined;

/** "sch 40", "s/10s", "40s", "40 sch". */
const schedule: Rule = (spot, found) => {
  const { tokens, index, token, previous, next, beyond } = spot;
  const isListed = IS_SCHEDULE.has(token.text);
  const hasPrefix =
    markerOf(previous) === 'schedule' && !isInchMarked(spot) && (previous?.text !== 's' || isListed);
  const isInCode = token.isJoined && isUnknownWord(previous);
  const isStainless =
    next?.text === 's' && IS_SCHEDULE.has(`${token.text}S`) && (next.isJoined || hasPrefix) && !isInCode;
  const hasSuffix =
    markerOf(next) === 'schedule' && isListed && !beyond?.isNumber && !beyond?.meaning?.schedule;
  if (!hasPrefix && !isStainless && (!hasSuffix || markerOf(previous) === 'dn')) return undefined;
  found.schedule ??= isStainless ? `${token.text}S` : token.text;
  const used = isStainless || !hasPrefix ? 1 : 0;
  // A reducer's second wall, as in "sch 40 x 80", is not a size.
  const hasSecondWall =
    markerOf(tokens[index + used + 1]) === 'by' && Number(tokens[index + used + 2]?.text) >= 10;
  return hasSecondWall ? used + 2 : used;
};

/** "class 300", "CL300", "#300". A lone "c" counts only before a real class. */
const classByPrefix: Rule = (spot, found) => {
  const { token, previous, next } = spot;
  const marker = markerOf(previous);
  if ((marker !== 'class' && marker !== 'pound') || isInchMarked(spot)) return undefined;
  if (previous?.text === 'c' && !IS_CLASS.has(token.text)) return token.isJoined ? 0 : undefined;
  if (!(Number(token.text) >= LOWEST_CLASS)) return marker === 'class' ? 0 : undefined;
  found.class ??= token.text;
  return marker === 'class' && markerOf(next) === 'pound' ? 1 : 0;
};

/** "A105", "CF8M". */
const endOfCode: Rule = ({ token, previous }) => {
  const { terms, marker, schedule: wall } = previous?.meaning ?? {};
  return token.isJoined && previous?.isNumber === false && !terms && !marker && !wall ? 0 : undefined;
};

/** "300#", "300 class", "3M". In "150 #300" and "2 class 300" the marker belongs to the number after it. */
const classBySuffix: Rule = ({ token: { text }, previous, next, beyond }, found) => {
  const marker = markerOf(previous) === 'dn' ? undefined : markerOf(next);
  const pointsOn = beyond?.isNumber && IS_CLASS.has(beyond.text) && (marker !== 'pound' || beyond.isJoined);
  const isClass =
    marker === 'pound' ? Number(text) >= LOWEST_CLASS : marker === 'class' && IS_CLASS.has(text);
  if (isClass && !pointsOn) found.class ??= text;
  else if (marker === 'thousand' && IS_CLASS.has(`${text}000`)) found.class ??= `${text}000`;
  else return undefined;
  return 1;
};

/** The size before the x that this number follows. */
function pairedWith({ tokens, index }: Spot, { mentions }: Numbers): Mention | undefined {
  const last = mentions.at(-1);
  return last?.to === index - 2 && markerOf(tokens[index - 1]) === 'by' ? last : undefined;
}

/** 90 is an elbow's angle, unless it is marked as DN 90. */
const angle: Rule = (spot, found) => {
  if (!ANGLES.has(spot.token.text)) return undefined;
  const markers = [markerOf(spot.previous), markerOf(spot.next), pairedWith(spot, found)?.unit];
  if (markers.includes('dn') || markers[1] === 'mm') return undefined;
  found.angles.push(...(lexicon().meanings.get(spot.token.text)?.terms ?? []));
  return 0;
};

/** "20 ft", "4 ea", "12 m", "316L". */
const otherMeasure: Rule = ({ previous, next }) => {
  const marker = markerOf(next);
  const isMeasure = marker === 'after' || marker === 'thousand' || marker === 'degree';
  const startsCode = next?.isJoined && isUnknownWord(next) && next.text.length < 3;
  return (isMeasure && markerOf(previous) !== 'dn') || startsCode ? 0 : undefined;
};

/** A bare 150 is a class, except as one of a pair of DNs: "200 x 150". */
const sizeOrBareClass: Rule = (spot, found) => {
  const { tokens, index, token, previous, next, beyond } = spot;
  const mention = mentionAt(tokens, index, markerOf(previous), found.mentions.at(-1));
  if (!mention) return 0;
  const startsPair = markerOf(next) === 'by' && npsOfDn(token.text) && npsOfDn(beyond?.text ?? '');
  const larger = pairedWith(spot, found);
  const endsPair = larger && (larger.unit === 'dn' || Number(larger.text) >= Number(token.text));
  const isClass = !mention.unit && IS_CLASS.has(mention.text) && !startsPair && !endsPair;
  (isClass ? found.bareClasses : found.mentions).push(mention);
  return mention.to - index;
};

const RULES = [
  otherStandard,
  schedule,
  classByPrefix,
  endOfCode,
  classBySuffix,
  angle,
  otherMeasure,
  sizeOrBareClass,
];

/** Sorts a query's numbers by the words on either side. The first rule to claim a number has it. */
export function readNumbers(tokens: Token[]): Numbers {
  const found: Numbers = { angles: [], bareClasses: [], mentions: [] };
  let spent = -1;
  tokens.forEach((token, index) => {
    if (!token.isNumber || index <= spent) return;
    const previous = index - 1 > spent ? tokens[index - 1] : undefined;
    const spot = { tokens, index, token, previous, next: tokens[index + 1], beyond: tokens[index + 2] };
    for (const rule of RULES) {
      const used = rule(spot, found);
      if (used === undefined) continue;
      spent = index + used;
      break;
    }
  });
  return found;
}
