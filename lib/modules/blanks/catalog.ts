import { classAxis, sizeAxis, wordAxis } from '@/lib/catalog/axes';
import { defineCatalog } from '@/lib/catalog/define';
import { columnValues, plainDetail } from '@/lib/catalog/plain-detail';
import type { Detail } from '@/lib/catalog/types';
import { BLANKS } from '@/lib/data/blanks';
import { unverifiedEdition } from '@/lib/data/standards';
import { cited } from '@/lib/figures/value';
import { BLANK_TYPES, blankFrom, type Blank } from '@/lib/parts/blank';
import { blankDrawing } from './drawing';

const NAMES: Record<string, string> = {
  spectacle: 'spectacle blind',
  paddle: 'paddle blank',
  spacer: 'ring spacer',
};

function blankDetail({ row, type }: Blank): Detail {
  const isSpectacle = type === 'spectacle';
  const values = columnValues(row, cited('B16.48', row), {
    thickness: { label: 'Thickness', note: 'Minimum, through the plate' },
    od: {
      label: 'Outside diameter',
      caption: 'OD',
      note: 'Across one disc',
      basis: cited('B16.48', row, row.od_status, 'bolt circle − bolt hole'),
    },
    ...(type !== 'paddle' && {
      id: { label: 'Inside diameter', caption: 'ID', note: 'Across the opening', isDecimal: true },
    }),
    ...(isSpectacle && {
      centerline: { label: 'Center to center', note: 'Between the two discs' },
      web_width: { label: 'Web width', note: 'Across the tie bar' },
    }),
  });
  return plainDetail(values, blankDrawing(row, type), [
    'For raised-face B16.5 flanges. It adds its thickness and a second gasket to the joint, so the flange’s own studs are too short.',
    !isSpectacle &&
      `The handle is not tabulated. A ${type === 'spacer' ? 'spacer’s has a hole' : 'blank’s is solid'}, so that it can be told when installed.`,
    'The inch figures were restored from a metric table.',
    unverifiedEdition('B16.48'),
  ]);
}

export const blanks = defineCatalog({
  id: 'blanks',
  title: 'Line blanks',
  standards: 'B16.48',
  axes: [
    sizeAxis(),
    classAxis(),
    wordAxis(
      'type',
      'Type',
      { spectacle: 'Spectacle', paddle: 'Paddle', spacer: 'Spacer' },
      { defaults: ['spectacle'], width: 130 },
    ),
  ],
  start: { nps: '6', class: '150' },
  picture: { nps: '6', class: '150' },
  name: ({ type = '' }) => NAMES[type] ?? type,
  offers: () =>
    BLANKS.rows().flatMap(({ nps, class: pressureClass }) =>
      BLANK_TYPES.map((type) => ({ choice: { nps, class: pressureClass, type } })),
    ),
  partFrom: blankFrom,
  detail: blankDetail,
});
