export const MM_PER_INCH = 25.4;

/** Half away from zero. The nudge keeps a tie such as 19.05 from being lost to binary floating point. */
export const roundHalfAway = (value: number) => Math.sign(value) * Math.round(Math.abs(value) + 1e-7) + 0;

export const fixed = (value: number, decimals: number) =>
  (roundHalfAway(value * 10 ** decimals) / 10 ** decimals).toFixed(decimals);

/** The standards print a tie to the even digit: 4-5/8 is 4.62 and 4-7/8 is 4.88. */
export function fixedAsTabulated(value: number, decimals: number): string {
  const scaled = value * 10 ** decimals;
  const isTie = Math.abs(scaled % 1) === 0.5;
  return fixed(isTie ? (2 * Math.round(scaled / 2)) / 10 ** decimals : value, decimals);
}

export const withThousands = (digits: string) =>
  digits.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** What a rounded fraction stands for: 0.62 is 5/8 and 0.16 is 5/32. With no 32nd within 0.01, it is as printed. */
export function trueFraction(printed: number): number {
  const nearest = Math.round(printed * 32) / 32;
  return Math.abs(nearest - printed) <= 0.01 + 1e-9 ? nearest : printed;
}

export const isMultipleOf = (step: number, inches: number) =>
  Math.abs(inches / step - Math.round(inches / step)) < 1e-6;

/** To the nearest 1/64, reduced: 1.5 is "1-1/2". */
export function fractionText(inches: number): string {
  const count = Math.round(inches * 64);
  const whole = Math.floor(count / 64);
  const part = count % 64;
  if (part === 0) return String(whole);
  const commonFactor = part & -part;
  const fraction = `${part / commonFactor}/${64 / commonFactor}`;
  return whole === 0 ? fraction : `${whole}-${fraction}`;
}

export const sixteenthsText = (sixteenths: number) => fractionText(sixteenths / 16);

export const SIXTEENTHS_PER_FOOT = 192;

/** 312 sixteenths is `1' 7-1/2"`. Under a foot there is no feet part. */
export function feetInchesText(sixteenths: number): string {
  const size = Math.abs(sixteenths);
  const feet = Math.floor(size / SIXTEENTHS_PER_FOOT);
  const rest = size % SIXTEENTHS_PER_FOOT;
  const inches = `${feet > 0 && rest > 0 && rest < 16 ? '0-' : ''}${sixteenthsText(rest)}"`;
  return (sixteenths < 0 ? '−' : '') + (feet === 0 ? inches : `${feet}' ${inches}`);
}
