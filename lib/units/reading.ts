import {
  fixed,
  fixedAsTabulated,
  MM_PER_INCH,
  roundHalfAway,
  sixteenthsText,
  withThousands,
} from './numbers';
import { numberValue } from './typed-text';

export type Unit = 'in' | 'mm';
export type Notation = 'decimal' | 'fraction' | 'mm';

const KG_PER_LB = 0.45359237;
const QUANTITIES = {
  weight: { us: 'lb', metric: 'kg', factor: KG_PER_LB },
  weightPerLength: { us: 'lb/ft', metric: 'kg/m', factor: KG_PER_LB / 0.3048 },
  area: { us: 'ft²', metric: 'm²', factor: 0.09290304 },
  volume: { us: 'US gal', metric: 'L', factor: 3.785411784 },
  torque: { us: 'ft-lb', metric: 'N·m', factor: 1.35582 },
  stress: { us: 'ksi', metric: 'MPa', factor: 6.89476 },
};
export type Quantity = keyof typeof QUANTITIES;

export const MISSING_NOTES = {
  'not-tabulated': 'not tabulated in standard',
  'not-in-app': "not in this app's data",
};

export const CONVERTED_NOTE = 'Millimeters are converted from inches. Studs and wrenches stay in inches.';

export type Length = {
  kind: 'length';
  inches: number;
  decimals: number;
  /** Studs are bought in inches whatever the display unit. */
  staysInInches?: boolean;
  prefix?: '±';
};
export type Reading =
  | Length
  | { kind: Quantity; amount: number; decimals: number }
  | { kind: 'text'; text: string }
  | { kind: 'missing'; reason: keyof typeof MISSING_NOTES };

export const NOT_TABULATED: Reading = { kind: 'missing', reason: 'not-tabulated' };
export const NOT_IN_APP: Reading = { kind: 'missing', reason: 'not-in-app' };

export const inches = (figure: number, decimals = 2): Length => ({
  kind: 'length',
  inches: figure,
  decimals,
});
export const inchesOrGap = (figure: number | undefined, decimals = 2): Reading =>
  figure === undefined ? NOT_IN_APP : inches(figure, decimals);
export const plain = (text: string | number): Reading => ({ kind: 'text', text: String(text) });
export const quantity = (kind: Quantity, amount: number, decimals: number): Reading => ({
  kind,
  amount,
  decimals,
});

function formatLength(length: Length, notation: Notation): string {
  if (notation === 'mm' && !length.staysInInches) return `${fixed(length.inches * MM_PER_INCH, 1)} mm`;
  const sixteenths = notation === 'fraction' ? roundHalfAway(length.inches * 16) : 0;
  if (sixteenths === 0) return `${fixedAsTabulated(length.inches, length.decimals)} in`;
  const moved = Math.abs(sixteenths / 16 - length.inches) - 1e-9;
  const misleads = moved > 0.006 && moved > 0.02 * length.inches;
  const decimal = misleads ? ` (${fixedAsTabulated(length.inches, length.decimals)})` : '';
  return `${sixteenthsText(sixteenths)} in${decimal}`;
}

/** A real amount never reads as zero: small ones get the places that show two digits. */
const placesFor = (amount: number, decimals: number) =>
  amount > 0 && amount < 10 ** -decimals ? Math.min(8, 1 - Math.floor(Math.log10(amount))) : decimals;

/** The one formatter behind tables, captions, screen-reader text and the datasheet. */
export function formatReading(reading: Reading, notation: Notation): string {
  switch (reading.kind) {
    case 'length':
      return (reading.prefix ?? '') + formatLength(reading, notation);
    case 'text':
      return reading.text;
    case 'missing':
      return '—';
    default: {
      const { us, metric, factor } = QUANTITIES[reading.kind];
      const amount = notation === 'mm' ? reading.amount * factor : reading.amount;
      const digits = withThousands(fixed(amount, placesFor(amount, reading.decimals)));
      return `${digits} ${notation === 'mm' ? metric : us}`;
    }
  }
}

/** A gasket or gap that is known by its inch fraction. */
export function thicknessLabel(fraction: string, unit: Unit): string {
  if (fraction === '0') return 'None';
  return unit === 'mm' ? formatLength(inches(numberValue(fraction)), 'mm') : `${fraction} in`;
}
