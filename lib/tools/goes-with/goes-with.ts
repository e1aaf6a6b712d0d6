import { href, linkTo } from '@/lib/catalog/routes';
import type { LinkAction, Place } from '@/lib/catalog/types';
import { offeredAt } from '@/lib/data/offered';
import { gasketsFor } from '@/lib/parts/gasket';
import { isIronClass } from '@/lib/parts/iron';
import type { PartParams } from '@/lib/parts/params';

const STEEL_TO_MEET_IRON = { class: '150', series: 'A', ends: 'FF' };

function boltedParts(
  nps: string,
  pressureClass: string,
  { series = 'A', facing: asked = 'RF', boltUp }: Place,
) {
  if (asked === 'BW') return [];
  const facing = pressureClass === '125' ? 'FF' : asked;
  const wanted = { class: pressureClass, series, ends: facing };
  const link = (path: string, params?: PartParams) => params && linkTo(path, params);
  const flange = offeredAt('flanges', nps, wanted);
  return [
    ['Bolt-up', boltUp ?? link('bolt-up', flange)],
    ['Flange', link('flanges', flange)],
    [
      'Flat-face steel flange',
      pressureClass === '125' && link('flanges', offeredAt('flanges', nps, STEEL_TO_MEET_IRON)),
    ],
    ['Gasket', link('gaskets', gasketsFor(nps, pressureClass, facing, series)[0]?.params)],
    ['Blank', facing !== 'RTJ' && link('blanks', offeredAt('blanks', nps, wanted))],
    // Valves above NPS 24 are drilled to Series A.
    ['Valve', series === 'A' && link('valves', offeredAt('valves', nps, wanted))],
  ] as const;
}

const isRated = (pressureClass: string) => !isIronClass(pressureClass) && pressureClass !== '75';

/** Links to the parts and tools of the same size and class, less the place's own kind. */
export function goesWith(place: Place & { nps: string; class: string }): LinkAction[] {
  const { nps, class: pressureClass } = place;
  const links = [
    ...boltedParts(nps, pressureClass, place),
    ['Pipe', linkTo('pipe', { nps, schedule: 'STD' })],
    ['Ratings', isRated(pressureClass) && href('ratings', { class: pressureClass })],
  ] as const;
  return links.flatMap(([label, link]) => (link && label !== place.kind ? { label, href: link } : []));
}
