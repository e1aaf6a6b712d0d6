import { parseLength } from '@/lib/units/parse-length';
import type { Unit } from '@/lib/units/reading';
import type { Clues } from './identify';

export const ANY = 'any';
export const BLANK_FORM = { length: '', type: ANY, ends: ANY, boltCount: '', flangeOd: '' };
export type Form = typeof BLANK_FORM;
type Errors = Partial<Record<keyof Form, string>>;

/** Reads the Identify form. There are clues only when a length is given and every field is readable. */
export function readForm(form: Form, unit: Unit): { clues?: Clues; errors: Errors } {
  const errors: Errors = {};
  function lengthIn(field: 'length' | 'flangeOd') {
    if (form[field].trim() === '') return undefined;
    const parsed = parseLength(form[field], unit);
    if ('inches' in parsed) return parsed.inches;
    errors[field] = parsed.error;
  }
  const length = lengthIn('length');
  const flangeOd = lengthIn('flangeOd');
  const bolts = form.boltCount.trim();
  const boltCount =
    bolts === '' ? undefined : Number(/^(\d{1,3})\s*(bolts?|studs?|holes?)?$/i.exec(bolts)?.[1]);
  if (boltCount !== undefined && !(boltCount > 0 && boltCount % 4 === 0))
    errors.boltCount = 'Bolts come in fours: 4, 8, 12 and so on';

  if (length === undefined || Object.keys(errors).length > 0) return { errors };
  const known = (choice: string) => (choice === ANY ? undefined : choice);
  return { errors, clues: { length, flangeOd, boltCount, type: known(form.type), ends: known(form.ends) } };
}
