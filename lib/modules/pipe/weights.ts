export type PipeSection = { od: number; wall: number };

export const insideDiameter = ({ od, wall }: PipeSection) => od - 2 * wall;

/** lb/ft, for carbon steel. */
export const steelWeight = ({ od, wall }: PipeSection) => 10.69 * (od - wall) * wall;

/** lb/ft. */
export const waterWeight = (section: PipeSection) => 0.3405 * insideDiameter(section) ** 2;

export const STEEL_RULE = '10.69 × (OD − wall) × wall, in lb/ft';
export const WATER_RULE = '0.3405 × ID², in lb/ft';
