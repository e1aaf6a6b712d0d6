import { lookup, required } from './table';

export const findPipeSize = lookup('pipe-sizes', (row) => [row.nps]);
export const findPipeWall = lookup('pipe-walls', (row) => [row.nps, row.schedule]);

export const pipeSize = (nps: string) => required(findPipeSize(nps));

/** Every size has a STD wall; drawings use it where a part's own wall is set by the order. */
export const standardWall = (nps: string) => required(findPipeWall(nps, 'STD')).wall;
