import type { Status } from '@/lib/data/schemas';
import { CONVERTED_NOTE, formatReading, MISSING_NOTES, type Notation } from '@/lib/units/reading';
import type { Basis, Value } from './types';
import { joinTerms } from './value';

export const isInDoubt = ({ status }: Basis) => status === 'recalled' || status === 'disputed';

export const isUnconfirmed = ({ reading, basis }: Pick<Value, 'reading' | 'basis'>) =>
  reading.kind !== 'missing' && isInDoubt(basis);

export const UNCONFIRMED = 'Unconfirmed';

const STATUS_LINES: Record<Status, string> = {
  agreed: 'Matches two or more published tables',
  single: 'From one published table',
  derived: 'Calculated',
  recalled: `${UNCONFIRMED}: recalled, with no published table`,
  disputed: `${UNCONFIRMED}: published tables differ`,
};

export function confidenceLine({ status, rule }: Basis): string {
  if (!rule) return STATUS_LINES[status];
  return status === 'derived' ? `Calculated: ${rule}` : `${STATUS_LINES[status]}. Calculated: ${rule}`;
}

/** The one-line form. A sum of firm figures leaves its rule to the list of sources. */
export function confidenceOf({ reading, basis }: Pick<Value, 'reading' | 'basis'>): string {
  if (reading.kind === 'missing') return `This figure is ${MISSING_NOTES[reading.reason]}`;
  return basis.status === 'derived' ? confidenceLine(basis) : STATUS_LINES[basis.status];
}

/** What a set of figures rests on, in one line: the first one's footing, and whether any other differs. */
export function confidenceSummary(values: readonly Value[]): string {
  const [main] = values;
  if (!main) return '';
  return (
    confidenceOf(main) + (!isUnconfirmed(main) && values.some(isUnconfirmed) ? ', except where marked' : '')
  );
}

/** Said once under a table in millimeters. */
export const convertedNote = (_values: readonly Value[]) => CONVERTED_NOTE;

/** The small print under a label: the datum, then the citation or the reason for a blank. */
export const smallPrint = ({ note, reading, basis }: Value) =>
  (note ? `${note} · ` : '') + (reading.kind === 'missing' ? MISSING_NOTES[reading.reason] : basis.cite);

/** A sum term by term: "length 22.12 in + 2 × ring gap 0.19 in". */
export const termsText = ({ terms = [] }: Value, notation: Notation) =>
  joinTerms(terms, (each) => {
    const flag = isUnconfirmed(each) ? ` (${UNCONFIRMED})` : '';
    return `${each.label} ${formatReading(each.reading, notation)}${flag}`;
  });
