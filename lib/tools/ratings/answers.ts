import type { Figure, Value } from '@/lib/figures/types';
import { value } from '@/lib/figures/value';
import { citation } from '@/lib/figures/wording';
import { MISSING_NOTES, plain } from '@/lib/units/reading';
import { mayGraphitize, ownLimit } from './materials';
import { hottest, lowestClass, ratedClasses, ratingAt } from './rating';
import { degreesText, gaugeText, SCALES } from './scales';
import type { Service } from './service';

/** A figure with what it is for, or with no figure, what to do or (`isRefusal`) why there is none. */
export type Answer = {
  id: string;
  label: string;
  figure?: Figure;
  text: string;
  method?: string;
  isRefusal?: boolean;
};

const NOT_IN_DATA = MISSING_NOTES['not-in-app'];

/** Why no class has a rating at this temperature. */
export function outOfRange({ material, unit }: Service, degrees: number): string | undefined {
  const [coldest, last] = [SCALES[unit].coldest, hottest(material, unit)];
  const none = `No rating at ${degreesText(degrees, unit)}`;
  if (degrees < coldest)
    return `${none}: the table starts at ${degreesText(coldest, unit)}. Colder service may need impact-tested steel.`;
  if (degrees <= last) return undefined;
  return ownLimit(material, unit) === last
    ? `${none}: ${material.material} stops at ${degreesText(last, unit)}.`
    : `${none}: this app's table for ${material.material} ends at ${degreesText(last, unit)}.`;
}

export function ratingAnswer(service: Service): Answer {
  const { material, degrees, unit } = service;
  const blank = { id: 'rating', label: `Class ${service.class} is rated` };
  if (degrees === undefined) return { ...blank, text: 'Type a temperature.' };
  const rating = ratingAt(material, service.class, degrees, unit);
  const at = `at ${degreesText(degrees, unit)}`;
  if (rating)
    return { ...blank, figure: rating, text: `In ${material.material} ${at}.`, method: rating.method };
  const text = outOfRange(service, degrees) ?? `Its rating ${at} is ${NOT_IN_DATA}.`;
  return { ...blank, text, isRefusal: true };
}

export function lowestClassAnswer(service: Service): Answer {
  const { material, degrees, gauge, unit } = service;
  const blank = { id: 'lowest_class', label: 'Lowest flange class' };
  if (gauge === undefined) return { ...blank, text: 'Type a pressure.' };
  if (degrees === undefined) return { ...blank, text: 'Needs the temperature too.' };
  if (outOfRange(service, degrees)) return { ...blank, text: 'No class is rated at that temperature.' };

  const asked = `${gaugeText(gauge, unit)} at ${degreesText(degrees, unit)}`;
  const lowest = lowestClass(material, degrees, gauge, unit);
  if (!lowest) {
    const highest = ratedClasses().at(-1) ?? '';
    const most = ratingAt(material, highest, degrees, unit);
    const reach = most ? ` Class ${highest} stops at ${gaugeText(most.reading.amount, unit)}.` : '';
    return { ...blank, text: `No class holds ${asked}.${reach}`, isRefusal: true };
  }
  const doubt = lowest.unrated
    ? ` Class ${lowest.unrated} might hold it too: its rating there is ${NOT_IN_DATA}.`
    : '';
  return {
    ...blank,
    figure: { reading: plain(`Class ${lowest.class}`), basis: lowest.basis },
    text: `For ${asked}. It is rated ${gaugeText(lowest.rating.reading.amount, unit)}.${doubt}`,
  };
}

/** What must be read with the answer, and not left to the notes. */
export function answerWarning(service: Service): string | undefined {
  const { material, degrees, unit } = service;
  if (degrees === undefined || outOfRange(service, degrees)) return undefined;
  if (mayGraphitize(material, degrees, unit))
    return `${material.material} is not advised for long service above ${degreesText(SCALES[unit].graphiteAbove, unit)}.`;
  return material.cautions.includes('limit_unknown')
    ? `${material.material} may have a temperature limit of its own, which is ${NOT_IN_DATA}.`
    : undefined;
}

export const answerSmallPrint = ({ figure, method }: Answer) =>
  [method, figure && citation(figure.basis)].filter(Boolean).join(' · ');

export const FLANGE_ONLY =
  'For the flange alone, not the whole line. The pipe wall, gasket, bolts or a valve’s soft seats may limit it sooner.';

/** The answers that have a figure, for the list of sources. */
export const answerValues = (service: Service): Value[] =>
  [ratingAnswer(service), lowestClassAnswer(service)].flatMap(({ id, label, figure }) =>
    figure ? value(id, label, figure.reading, figure.basis) : [],
  );
