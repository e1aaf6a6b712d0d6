import { classAxis, seriesAxis, sizeAxis, wordAxis } from '@/lib/catalog/axes';
import { defineCatalog } from '@/lib/catalog/define';
import { nameIn } from '@/lib/catalog/title';
import type { Choice, Detail } from '@/lib/catalog/types';
import { GROOVES } from '@/lib/data/flanges';
import { FLAT_GASKETS, SPIRAL_GASKETS } from '@/lib/data/gaskets';
import { offeredAt } from '@/lib/data/offered';
import { required } from '@/lib/data/table';
import { facingsOf, findFlange, type Facing } from '@/lib/parts/flange';
import { GASKET_NAMES, type GasketType } from '@/lib/parts/gasket';
import { isIronClass } from '@/lib/parts/iron';
import { npsValue } from '@/lib/units/size';
import { flatDetail, flatSeries, seriesAgree } from './flat';
import { ringDetail, spiralDetail } from './metal';

const FACINGS: Record<string, Facing> = { ringJoint: 'RTJ', fullFace: 'FF' };

const offer = (
  { nps, class: pressureClass }: { nps: string; class: string },
  type: GasketType,
  series?: string,
) => ({
  choice: { nps, class: pressureClass, type, ...(series && { series }) },
});

/** The table of a gasket's own type, so that a flat gasket loads no other. */
function ownDetail({ nps, class: pressureClass, type, series }: Choice): Detail {
  const size = { nps, class: pressureClass };
  if (type === 'spiral') return spiralDetail(required(SPIRAL_GASKETS.find({ ...size, series })));
  if (type === 'ringJoint') return ringDetail(required(GROOVES.find(size)));
  return flatDetail(
    required(FLAT_GASKETS.filter({ ...size, style: type }).find((row) => flatSeries(row) === series)),
  );
}

function whyAbsent(choice: Choice) {
  const { nps = '', class: pressureClass, type = 'ring', series = 'A' } = choice;
  if (type === 'ring' && series === 'B' && seriesAgree(choice))
    return 'Series B is not offered here: its flange takes the Series A gasket';
  const flange = findFlange(choice);
  const isMade =
    type === 'spiral'
      ? !isIronClass(pressureClass) &&
        pressureClass !== '75' &&
        (nps === '22' || nps === '3-1/2' || (series === 'A' && pressureClass === '300'))
      : type === 'ringJoint' && series === 'B' && flange && facingsOf(flange, 'WN').includes('RTJ');
  return flange && isMade && !offeredAt('gaskets', nps, { class: pressureClass, type, series })
    ? `That ${nameIn(GASKET_NAMES, type)} is not in this app's data`
    : undefined;
}

export const gaskets = defineCatalog({
  id: 'gaskets',
  title: 'Gaskets',
  standards: 'B16.20, B16.21',
  axes: [
    sizeAxis(),
    classAxis(),
    wordAxis(
      'type',
      'Type',
      { ring: 'Flat ring', fullFace: 'Full face', spiral: 'Spiral wound', ringJoint: 'Ring joint' },
      { defaults: ['ring'], within: ['nps', 'class'], width: 130 },
    ),
    seriesAxis(),
  ],
  start: { nps: '6', class: '150' },
  picture: { nps: '4', class: '150', type: 'fullFace' },
  name: ({ type, series }) => nameIn(GASKET_NAMES, type) + (series ? `, Series ${series}` : ''),
  whyAbsent,
  offers: () => [
    ...FLAT_GASKETS.rows().map((row) => offer(row, row.style, flatSeries(row))),
    ...SPIRAL_GASKETS.rows().map((row) => offer(row, 'spiral', row.series)),
    ...GROOVES.rows().map((row) => offer(row, 'ringJoint', npsValue(row.nps) > 24 ? 'A' : undefined)),
  ],
  partFrom: (choice) => choice,
  detail: (choice): Detail => ({
    ...ownDetail(choice),
    place: {
      kind: 'Gasket',
      nps: choice.nps,
      class: choice.class,
      series: choice.series,
      facing: FACINGS[choice.type ?? ''],
    },
  }),
});
