export type PipeSection = { od: number; wall: number };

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
