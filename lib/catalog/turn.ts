import { required } from '@/lib/data/table';
import type { SizeLabel } from '@/lib/units/size';
import { capitalized } from '@/lib/units/words';
import { optionLabel, optionPhrase } from './axes';
import { closestItem, itemsLike, namesOf } from './select';
import type { Axis, Catalog, Choice, Item } from './types';

/** An axis that gave way. No item has its `wanted` value together with the shown values of `causes`. */
type Fallback = { axis: Axis; wanted: string; causes: Axis[] };
export type Turn = { item: Item; fallbacks: Fallback[] };

/** The fewest of the axes that were kept, beside the one that moved, that rule a value out. */
function causesOf(catalog: Catalog, shown: Choice, moved: Axis, axis: Axis, wanted: string): Axis[] {
  const names = namesOf(axis, wanted);
  const rivals = itemsLike(catalog, shown, [moved.id]).filter(({ choice }) =>
    names.includes(choice[axis.id] ?? ''),
  );
  let causes = catalog.axes.slice(0, catalog.axes.indexOf(axis)).filter((each) => each !== moved);
  for (const spared of [...causes].reverse()) {
    const others = causes.filter((each) => each !== spared);
    if (!rivals.some(({ choice }) => others.every(({ id }) => choice[id] === shown[id]))) causes = others;
  }
  return [moved, ...causes];
}

/** Sets one axis to a value that it offers, and moves the others as little as it takes to land on an item. */
export function turn(catalog: Catalog, from: Choice, moved: Axis, movedTo: string): Turn {
  const wanted = { ...from };
  if (from[moved.id] !== movedTo)
    for (const axis of catalog.axes) if (axis.ownedBy === moved.id) delete wanted[axis.id];
  const others = catalog.axes.filter((axis) => axis !== moved);
  const item = required(closestItem(others, itemsLike(catalog, { [moved.id]: movedTo }, [moved.id]), wanted));
  const shown = item.choice;
  const fallbacks = others.flatMap((axis): Fallback[] => {
    const was = wanted[axis.id];
    const now = shown[axis.id];
    if (was === undefined || now === undefined || namesOf(axis, was).includes(now)) return [];
    // An axis that gives way only because its owner did needs no word of its own.
    if (axis.ownedBy && shown[axis.ownedBy] !== from[axis.ownedBy]) return [];
    return [{ axis, wanted: was, causes: causesOf(catalog, shown, moved, axis, was) }];
  });
  return { item, fallbacks };
}

/** "Weld neck" inside a sentence is "weld neck"; "RTJ ends" and "Series B" keep their capitals. */
const inSentence = (phrase: string) =>
  phrase.replace(/^[A-Z](?=[a-z])(?!eries|lass|chedule)/, (first) => first.toLowerCase());

function denial(shown: Choice, { axis, wanted, causes }: Fallback, sizeLabel: SizeLabel): string {
  const was = optionPhrase(axis, wanted, sizeLabel);
  if (axis.kind === 'word' && causes.every(({ kind }) => kind !== 'word'))
    return `${axis.id === 'type' ? `Type ${was}` : capitalized(was)} not offered at this size/class`;
  const place = (word: string, axes: Axis[]) =>
    axes.length > 0
      ? ` ${word} ${axes.map((each) => inSentence(optionPhrase(each, shown[each.id] ?? '', sizeLabel))).join(' and ')}`
      : '';
  const sizes = causes.filter(({ kind }) => kind === 'size');
  return `${capitalized(was)} not offered${place(
    'with',
    causes.filter((each) => !sizes.includes(each)),
  )}${place('at', sizes)}`;
}

/** What the toast says of a turn: a line for each axis that gave way. */
export const turnMessage = (catalog: Catalog, { item: { choice }, fallbacks }: Turn, sizeLabel: SizeLabel) =>
  fallbacks
    .map((fallback) => {
      const { axis, wanted } = fallback;
      const now = choice[axis.id] ?? '';
      const reason =
        catalog.whyAbsent?.({ ...choice, [axis.id]: wanted }) ?? denial(choice, fallback, sizeLabel);
      return `${reason} — showing ${(axis.kind === 'word' ? optionLabel : optionPhrase)(axis, now, sizeLabel)}`;
    })
    .join('\n');
