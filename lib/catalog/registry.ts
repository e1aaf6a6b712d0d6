import { blanks } from '@/lib/modules/blanks/catalog';
import { fittings } from '@/lib/modules/fittings/catalog';
import { flanges } from '@/lib/modules/flanges/catalog';
import { gaskets } from '@/lib/modules/gaskets/catalog';
import { olets } from '@/lib/modules/olets/catalog';
import { pipe } from '@/lib/modules/pipe/catalog';
import { valves } from '@/lib/modules/valves/catalog';
import type { Catalog } from './types';

/** In the order of the Home tiles, which also breaks ties in search. */
export const CATALOGS: Catalog[] = [pipe, flanges, valves, fittings, olets, blanks, gaskets];

export const findCatalog = (id: unknown) => CATALOGS.find((catalog) => catalog.id === id);
