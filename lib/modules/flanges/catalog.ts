import { classAxis, isIronClass, seriesAxis, sizeAxis, wordAxis } from '@/lib/catalog/axes';
import type { Catalog, Choice, Item } from '@/lib/catalog/types';
import { table } from '@/lib/data/table';
import { isIron, isLarge, type Facing, type FlangeRow, type FlangeType } from '@/lib/parts/flange';
import { once } from '@/lib/memoize';
import { flangeDetail } from './detail';

const TYPES: Record<string, string> = {
  WN: 'Weld neck',
  SO: 'Slip-on',
  BL: 'Blind',
  LJ: 'Lap joint',
  SW: 'Socket weld',
  TH: 'Threaded',
};

function facingsOf(flange: FlangeRow, type: FlangeType): Facing[] {
  if (isIron(flange)) return [flange.rf_dia ? 'RF' : 'FF'];
  // A lap joint's facing is on its stub end.
  if (type === 'LJ') return ['RF'];
  const hasRingJoint = isLarge(flange)
    ? Number(flange.nps) <= 36 && Number(flange.class) >= 300
    : flange.stud_rtj !== undefined;
  return hasRingJoint ? ['RF', 'RTJ'] : ['RF'];
}

function itemsOf(flange: FlangeRow): Item[] {
  const series: Choice = isLarge(flange) ? { series: flange.series } : {};
  return flange.types.flatMap((type) =>
    facingsOf(flange, type).map((ends) => {
      const choice = { nps: flange.nps, class: flange.class, type, ...series, ends };
      return { choice, detail: () => flangeDetail(flange, type, ends, choice) };
    }),
  );
}

export const flanges: Catalog = {
  id: 'flanges',
  title: 'Flanges',
  standards: 'B16.5, B16.47, B16.1',
  axes: [
    sizeAxis(),
    classAxis(),
    wordAxis('type', 'Type', TYPES, { defaults: ['WN'], within: ['nps', 'class'], width: 130 }),
    seriesAxis(),
    wordAxis(
      'ends',
      'Facing',
      { RF: 'RF', RTJ: 'RTJ', FF: 'FF' },
      {
        control: 'segments',
        defaults: ['RF'],
        within: ['nps', 'class', 'type'],
        phrase: (facing) => `${facing} facing`,
      },
    ),
  ],
  start: { nps: '6', class: '150' },
  name: ({ type = '', class: pressureClass, series, ends }) =>
    [
      `${isIronClass(pressureClass) ? 'iron ' : ''}${(TYPES[type] ?? type).toLowerCase()} flange`,
      series && `Series ${series}`,
      type !== 'LJ' && ends,
    ]
      .filter(Boolean)
      .join(', '),
  whyAbsent: ({ type, ends = 'RF' }) =>
    type === 'LJ' && ends !== 'RF'
      ? `Lap joint has no ${ends} face of its own: the stub end carries it`
      : undefined,
  items: once(() =>
    [...table('flanges-b16-5'), ...table('flanges-b16-47'), ...table('flanges-b16-1')].flatMap(itemsOf),
  ),
};
