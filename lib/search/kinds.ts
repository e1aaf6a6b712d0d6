import { optionLabel, preference } from '@/lib/catalog/axes';
import type { Catalog, Item } from '@/lib/catalog/types';
import { unlessDamaged } from '@/lib/data/table';
import { groupBy } from '@/lib/group-by';
import { memoize } from '@/lib/memoize';

export type Hit = { catalog: Catalog; item: Item };

/** The items that differ only in size and rating, such as all RTJ wedge gates. Words choose among kinds. */
export type Kind = {
  signature: string;
  sample: Item['choice'];
  catalog: Catalog;
  /** What the catalog calls it: its name in a title, and its labels on the wheels. */
  names: string[];
  /** The default rating first. With no size, every size, smallest first. */
  hitsAt(nps: string | undefined): Hit[];
};

function kindsOf(catalog: Catalog): Kind[] {
  const words = catalog.axes.filter(({ kind }) => kind === 'word');
  const numbers = catalog.axes.filter(({ kind }) => kind !== 'word');
  const variants = words.filter(({ id }) => id !== 'type');
  const by = (axes: Catalog['axes'], a: Item['choice'], b: Item['choice']) =>
    axes.reduce((order, axis) => order || preference(axis, a[axis.id]) - preference(axis, b[axis.id]), 0);
  const departures = ({ sample }: Kind) =>
    variants.filter((axis) => preference(axis, sample[axis.id]) >= 0).length;

  const groups = groupBy(catalog.items(), ({ choice }) => {
    let signature: string = catalog.id;
    for (const { id } of words) if (choice[id]) signature += ` ${choice[id]}`;
    return signature;
  });
  const kinds = [...groups].map(([signature, items]): Kind => {
    const sample = items[0]?.choice ?? {};
    const bySize = groupBy(items, ({ choice }): string | undefined => choice.nps);
    return {
      signature,
      sample,
      catalog,
      names: [catalog.name(sample), ...words.map((axis) => optionLabel(axis, sample[axis.id] ?? '', 'NPS'))],
      hitsAt: memoize((nps: string | undefined) => {
        const ofSize = nps === undefined ? [...items] : (bySize.get(nps) ?? []);
        return ofSize.sort((a, b) => by(numbers, a.choice, b.choice)).map((item) => ({ catalog, item }));
      }),
    };
  });
  return kinds.sort((a, b) => departures(a) - departures(b) || by(words, a.sample, b.sample));
}

/** In result order: by module, and within a module the default variants first. */
export const listKinds = (catalogs: Catalog[]) =>
  catalogs.flatMap((catalog) => unlessDamaged(() => kindsOf(catalog)) ?? []);
