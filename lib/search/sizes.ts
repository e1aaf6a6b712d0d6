import { PIPE_SIZES } from '@/lib/data/pipe';
import { once } from '@/lib/memoize';
import { npsValue } from '@/lib/units/size';
import { numberValue } from '@/lib/units/typed-text';

/** A number that may be a size, with what the words round it said. */
export type SizeMention = {
  text: string;
  unit: 'inch' | 'dn' | 'mm' | undefined;
  /** It follows an x. */
  isChained: boolean;
};

/** `nps` is absent when the size was understood but no such size exists. */
export type Size = { nps: string | undefined; typed: string; inches: number };

const knownSizes = once(() => ({
  byInches: new Map(PIPE_SIZES.rows().map(({ nps }) => [npsValue(nps), nps])),
  byDn: new Map(PIPE_SIZES.rows().map(({ nps, dn }) => [String(dn), nps])),
}));

/** "1½" pasted as plain text. */
const FLATTENED = /^([1-3])(1\/[24])$/;
const LARGEST_PLAUSIBLE = 80;
const SMALLEST_BARE_DN = 15;

export const npsOfDn = (text: string) => knownSizes().byDn.get(text);

export function inchSize(text: string): Size {
  const inches = numberValue(text.length === 4 ? text.replace(FLATTENED, '$1-$2') : text);
  return { nps: knownSizes().byInches.get(inches), typed: `NPS ${text}`, inches };
}

function dnSize(text: string): Size {
  const nps = npsOfDn(text);
  if (nps) return { nps, typed: `DN ${text}`, inches: npsValue(nps) };
  // Some countries write inch sizes as "2 NB".
  const inInches = inchSize(text);
  return inInches.nps && inInches.inches <= 24
    ? inInches
    : { nps: undefined, typed: `DN ${text}`, inches: Infinity };
}

function sizeOf({ text, unit }: SizeMention, bareIsDn: boolean): Size | undefined {
  const isDn = Number(text) >= SMALLEST_BARE_DN && npsOfDn(text) !== undefined;
  if (unit === 'dn' || (isDn && (unit === 'mm' || (!unit && bareIsDn)))) return dnSize(text);
  if (unit === 'mm') return undefined;
  const size = inchSize(text);
  return unit || size.inches < LARGEST_PLAUSIBLE || text.includes('/') ? size : undefined;
}

/** `second` is sure when an x joined the two, and otherwise counts only for a part that has two sizes. */
export type Sizes = { first?: Size; second?: Size; isPair: boolean };

const strength = (mention: SizeMention, size: Size) =>
  (mention.unit === 'inch' || mention.unit === 'dn' ? 2 : 0) +
  (size.nps ? (mention.unit === 'mm' ? 0.5 : 1) : 0);

/** Picks the size, or the two, that a query is about. Marked sizes beat bare numbers. */
export function readSizes(mentions: SizeMention[], bareIsDn: boolean): Sizes {
  const chains: { sizes: Size[]; strength: number }[] = [];
  for (let start = 0, end = 1; start < mentions.length; start = end++) {
    while (mentions[end]?.isChained) end++;
    const chain = mentions.slice(start, end);
    // In "DN 200 x 150" one marker serves both.
    const unit = chain.find((mention) => mention.unit)?.unit;
    const found = { sizes: [] as Size[], strength: 0 };
    for (const mention of chain) {
      const marked = mention.unit || !unit ? mention : { ...mention, unit };
      const size = sizeOf(marked, bareIsDn);
      if (!size) continue;
      found.sizes.push(size);
      found.strength = Math.max(found.strength, strength(marked, size) + (found.sizes.length > 1 ? 2 : 0));
    }
    if (found.sizes.length > 0) chains.push(found);
  }
  if (chains.length > 1) chains.sort((a, b) => b.strength - a.strength);
  const [best, runnerUp] = chains;
  if (!best) return { isPair: false };
  if (best.sizes.length > 1) {
    best.sizes.sort((a, b) => b.inches - a.inches);
    return { first: best.sizes[0], second: best.sizes.at(-1), isPair: true };
  }
  const second = runnerUp?.sizes[0];
  return { first: best.sizes[0], second: second?.nps ? second : undefined, isPair: false };
}
