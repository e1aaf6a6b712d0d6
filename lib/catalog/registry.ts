import { flanges } from '@/lib/modules/flanges/catalog';
import { pipe } from '@/lib/modules/pipe/catalog';
import { valves } from '@/lib/modules/valves/catalog';
import type { Catalog } from './types';

/** In the order of the Home tiles, which also breaks ties in search. */
export const CATALOGS: Catalog[] = [pipe, flanges, valves];

export const findCatalog = (id: unknown) => CATALOGS.find((catalog) => catalog.id === id);
