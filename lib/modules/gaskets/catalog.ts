import { classAxis, seriesAxis, sizeAxis, wordAxis } from '@/lib/catalog/axes';
import { defineCatalog } from '@/lib/catalog/define';
import { columnValues, plainDetail } from '@/lib/catalog/plain-detail';
import type { Choice, Detail } from '@/lib/catalog/types';
import { FLAT_GASKETS, type GasketRow } from '@/lib/data/gaskets';
import { unverifiedEdition } from '@/lib/data/standards';
import { cited, value } from '@/lib/figures/value';
import { count, NOT_TABULATED } from '@/lib/units/reading';
import { gasketDrawing } from './drawing';

/** Here a Series B flange takes Series A's dimensions, and so its gasket. */
const seriesAgree = ({ nps, class: pressureClass }: Partial<Choice>) =>
  Number(nps) >= 38 && (pressureClass === '400' || pressureClass === '600');

const seriesOf = (row: GasketRow) => /^B16\.47(.)/.exec(row.flange_standard)?.[1];

function gasketDetail(row: GasketRow): Detail {
  const basis = cited('B16.21', row, row.status, 'from the flange’s drilling');
  const values = columnValues(row, basis, {
    od: { label: 'Outside diameter', caption: 'OD' },
    id: { label: 'Inside diameter', caption: 'ID' },
    bolt_circle: { label: 'Bolt circle', note: 'Through the hole centers' },
    hole_dia: { label: 'Hole diameter', caption: `${row.hole_count} holes`, decimals: 3 },
  });
  if (row.hole_count) values.push(value('hole_count', 'Bolt holes', count(row.hole_count), basis));
  values.push(value('thickness', 'Thickness', NOT_TABULATED, basis, { note: 'Set by the order' }));
  return plainDetail(values, gasketDrawing(row), [
    `Non-metallic and flat, for ASME ${row.flange_standard.replace(/([AB])$/, ' Series $1')} flanges.`,
    seriesAgree({ nps: row.nps, class: row.class }) && 'At this size and class it fits Series B flanges too.',
    unverifiedEdition('B16.21'),
  ]);
}

export const gaskets = defineCatalog({
  id: 'gaskets',
  title: 'Gaskets',
  standards: 'B16.21',
  axes: [
    sizeAxis(),
    classAxis(),
    wordAxis(
      'type',
      'Type',
      { ring: 'Flat ring', fullFace: 'Full face' },
      { defaults: ['ring'], within: ['nps', 'class'], width: 130 },
    ),
    seriesAxis(),
  ],
  start: { nps: '6', class: '150' },
  picture: { nps: '4', class: '150', type: 'fullFace' },
  name: ({ type, series }) =>
    `${type === 'ring' ? 'flat ring' : 'full face'} gasket${series ? `, Series ${series}` : ''}`,
  whyAbsent: (choice) =>
    choice.series === 'B' && seriesAgree(choice)
      ? 'Series B is not offered here: its flange takes the Series A gasket'
      : undefined,
  offers: () =>
    FLAT_GASKETS.rows().map((row) => {
      const series = seriesOf(row);
      return { choice: { nps: row.nps, class: row.class, type: row.style, ...(series && { series }) } };
    }),
  partFrom: ({ nps, class: pressureClass, type, series }) =>
    FLAT_GASKETS.filter({ nps, class: pressureClass, style: type }).find((row) => seriesOf(row) === series),
  detail: gasketDetail,
});
