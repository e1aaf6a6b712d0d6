import type { Basis } from '@/lib/figures/types';
import { cited } from '@/lib/figures/value';
import { SEQUENCES } from './tables';

const MOST_IN_PCC1 = 24;

export const boltCounts = () => SEQUENCES.rows().map((row) => String(row.bolt_count));

export type Sequence = { name: string; order: number[]; text: string; basis: Basis };

/** "1-7-4-10, 2-8-5-11, 3-9-6-12": positions, one cross to a group. Long lists take two crosses a line. */
function orderText(order: number[]): string {
  const before = (step: number) => (step % 4 > 0 ? '-' : step % 8 === 0 && order.length > 12 ? ',\n' : ', ');
  return order.map((position, step) => (step === 0 ? '' : before(step)) + position).join('');
}

export function tighteningSequence(boltCount: number | string): Sequence | undefined {
  const row = SEQUENCES.find({ bolt_count: Number(boltCount) });
  if (!row) return undefined;
  const basis = cited('PCC-1', row, row.status, 'each cross starts in the widest untouched gap');
  const isStar = row.bolt_count <= MOST_IN_PCC1;
  return {
    name: isStar ? 'Star pattern' : 'Cross pattern',
    order: row.order,
    text: orderText(row.order),
    basis: isStar ? basis : { ...basis, cite: 'Cross pattern' },
  };
}

export const PASSES = [
  { name: 'Snug', instruction: 'In order, to at most 20% of the target torque. Check that the gap is even.' },
  { name: '30%', instruction: 'In order, to 30% of the target. Check the gap.' },
  { name: '60%', instruction: 'In order, to 60% of the target. Check the gap.' },
  { name: '100%', instruction: 'In order, to the full target.' },
  { name: 'Circular', instruction: 'Clockwise, bolt by bolt, at 100% until no nut turns.' },
];
