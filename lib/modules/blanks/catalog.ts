import { classAxis, sizeAxis, wordAxis } from '@/lib/catalog/axes';
import { columnValues, plainDetail } from '@/lib/catalog/plain-detail';
import type { Catalog, Detail } from '@/lib/catalog/types';
import { cited } from '@/lib/figures/value';
import { unverifiedEdition } from '@/lib/data/standards';
import { table } from '@/lib/data/table';
import { once } from '@/lib/memoize';
import { blankDrawing, type Blank } from './drawing';

const NAMES: Record<string, string> = {
  spectacle: 'spectacle blind',
  paddle: 'paddle blank',
  spacer: 'ring spacer',
};

function blankDetail(row: Blank, type: string): Detail {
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

export const blanks: Catalog = {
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
  name: ({ type = '' }) => NAMES[type] ?? type,
  items: once(() =>
    table('line-blanks').flatMap((row) =>
      Object.keys(NAMES).map((type) => ({
        choice: { nps: row.nps, class: row.class, type },
        detail: () => blankDetail(row, type),
      })),
    ),
  ),
};
