import { FLANGE_WEIGHTS } from '@/lib/data/flanges';
import { required } from '@/lib/data/table';
import type { Basis, Value } from '@/lib/figures/types';
import { value } from '@/lib/figures/value';
import {
  isIron,
  isLarge,
  standardOf,
  type Facing,
  type FlangeRow,
  type FlangeType,
} from '@/lib/parts/flange';
import { quantity } from '@/lib/units/reading';

const FROM_VOLUME: Basis = {
  cite: 'Approximate, calculated',
  status: 'derived',
  sources: 'calc',
  rule: 'density × the volume of the tabulated outline',
};

/** No standard prints a weight, and no catalog in the data weighs any but a raised-face flange. */
export function flangeWeight(flange: FlangeRow, type: FlangeType, facing: Facing): Value {
  const standard = standardOf(flange) + (isLarge(flange) ? flange.series : '');
  const row = required(FLANGE_WEIGHTS.find({ nps: flange.nps, class: flange.class, standard, type }));
  if (row.catalogue_lb !== undefined && facing === 'RF') {
    const basis = { cite: 'Approximate, maker’s figure', status: row.status, sources: row.sources };
    return value(
      'catalogue_lb',
      'Weight',
      quantity('weight', row.catalogue_lb, row.catalogue_lb < 10 ? 1 : 0),
      basis,
    );
  }
  const weight = quantity('weight', row.calculated_lb, row.calculated_lb < 100 ? 1 : 0);
  const note = facing === 'RF' || isIron(flange) ? undefined : 'Of the raised-face flange';
  return value('calculated_lb', 'Weight', weight, FROM_VOLUME, { note });
}
