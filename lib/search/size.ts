import { MM_PER_INCH } from '@/lib/units/numbers';
import { npsValue, sizePhrase, type SizeLabel } from '@/lib/units/size';
import type { Measure } from './measures';
import { pipeSizes } from './tables';

/** `nps` is absent when the size was understood but no such size exists. */
export type Size = {
  nps: string | undefined;
  typed: string;
  inches: number;
  isByDn: boolean;
  isByOd: boolean;
};

const OD_SLACK_MM = 0.16;
const OD_SLACK_IN = 0.006;
const LARGEST_NB_IN_INCHES = 24;

const size = (nps: string | undefined, typed: string, by?: 'dn' | 'od'): Size => ({
  nps,
  typed,
  inches: nps ? npsValue(nps) : Infinity,
  isByDn: by === 'dn',
  isByOd: by === 'od' && nps !== undefined,
});

export const ANY_RUN = size(undefined, 'any run');

/** Lists round an OD in mm to the tenth or to the whole. */
function npsOfMm(mm: number) {
  const slack = Number.isInteger(mm) ? 0.51 : OD_SLACK_MM;
  return pipeSizes().rows.find(({ od }) => Math.abs(od * MM_PER_INCH - mm) <= slack)?.nps;
}
const npsOfInches = (inches: number) =>
  pipeSizes().rows.find(({ od }) => Math.abs(od - inches) <= OD_SLACK_IN)?.nps;

/** The size that a measure names, given its own unit or the one that it shares: "DN 200 x 150". */
export function sizeOf({ text, value, isOd, unit: own }: Measure, shared?: Measure['unit']): Size {
  const { byDn, byInches } = pipeSizes();
  const unit = own ?? shared;
  const isDecimal = text.includes('.') && !text.includes('/');
  if (unit === 'dn' || (unit === 'mm' && !isOd && byDn.has(value))) {
    // Some countries write inch sizes as "2 NB".
    const nps = byDn.get(value) ?? (value <= LARGEST_NB_IN_INCHES ? byInches.get(value) : undefined);
    return size(nps, `DN ${text}`, byDn.has(value) ? 'dn' : undefined);
  }
  const nominal = byInches.get(value);
  if (unit === 'mm') return size(npsOfMm(value), isOd || isDecimal ? `OD ${text} mm` : `${text} mm`, 'od');
  if (!isOd && (nominal || !isDecimal)) return size(nominal, `NPS ${text}`);
  // 4.500 and 10.75 are outside diameters, but 4.5 may be meant for a size.
  const inInches = isOd || /\.\d\d/.test(text) ? npsOfInches(value) : undefined;
  if (inInches || unit === 'inch' || value < 10)
    return size(inInches, isOd ? `OD ${text} in` : `NPS ${text}`, 'od');
  return size(npsOfMm(value), `OD ${text} mm`, 'od');
}

export const sizeWords = (sizes: Size[], label: SizeLabel) =>
  sizes.map(({ nps, typed }) => (nps ? sizePhrase(nps, label) : typed)).join(' × ');
