import { STATUSES, type Status } from '@/lib/data/schemas';
import { STANDARDS, type Standard } from '@/lib/data/standards';
import { trueFraction } from '@/lib/units/numbers';
import { formatReading, inches, MISSING_NOTES, type Notation, type Reading } from '@/lib/units/reading';
import type { Basis, Detail, Term, Value } from './types';

export const cited = (
  standard: Standard,
  row: { status: Status; sources: string },
  status = row.status,
  rule?: string,
): Basis => ({
  cite: STANDARDS[standard].cite,
  status,
  sources: row.sources,
  rule: status === 'derived' ? rule : undefined,
});

/** A figure of ours. It is never cited to a standard, and is no firmer than its weakest input. */
export function calculated(rule: string, ...inputs: Basis[]): Basis {
  const weakest = Math.max(0, ...inputs.map((input) => STATUSES.indexOf(input.status)));
  const sources = inputs.map((input) => input.sources).join(' ');
  return { cite: 'Calculated', status: STATUSES[weakest] ?? 'derived', sources, rule };
}

export const value = (
  id: string,
  label: string,
  reading: Reading,
  basis: Basis,
  extra?: Pick<Value, 'caption' | 'note' | 'terms'>,
): Value => ({ id, label, reading, basis, ...extra });

export const term = (label: string, of: Pick<Value, 'reading' | 'basis'>, times = 1): Term => ({
  label,
  reading: of.reading,
  basis: of.basis,
  times,
});

const joinTerms = (terms: Term[], text: (term: Term) => string) =>
  terms
    .map((each) => `${each.times < 0 ? '−' : '+'} ${each.times > 1 ? `${each.times} × ` : ''}${text(each)}`)
    .join(' ')
    .slice(2);

/** Adds lengths as the fractions they stand for. Where a term is missing, so is the sum. */
export function sum(
  id: string,
  label: string,
  terms: Term[],
  extra?: Pick<Value, 'caption' | 'note'>,
): Value {
  const rule = joinTerms(terms, (each) => each.label);
  const basis = calculated(rule, ...terms.map((each) => each.basis));
  let total = 0;
  for (const { reading, times, label: name } of terms) {
    if (reading.kind !== 'length')
      return value(id, label, reading, basis, { ...extra, terms, note: `Needs the ${name}` });
    total += times * trueFraction(reading.inches);
  }
  return value(id, label, inches(total), basis, { ...extra, terms });
}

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

/** The small print under a label: the datum, then the citation or the reason for a blank. */
export const smallPrint = ({ note, reading, basis }: Value) =>
  (note ? `${note} · ` : '') + (reading.kind === 'missing' ? MISSING_NOTES[reading.reason] : basis.cite);

export const allValues = (detail: Detail) => [detail.main, ...detail.sections.flatMap((each) => each.values)];

/** A sum term by term: "length 22.12 in + 2 × ring gap 0.19 in". */
export const termsText = ({ terms = [] }: Value, notation: Notation) =>
  joinTerms(terms, (each) => {
    const flag = isUnconfirmed(each) ? ` (${UNCONFIRMED})` : '';
    return `${each.label} ${formatReading(each.reading, notation)}${flag}`;
  });
