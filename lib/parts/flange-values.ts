import { sum, term, value } from '@/lib/figures/value';
import { count, ifKnown, roundedFraction } from '@/lib/units/reading';
import { flangeBasis, ringOf, type Facing, type FlangeRow, type SteelFlangeRow } from './flange';

export const outsideDiameter = (flange: FlangeRow, label: string) =>
  value('od', label, roundedFraction(flange.od), flangeBasis(flange), { caption: 'OD' });

export function drillingValues(flange: FlangeRow) {
  const basis = flangeBasis(flange);
  return [
    value('bolt_circle', 'Bolt circle', roundedFraction(flange.bolt_circle), basis, {
      note: 'Through the hole centers',
    }),
    value('bolt_count', 'Bolt holes', count(flange.bolt_count), basis, {
      note: 'Straddling the centerlines',
    }),
    value('hole_dia', 'Hole diameter', roundedFraction(flange.hole_dia, 3), basis, {
      caption: `${flange.bolt_count} holes`,
    }),
  ];
}

/** How far the sealing face stands from the front of the flange. */
export function faceHeight(flange: SteelFlangeRow, facing: Facing) {
  if (facing !== 'RTJ')
    return term('raised face', { reading: roundedFraction(flange.rf_height), basis: flangeBasis(flange) });
  const ring = ringOf(flange);
  return term('ring-joint land', {
    reading: ifKnown(ring?.groove_depth, roundedFraction, 3),
    basis: flangeBasis(flange, ring),
  });
}

export const faceName = (facing: Facing) => (facing === 'RTJ' ? 'Top of land' : 'Gasket face');

export const weldNeckLength = (flange: SteelFlangeRow, facing: Facing) =>
  sum(
    'overall_length',
    'Overall length',
    [
      term('hub length', { reading: roundedFraction(flange.wn_length), basis: flangeBasis(flange) }),
      faceHeight(flange, facing),
    ],
    { caption: 'Overall', note: `${faceName(facing)} to weld end: take-off` },
  );
