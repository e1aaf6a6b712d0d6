import type { Unit } from '@/lib/units/reading';
import { findMaterial, materialNamed } from './materials';
import { parsePressure, parseTemperature } from './typed-service';

/** What the user has chosen and typed. A class or material from a link may be one that the data lacks. */
export type Form = { class: string; material: string; unit: Unit; temp: string; pressure: string };
export type TypedField = 'temp' | 'pressure';

type Params = Partial<Record<keyof Form | 'group', string | string[]>>;

export function formFromLink(params: Params, usualUnit: Unit): Form {
  const given = (name: keyof Params) => String(params[name] ?? '');
  const [name, group, unit] = [given('material'), given('group'), given('unit')];
  const isUnit = unit === 'in' || unit === 'mm';
  // Any other unit is read as if typed after the number, so that it is never taken for the usual one.
  const typed = (field: TypedField) =>
    isUnit || !unit || !given(field) ? given(field) : `${given(field)} ${unit}`;
  return {
    class: given('class') || '150',
    material:
      materialNamed(name, group)?.material ?? [name, group && `Group ${group}`].filter(Boolean).join(', '),
    unit: isUnit ? unit : usualUnit,
    temp: typed('temp'),
    pressure: typed('pressure'),
  };
}

export const linkParams = (form: Form) => ({
  ...form,
  group: findMaterial(form.material)?.group,
  temp: form.temp || undefined,
  pressure: form.pressure || undefined,
});

const PARSERS = { temp: parseTemperature, pressure: parsePressure };

/** A field that is being typed in shows no error that its next key may clear. */
export function fieldError(form: Form, field: TypedField, isEditing: boolean) {
  const { error, isUnfinished } = PARSERS[field](form[field], form.unit);
  return isUnfinished && isEditing ? undefined : error;
}

/**
 * The same service in the other unit. Text that is no number stays as typed. A field that is unchanged
 * since `earlier` was switched gets its earlier text back, so that switching to and fro never drifts.
 */
export function inUnit(form: Form, unit: Unit, earlier?: Form): Form {
  if (unit === form.unit) return form;
  const converted = (from: Form, field: TypedField, to: Unit) =>
    String(PARSERS[field](from[field], to, from.unit).reading?.amount ?? from[field]);
  const text = (field: TypedField) =>
    earlier?.unit === unit && converted(earlier, field, form.unit) === form[field]
      ? earlier[field]
      : converted(form, field, unit);
  return { ...form, unit, temp: text('temp'), pressure: text('pressure') };
}

/** A wheel's rows. What a link asked for is among them even where it has no rating, so that no other is shown for it. */
export const rowsWith = (known: readonly string[], asked: string) =>
  (known.includes(asked) ? known : [asked, ...known]).map((id) => ({ id, label: id }));
