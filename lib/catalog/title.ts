import { sizeText, type SizeLabel } from '@/lib/units/size';
import { scheduleText } from './axes';
import type { Catalog, Choice } from './types';

/** `6" Class 300`: the part of a title that the first wheels set. */
export function sizeAndRating(choice: Choice, sizeLabel: SizeLabel): string {
  const sizes = [choice.nps, choice.nps2].filter((nps) => nps !== undefined);
  const rating = choice.class
    ? ` Class ${choice.class}`
    : choice.schedule && ` ${scheduleText(choice.schedule)}`;
  return sizeText(sizes, sizeLabel) + (rating ?? '');
}

export const itemTitle = (catalog: Catalog, choice: Choice, sizeLabel: SizeLabel) =>
  `${sizeAndRating(choice, sizeLabel)} ${catalog.name(choice)}`;

export const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
