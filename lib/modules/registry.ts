import { blanks } from './blanks/catalog';
import { fittings } from './fittings/catalog';
import { flanges } from './flanges/catalog';
import { gaskets } from './gaskets/catalog';
import { olets } from './olets/catalog';
import { pipe } from './pipe/catalog';
import { valves } from './valves/catalog';
import type { Catalog } from '@/lib/catalog/types';

/** In the order of the Home tiles, which also breaks ties in search. */
export const CATALOGS: Catalog[] = [pipe, flanges, valves, fittings, olets, blanks, gaskets];

export const findCatalog = (id: unknown) => CATALOGS.find((catalog) => catalog.id === id);
