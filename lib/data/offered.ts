import { once } from '@/lib/memoize';

type Params = Readonly<Record<string, string | undefined>>;
export type IndexedModule = 'flanges' | 'valves' | 'gaskets' | 'blanks';

const index = once((): Record<IndexedModule, Params[]> => require('./offered.json'));

/**
 * The link parameters of a module's everyday item at a size, so that a screen can link to another module without
 * loading its table. A parameter that the item lacks, such as a series at NPS 6, rules nothing out.
 * `npm run index` writes the index from the tables.
 */
export function offeredAt(module: IndexedModule, nps: string, wanted: Params): Params | undefined {
  const { sizes, ...params } =
    index()[module].find(
      (group) =>
        Object.entries(wanted).every(([name, value]) => (group[name] ?? value) === value) &&
        group.sizes?.split(' ').includes(nps),
    ) ?? {};
  return sizes ? { nps, ...params } : undefined;
}
