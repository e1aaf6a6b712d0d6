import { isIronClass, IRON_WARNING } from '@/lib/parts/iron';
import type { Unit } from '@/lib/units/reading';
import type { Form } from './form';
import { findMaterial, type Material } from './materials';
import { ratedClasses } from './rating';
import { parsePressure, parseTemperature } from './typed-service';

/** A flange that has ratings, and the unit to give them in. */
export type Rated = { material: Material; class: string; unit: Unit };

/** A temperature or a pressure that is not typed, or cannot be read, is never assumed. */
export type Service = Rated & { degrees?: number; gauge?: number };

type Refusal = { title: string; text: string };

function whyUnrated(pressureClass: string): string {
  if (isIronClass(pressureClass)) return IRON_WARNING;
  return pressureClass === '75'
    ? "Class 75 is a B16.47 class, and its rating is not in this app's data. Do not scale it from another class."
    : `These ratings are for flange Classes ${ratedClasses().join(', ')}. Choose one of them.`;
}

export function serviceOf(form: Form): { service?: Service; refusal?: Refusal } {
  const material = findMaterial(form.material);
  if (!material) {
    const text = `“${form.material}” does not name one material in this app's data. Choose one from the list.`;
    return { refusal: { title: 'No rating for this material', text } };
  }
  if (!ratedClasses().includes(form.class))
    return { refusal: { title: 'No rating for this class', text: whyUnrated(form.class) } };

  const { unit } = form;
  const degrees = parseTemperature(form.temp, unit).reading?.amount;
  const gauge = parsePressure(form.pressure, unit).reading?.amount;
  return { service: { material, class: form.class, unit, degrees, gauge } };
}
