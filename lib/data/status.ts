/** Strongest first. */
export const STATUSES = ['agreed', 'single', 'derived', 'recalled', 'disputed'] as const;
export type Status = (typeof STATUSES)[number];
