import { SIXTEENTHS_PER_FOOT } from '@/lib/units/numbers';

export const MOST_SIXTEENTHS = 99_999 * SIXTEENTHS_PER_FOOT;

export const MOST_DECIMALS = 5;
const OVER_LIMIT = 'Over the limit of 99,999 ft.';

export type Operator = '+' | '−' | '×' | '÷';

/** In sixteenths: of an inch when it is a length. Only a keyed decimal is not a whole number of them. */
export type Amount = { sixteenths: number; isLength: boolean };

/** The first step's operator is +. */
export type Step = { operator: Operator; amount: Amount };

export type Outcome = { amount: Amount } | { refusal: string } | { error: string };

/** An exact product, in sixteenths. `power` is 1 for a length and 0 for a plain number. */
type Product = { top: bigint; bottom: bigint; power: number; hasLength: boolean };

const magnitude = (value: bigint) => (value < 0n ? -value : value);

function roundedHalfAway(top: bigint, bottom: bigint): number {
  const size = Number((2n * magnitude(top) + magnitude(bottom)) / (2n * magnitude(bottom)));
  return top < 0n !== bottom < 0n ? 0 - size : size;
}

/** × and ÷ bind first. Everything stays exact, and is rounded once at the end. */
export function evaluate(steps: Step[]): Outcome {
  const products: Product[] = [];
  for (const { operator, amount } of steps) {
    const scale = Number.isInteger(amount.sixteenths) ? 1 : 10 ** MOST_DECIMALS;
    const [value, per] = [BigInt(Math.round(amount.sixteenths * scale)), BigInt(scale)];
    const power = Number(amount.isLength);
    const last = products.at(-1);
    if (!last || operator === '+' || operator === '−') {
      products.push({
        top: operator === '−' ? -value : value,
        bottom: per,
        power,
        hasLength: amount.isLength,
      });
      continue;
    }
    const divides = operator === '÷';
    if (divides && value === 0n) return { error: 'Cannot divide by zero.' };
    last.top *= divides ? 16n * per : value;
    last.bottom *= divides ? value : 16n * per;
    last.power += divides ? -power : power;
    last.hasLength ||= amount.isLength;
    if (last.power > 1)
      return { refusal: 'A length times a length is an area. Leave the marks off one of them.' };
    if (last.power < 0)
      return { refusal: 'A plain number cannot be divided by a length. Mark both, or neither.' };
  }

  const hasRatio = products.some(({ power, hasLength }) => power === 0 && hasLength);
  const hasLength = products.some(({ power }) => power === 1);
  if (hasRatio && hasLength)
    return { refusal: 'A length over a length is a plain number, and cannot be added to a length.' };
  const total = products.reduce(
    (sum, { top, bottom }) => ({ top: sum.top * bottom + top * sum.bottom, bottom: sum.bottom * bottom }),
    { top: 0n, bottom: 1n },
  );
  const sixteenths = roundedHalfAway(total.top, total.bottom);
  if (Math.abs(sixteenths) > MOST_SIXTEENTHS) return { error: OVER_LIMIT };
  // Unmarked numbers are inches beside + and −, or alone.
  return {
    amount: { sixteenths, isLength: hasLength || (!hasRatio && (products.length > 1 || steps.length === 1)) },
  };
}
