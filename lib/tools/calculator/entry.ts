import { feetInchesText, sixteenthsText } from '@/lib/units/numbers';
import { MOST_SIXTEENTHS, type Amount } from './evaluate';

/** One number as it is being keyed in. */
export type Entry = {
  isNegative?: boolean;
  /** In sixteenths of a foot, since a fraction may come before the feet mark. */
  feet?: number;
  whole?: number;
  part?: number;
  hasInchMark?: boolean;
  /** A result or the memory, which digits do not extend. */
  fixed?: Amount;
};

const unmarkedPart = ({ whole = 0, part = 0 }: Entry) => whole * 16 + part;
const hasUnmarkedPart = ({ whole, part }: Entry) => whole !== undefined || part !== undefined;

export const isBlank = (entry: Entry) => !entry.fixed && entry.feet === undefined && !hasUnmarkedPart(entry);

export function amountOf(entry: Entry): Amount {
  const { sixteenths, isLength } = entry.fixed ?? {
    sixteenths: (entry.feet ?? 0) * 12 + unmarkedPart(entry),
    isLength: entry.feet !== undefined || entry.hasInchMark === true,
  };
  return { sixteenths: entry.isNegative ? 0 - sixteenths : sixteenths, isLength };
}

function extended(entry: Entry, key: string): Entry | undefined {
  if (key === "'") {
    const takesMark = entry.feet === undefined && !entry.hasInchMark && hasUnmarkedPart(entry);
    return takesMark ? { isNegative: entry.isNegative, feet: unmarkedPart(entry) } : undefined;
  }
  if (key === '"')
    return hasUnmarkedPart(entry) && !entry.hasInchMark ? { ...entry, hasInchMark: true } : undefined;
  if (key.endsWith('/16')) return { ...entry, part: parseInt(key, 10) };
  const takesDigit = entry.part === undefined && !entry.hasInchMark;
  return takesDigit ? { ...entry, whole: (entry.whole ?? 0) * 10 + Number(key) } : undefined;
}

/** Adds a digit, a mark or a fraction. Undefined where the key makes no sense, or passes 99,999 ft. */
export function withKey(entry: Entry, key: string): Entry | undefined {
  const next = extended(entry.fixed ? {} : entry, key);
  return next && Math.abs(amountOf(next).sixteenths) <= MOST_SIXTEENTHS ? next : undefined;
}

export const amountText = ({ sixteenths, isLength }: Amount) =>
  isLength ? feetInchesText(sixteenths) : (sixteenths < 0 ? '−' : '') + sixteenthsText(Math.abs(sixteenths));

export function entryText(entry: Entry): string {
  if (entry.fixed) return amountText(amountOf(entry));
  const feet = entry.feet === undefined ? '' : `${sixteenthsText(entry.feet)}'`;
  const zero = entry.whole === 0 && entry.part ? '0-' : '';
  const inches = hasUnmarkedPart(entry)
    ? zero + sixteenthsText(unmarkedPart(entry)) + (entry.hasInchMark ? '"' : '')
    : '';
  return (entry.isNegative ? '−' : '') + `${feet} ${inches}`.trim();
}
