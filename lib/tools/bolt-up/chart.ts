import { B16_1, B16_47, B16_5 } from '@/lib/data/flanges';
import type { Value } from '@/lib/figures/types';
import { isUnconfirmed } from '@/lib/figures/wording';
import { fastenerCount, fastenerDiameter, wrenchSize } from '@/lib/parts/bolting';
import { facingsOf, isIron, isLarge, seriesOf, type Flange, type FlangeRow } from '@/lib/parts/flange';
import { isIronClass } from '@/lib/parts/iron';
import { jointOf } from '@/lib/parts/joint';
import { ringNumber } from '@/lib/parts/ring-joint';
import { fastenerLength } from '@/lib/parts/stud-length';
import { formatParts, MISSING_NOTES, type Notation } from '@/lib/units/reading';
import { sizeNumber, type SizeLabel } from '@/lib/units/size';

export type ChartLine = {
  flange: Flange;
  count: Value;
  diameter: Value;
  length: Value;
  wrench: Value;
  ring?: Value;
};
export type Chart = { title: string; heads: string[]; lines: ChartLine[]; notes: string[] };

const rowsOf = (pressureClass: string): FlangeRow[] =>
  isIronClass(pressureClass)
    ? B16_1.filter({ class: pressureClass })
    : [...B16_5.filter({ class: pressureClass }), ...B16_47.filter({ class: pressureClass })];

/** A weld neck, or in iron a blind, which is made in every size. */
const usualType = (row: FlangeRow) => (isIron(row) ? 'BL' : 'WN');

export const chartFacings = (pressureClass: string) => [
  ...new Set(rowsOf(pressureClass).flatMap((row) => facingsOf(row, usualType(row)))),
];

function lineOf(flange: Flange): ChartLine {
  const joint = jointOf(flange);
  return {
    flange,
    count: fastenerCount(joint),
    diameter: fastenerDiameter(joint),
    length: fastenerLength(joint),
    wrench: wrenchSize(joint),
    ring: joint.rings > 0 ? ringNumber(flange.row) : undefined,
  };
}

export const valuesIn = ({ count, diameter, length, wrench, ring }: ChartLine) => [
  count,
  diameter,
  length,
  wrench,
  ...(ring ? [ring] : []),
];

/** The bolting of every size in one class and facing. Undefined where the class has no such facing. */
export function chartOf(pressureClass: string, facing: string): Chart | undefined {
  const lines = rowsOf(pressureClass).flatMap((row) =>
    facingsOf(row, usualType(row))
      .filter((each) => each === facing)
      .map((each) => lineOf({ row, type: usualType(row), facing: each })),
  );
  if (lines.length === 0) return undefined;
  const isIronChart = isIronClass(pressureClass);
  const isAnyLarge = lines.some(({ flange }) => isLarge(flange.row));
  const cites = new Set(lines.flatMap((each) => [each.count, each.wrench].map(({ basis }) => basis.cite)));
  return {
    title: `Class ${pressureClass}${isIronChart ? ' iron' : ''}, ${facing}`,
    heads: [
      isIronChart ? 'Bolts' : 'Studs',
      'Dia.',
      'Length',
      'Wrench',
      ...(facing === 'RTJ' ? ['Ring'] : []),
    ],
    lines,
    notes: [
      isIronChart
        ? 'Inches. Machine bolts, from under the head, with nothing in the joint but its gasket.'
        : 'Inches. Studs for two weld necks with nothing between them but the gasket or ring; thread to thread, chamfers not included.',
      ...(isAnyLarge
        ? [
            'A and B are the series of B16.47, which prints no stud lengths: theirs are catalog figures or calculated.',
          ]
        : []),
      ...(lines.some((each) => valuesIn(each).some(({ reading }) => reading.kind === 'missing'))
        ? [`— is ${MISSING_NOTES['not-in-app']}.`]
        : []),
      `${[...cites].join('; ')}.`,
    ],
  };
}

export const chartSize = ({ flange: { row } }: ChartLine, sizeLabel: SizeLabel) =>
  [sizeNumber(row.nps, sizeLabel), seriesOf(row)].filter(Boolean).join(' ');

/** A cell with no unit, as the notes give it; under it, its millimeters or its doubt. */
export function chartCell(cell: Value, notation: Notation) {
  const { figure, aside } = formatParts(cell.reading, notation);
  return { figure, aside, isUnconfirmed: isUnconfirmed(cell) };
}
