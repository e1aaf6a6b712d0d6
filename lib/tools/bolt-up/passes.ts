import { formatReading, type Notation } from '@/lib/units/reading';
import { torqueReading } from './torque-values';

/** `share` is the part of the target torque. */
export const PASSES = [
  {
    id: 'snug',
    name: 'Snug',
    share: 0.2,
    instruction: 'In order, to at most 20% of the target. Check that the gap is even.',
  },
  { id: '30', name: '30%', share: 0.3, instruction: 'In order, to 30% of the target. Check the gap.' },
  { id: '60', name: '60%', share: 0.6, instruction: 'In order, to 60% of the target. Check the gap.' },
  { id: '100', name: '100%', share: 1, instruction: 'In order, to the full target.' },
  {
    id: 'circular',
    name: 'Circular',
    share: 1,
    instruction: 'Clockwise, bolt by bolt, at the full target until no nut turns.',
  },
];
export type Pass = (typeof PASSES)[number];

/** "45 ft-lb", or nothing with no target. */
export function passTorque({ id, share }: Pass, footPounds: number | undefined, notation: Notation) {
  if (footPounds === undefined) return undefined;
  return (id === 'snug' ? 'up to ' : '') + formatReading(torqueReading(footPounds * share), notation);
}
