import { findPipeWall, pipeSize, type PipeWallRow } from '@/lib/data/pipe';
import type { PartParams } from './params';

export type PipeSection = { od: number; wall: number };

export type Pipe = PipeWallRow & { od: number };

/** The pipe that a size and a schedule name. */
export function pipeFrom({ nps = '', schedule = '' }: PartParams): Pipe | undefined {
  const row = findPipeWall(nps, schedule);
  return row && { ...row, od: pipeSize(nps).od };
}

export const insideDiameter = ({ od, wall }: PipeSection) => od - 2 * wall;

/** lb/ft, for carbon steel. */
export const steelWeight = ({ od, wall }: PipeSection) => 10.69 * (od - wall) * wall;

/** lb/ft. */
export const waterWeight = (section: PipeSection) => 0.3405 * insideDiameter(section) ** 2;

export const STEEL_RULE = {
  in: '10.69 × (OD − wall) × wall, in lb/ft',
  mm: '0.02466 × (OD − wall) × wall, in kg/m',
};
export const WATER_RULE = { in: '0.3405 × ID², in lb/ft', mm: '0.0007854 × ID², in kg/m' };
