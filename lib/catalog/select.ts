import { groupBy } from '@/lib/group-by';
import { memoize } from '@/lib/memoize';
import { npsValue, type SizeLabel } from '@/lib/units/size';
import { displayRank, optionPhrase, preference } from './axes';
import type { Axis, Catalog, Choice, Item } from './types';

const groupsOf = memoize((catalog: Catalog) =>
  memoize((axisId: string) => groupBy(catalog.items(), (item) => item.choice[axisId])),
);

/** The items that agree with `choice` on the given axes. */
export function itemsLike(catalog: Catalog, choice: Choice, axisIds: readonly string[]): Item[] {
  const [first, ...rest] = axisIds;
  let items = first === undefined ? catalog.items() : (groupsOf(catalog)(first).get(choice[first]) ?? []);
  for (const id of rest) items = items.filter((item) => item.choice[id] === choice[id]);
  return items;
}

const valuesOn = (axis: Axis, items: Item[]) => [...new Set(items.map((item) => item.choice[axis.id]))];

/** Sizes and ratings move to the nearest value; words, and axes left open, to the default or the first. */
function substitute(axis: Axis, items: Item[], wanted: string | undefined): string | undefined {
  const magnitude = (value: string) =>
    axis.kind === 'schedule' ? displayRank(axis, value) : npsValue(value);
  const cost = (value: string | undefined) =>
    wanted === undefined || value === undefined || axis.kind === 'word'
      ? preference(axis, value)
      : Math.abs(magnitude(value) - magnitude(wanted));
  return valuesOn(axis, items).sort(
    (a, b) => cost(a) - cost(b) || preference(axis, a) - preference(axis, b),
  )[0];
}

/** Narrows `items` to one, keeping each wanted value that is still offered, in the order of `axes`. */
export function closestItem(axes: Axis[], items: Item[], wanted: Partial<Choice>): Item | undefined {
  let left = items;
  for (const axis of axes) {
    const having = (value: string | undefined) => left.filter((item) => item.choice[axis.id] === value);
    const kept = wanted[axis.id] === undefined ? [] : having(wanted[axis.id]);
    left = kept.length > 0 ? kept : having(substitute(axis, left, wanted[axis.id]));
  }
  return left[0];
}

export type Fallback = { axis: Axis; wanted: string; shown: string; moved: Axis; movedTo: string };

/** Sets one axis and moves the others as little as it takes to land on an item. */
export function turn(catalog: Catalog, from: Choice, moved: Axis, movedTo: string) {
  const wanted: Record<string, string | undefined> = { ...from, [moved.id]: movedTo };
  if (from[moved.id] !== movedTo)
    for (const axis of catalog.axes) if (axis.ownedBy === moved.id) wanted[axis.id] = undefined;

  const item = closestItem(catalog.axes, itemsLike(catalog, { [moved.id]: movedTo }, [moved.id]), wanted);
  const fallbacks = catalog.axes.flatMap((axis): Fallback[] => {
    const was = wanted[axis.id];
    const shown = item?.choice[axis.id];
    if (was === undefined || shown === undefined || was === shown) return [];
    // An axis that gives way only because its owner did needs no word of its own.
    if (axis.ownedBy && item?.choice[axis.ownedBy] !== from[axis.ownedBy]) return [];
    return [{ axis, wanted: was, shown, moved, movedTo }];
  });
  return { item, fallbacks };
}

export function fallbackMessage(
  { axis, wanted, shown, moved, movedTo }: Fallback,
  sizeLabel: SizeLabel,
): string {
  const was = optionPhrase(axis, wanted, sizeLabel);
  const now = optionPhrase(axis, shown, sizeLabel);
  if (axis.kind === 'word') return `Type ${was} not offered at this size/class — showing ${now}`;
  const place = `${moved.kind === 'size' ? 'at' : 'with'} ${optionPhrase(moved, movedTo, sizeLabel)}`;
  return `${was} not offered ${place} — showing ${now}`;
}

export type Control = {
  axis: Axis;
  value: string;
  values: readonly string[];
  /** The values that have a figure at the current size and class. The others move one of them, or lead to a gap. */
  ready: readonly string[];
};

// Equal lists are one list, so a wheel that a turn leaves unchanged is not rendered again.
const sharedList = memoize((joined: string): readonly string[] => (joined === '' ? [] : joined.split('|')));
const listsOf = memoize((_axis: Axis) => new Map<string, readonly string[]>());

function listFor(catalog: Catalog, axis: Axis, choice: Choice, within: string[], withGaps: boolean) {
  const key = within.reduce((text, id) => `${text}|${choice[id]}`, String(withGaps));
  let list = listsOf(axis).get(key);
  if (!list) {
    const items = itemsLike(catalog, choice, within).filter((item) => withGaps || !item.isGap);
    const values = valuesOn(axis, items).filter((each) => each !== undefined);
    list = sharedList(values.sort((a, b) => displayRank(axis, a) - displayRank(axis, b)).join('|'));
    listsOf(axis).set(key, list);
  }
  return list;
}

/** The wheels and segments that apply to an item, each with its list. */
export function controlsFor(catalog: Catalog, choice: Choice): Control[] {
  return catalog.axes.flatMap((axis) => {
    const value = choice[axis.id];
    if (value === undefined) return [];
    const peers = [axis.id === 'nps' ? 'class' : 'nps', ...axis.within];
    const values = listFor(catalog, axis, choice, axis.within, true);
    return [{ axis, value, values, ready: listFor(catalog, axis, choice, peers, false) }];
  });
}
