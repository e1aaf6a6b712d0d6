import type { Value } from '@/lib/figures/types';
import { calculated, cited, value } from '@/lib/figures/value';
import { steelNote } from '@/lib/modules/pipe/values';
import { insideDiameter, STEEL_RULE, steelWeight, waterWeight, type Pipe } from '@/lib/parts/pipe';
import { feetInchesText, fixed, MM_PER_INCH, roundHalfAway } from '@/lib/units/numbers';
import { parseLength, type LengthUnit } from '@/lib/units/parse-length';
import { quantity } from '@/lib/units/reading';
import type { Words } from '@/lib/units/words';

const MAX_FEET = 10_000;
const CUBIC_INCHES_PER_GALLON = 231;

export type LengthTotals = { error: string } | { readAs: string; values: Value[] };

export function lengthTotals(pipe: Pipe, typed: string, bareUnit: LengthUnit): LengthTotals {
  const length = parseLength(typed, bareUnit);
  if ('error' in length) return length;
  const feet = length.inches / 12;
  if (feet > MAX_FEET + 1e-9) return { error: 'Enter a length above 0 and up to 10,000 ft (3,048 m)' };

  const by = (rule: Words) => calculated(rule, cited(pipe.standard, pipe));
  const empty = steelWeight(pipe) * feet;
  const area = (Math.PI * pipe.od * length.inches) / 144;
  const gallons = ((Math.PI / 4) * insideDiameter(pipe) ** 2 * length.inches) / CUBIC_INCHES_PER_GALLON;
  const filled = empty + waterWeight(pipe) * feet;
  return {
    readAs: `${feetInchesText(roundHalfAway(length.inches * 16))} (${fixed((length.inches * MM_PER_INCH) / 1000, 3)} m)`,
    values: [
      value('total_filled', 'Water-filled weight', quantity('weight', filled, 1), by('steel + water')),
      value('total_empty', 'Empty weight', quantity('weight', empty, 1), by(STEEL_RULE), {
        note: steelNote(pipe),
      }),
      value('total_area', 'Outside surface area', quantity('area', area, 2), by('π × OD × length')),
      value('total_volume', 'Internal volume', quantity('volume', gallons, 2), by('π/4 × ID² × length')),
    ],
  };
}
