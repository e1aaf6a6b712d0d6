import { latest } from '@/lib/memoize';
import { flangeParams, seriesOf, type Flange } from '@/lib/parts/flange';
import { GASKET_NAMES, gasketsOf } from '@/lib/parts/gasket';
import { capitalized } from '@/lib/units/words';
import { href, linkTo, type Link } from './routes';
import type { Assumptions, Detail, Item, LinkAction, Place } from './types';

export const allValues = (detail: Detail) => [detail.main, ...detail.sections.flatMap((each) => each.values)];

/** A link to each gasket that seals a flange. */
export const gasketActions = (flange: Flange): LinkAction[] =>
  gasketsOf(flange).map(({ type, params }) => ({
    label: capitalized(GASKET_NAMES[type]),
    href: linkTo('gaskets', params),
  }));

export const placeOf = (kind: Place['kind'], flange: Flange, insert?: string): Place & { boltUp: Link } => ({
  kind,
  nps: flange.row.nps,
  class: flange.row.class,
  series: seriesOf(flange.row),
  facing: flange.facing,
  boltUp: href('bolt-up', { ...flangeParams(flange), insert }),
});

export const detailOf = latest((item: Item, assumptions: Assumptions) => item.detail(assumptions));
