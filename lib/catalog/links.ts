import { memoize } from '@/lib/memoize';
import { npsValue } from '@/lib/units/size';
import { NUMBER, numberValue, plainText } from '@/lib/units/typed-text';
import { linkTo } from './routes';
import { closestItem } from './select';
import type { Axis, Catalog, Choice, Item } from './types';

export type LinkParams = Readonly<Record<string, string | string[] | undefined>>;

/** Every parameter of the module, with undefined for those that the item lacks. */
export const linkParams = (catalog: Catalog, choice: Choice): Partial<Choice> =>
  Object.fromEntries(catalog.axes.map(({ id }) => [id, choice[id]]));

/** An item's link, which is also its key in Favorites and Recents. */
export const itemLink = (catalog: Catalog, choice: Choice) => linkTo(catalog.id, linkParams(catalog, choice));

export function splitLink(link: string): { path: string; params: Choice } {
  const [path = '', query = ''] = link.slice(1).split('?');
  return { path, params: Object.fromEntries(new URLSearchParams(query)) };
}

export const namesAnItem = (catalog: Catalog, params: LinkParams) =>
  catalog.axes.some(({ id }) => params[id] !== undefined);

const SIZE = new RegExp(`^(${NUMBER})\\s*(?:"|in)?$`);

type Matcher = (value: string) => boolean;

function matcher(axis: Axis, given: string | string[]): Matcher {
  // A parameter given twice with two values names nothing.
  const text = plainText([...new Set([given].flat())].join('&')).trim();
  if (axis.kind !== 'size') return (value) => value.toLowerCase() === text;
  const size = numberValue(SIZE.exec(text)?.[1] ?? 'none');
  return (value) => npsValue(value) === size;
}

/** The item that a link names, with defaults for what it leaves out. Never a neighbor. */
export function findItem(catalog: Catalog, params: LinkParams): Item | undefined {
  const given = catalog.axes.flatMap((axis) => {
    const text = params[axis.id];
    return text ? { axis, matches: memoize(matcher(axis, text)) } : [];
  });
  const narrow = (excuses: (axis: Axis, matches: Matcher) => boolean) =>
    given.reduce(
      (items, { axis, matches }) =>
        items.filter(({ choice: { [axis.id]: value } }) => (value ? matches(value) : excuses(axis, matches))),
      catalog.items(),
    );
  const exact = narrow(() => false);
  // Spelling out a default that does not apply, such as Series A at NPS 6, changes nothing.
  const items = exact.length > 0 ? exact : narrow((axis, matches) => axis.defaults.some(matches));
  const defaultsFirst = [...catalog.axes].sort(
    (a, b) => Number(!a.defaults.length) - Number(!b.defaults.length),
  );
  return closestItem(defaultsFirst, items);
}
