import { offeredAt } from '@/lib/data/offered';
import { seriesOf, type Facing, type Flange } from './flange';

export const GASKET_NAMES = {
  ring: 'flat ring gasket',
  fullFace: 'full face gasket',
  spiral: 'spiral-wound gasket',
  ringJoint: 'ring-joint gasket',
};
export type GasketType = keyof typeof GASKET_NAMES;

/** The usual one first. */
const SEALS: Record<Facing, GasketType[]> = {
  RF: ['spiral', 'ring'],
  FF: ['fullFace', 'ring'],
  RTJ: ['ringJoint'],
};

/** The gaskets in the data that seal a facing, each with its link parameters. */
export const gasketsFor = (nps: string, pressureClass: string, facing: Facing, series = 'A') =>
  SEALS[facing].flatMap((type) => {
    const params = offeredAt('gaskets', nps, { class: pressureClass, type, series });
    return params ? { type, params } : [];
  });

export const gasketsOf = ({ row, facing }: Flange) => gasketsFor(row.nps, row.class, facing, seriesOf(row));
