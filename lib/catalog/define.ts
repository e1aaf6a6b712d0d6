import { required } from '@/lib/data/table';
import { once } from '@/lib/memoize';
import type { Assumptions, Catalog, Choice, Detail, Item } from './types';

type Definition<Part> = Omit<Catalog, 'items'> & {
  /** Every offered combination. */
  offers(): Omit<Item, 'detail'>[];
  partFrom(choice: Choice): Part | undefined;
  detail(part: Part, assumptions: Assumptions): Detail;
};

/** An item is only its choice until it is shown. Then its part is parsed, and is typed from there on. */
export function defineCatalog<Part>({ offers, partFrom, detail, ...catalog }: Definition<Part>): Catalog {
  // One function for all of a module's items, of which there are thousands.
  function detailOfItem(this: Item, assumptions: Assumptions) {
    return detail(required(partFrom(this.choice)), assumptions);
  }
  return {
    ...catalog,
    items: once(() =>
      offers().map(({ choice, isUnsourced }) => ({ choice, isUnsourced, detail: detailOfItem })),
    ),
  };
}
