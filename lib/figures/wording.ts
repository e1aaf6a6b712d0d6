import { STATUSES, type Status } from '@/lib/data/status';
import { isMultipleOf } from '@/lib/units/numbers';
import { formatUnrounded, MISSING_NOTES, type Notation } from '@/lib/units/reading';
import { wordsIn } from '@/lib/units/words';
import type { Basis, Figure, Value } from './types';
import { joinTerms } from './value';

export const isInDoubt = ({ status }: Basis) => status === 'recalled' || status === 'disputed';

export const isUnconfirmed = ({ reading, basis }: Figure) => reading.kind !== 'missing' && isInDoubt(basis);

export const UNCONFIRMED = 'Unconfirmed';

export type Doubt = 'loud' | 'quiet';

/** Nobody cuts to a tolerance, so its mark does not shout over the length that it belongs to. */
export function markOf(figure: Figure): Doubt | undefined {
  if (!isUnconfirmed(figure)) return undefined;
  return figure.reading.kind === 'length' && figure.reading.style === 'tolerance' ? 'quiet' : 'loud';
}

const STATUS_LINES: Record<Status, string> = {
  agreed: 'Matches two or more published tables',
  single: 'From one published table',
  derived: 'Calculated',
  recalled: `${UNCONFIRMED}: not checked against a published table`,
  disputed: `${UNCONFIRMED}: its sources differ`,
};

export function confidenceLine({ status, rule }: Basis, notation: Notation): string {
  if (!rule) return STATUS_LINES[status];
  const calculation = `Calculated: ${wordsIn(rule, notation)}`;
  return status === 'derived' ? calculation : `${STATUS_LINES[status]}. ${calculation}`;
}

/** What a set of figures rests on, in one line: the first one's footing, and whether any other's is weaker. */
export function confidenceSummary(values: readonly Value[], notation: Notation): string {
  const [main] = values;
  if (!main) return '';
  if (main.reading.kind === 'missing') return `${main.label}: ${MISSING_NOTES[main.reading.reason]}`;
  const { status } = main.basis;
  const line = status === 'derived' ? confidenceLine(main.basis, notation) : STATUS_LINES[status];
  const isWeaker = ({ reading, basis }: Value) =>
    reading.kind !== 'missing' && STATUSES.indexOf(basis.status) > STATUSES.indexOf(status);
  return !isUnconfirmed(main) && values.some(isWeaker) ? `${line}, except where marked` : line;
}

/** Said once under a table in millimeters. */
export const convertedNote = (values: readonly Value[]) =>
  'Millimeters are converted from inches.' +
  (values.some(({ reading }) => reading.kind === 'length' && reading.style === 'thread')
    ? ' Bolting keeps its inch sizes.'
    : '');

/** The citation, with the mark of a figure that is calculated or has a single source. */
export function citation({ cite, status }: Basis): string {
  if (status === 'single') return `${cite}, one source`;
  return status === 'derived' && !cite.toLowerCase().includes('calculated') ? `${cite}, calculated` : cite;
}

/** The small print under a label: the datum, then the citation or the reason for a blank. */
export function smallPrint({ note, reading, basis }: Value, notation: Notation): string {
  const words = note && wordsIn(note, notation);
  if (words && reading.kind === 'missing' && reading.reason === 'no-answer') return words;
  return (
    (words ? `${words} · ` : '') +
    (reading.kind === 'missing' ? MISSING_NOTES[reading.reason] : citation(basis))
  );
}

/** A sum term by term: "valve 22.12 in + 2 × ring gap 0.19 in". */
export function termsText({ reading, terms = [], beforeRounding }: Value, notation: Notation): string {
  const working = joinTerms(terms, (each) => {
    const flag = isUnconfirmed(each) ? ` (${UNCONFIRMED})` : '';
    return `${each.label} ${formatUnrounded(each.reading, notation)}${flag}`;
  });
  if (beforeRounding)
    return `${working} = ${formatUnrounded(beforeRounding, notation)}, rounded up to 1/4 in`;
  // A total that is no 32nd is shown rounded, so the working ends on its decimal.
  const isRounded =
    notation === 'fraction' && reading.kind === 'length' && !isMultipleOf(1 / 32, reading.inches);
  return working && isRounded ? `${working} = ${formatUnrounded(reading, notation)}` : working;
}
