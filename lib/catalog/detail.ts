import type { Detail } from './types';

export const allValues = (detail: Detail) => [detail.main, ...detail.sections.flatMap((each) => each.values)];
