import { column, defineTable, type RowOf } from './table';

const { text, figure, status } = column;

export const BOLTS = defineTable(() => require('@/lib/data/tables/bolts.json'), {
  bolt_dia: figure,
  size: text,
  threads_per_in: figure,
  thread_series: text,
  root_area_in2: figure,
  tensile_area_in2: figure,
  wrench_size: text,
  nut_thickness: text,
  nut_thickness_status: status,
});
export type BoltRow = RowOf<typeof BOLTS>;

export const WASHERS = defineTable(() => require('@/lib/data/tables/washers.json'), {
  bolt_dia: figure,
  thickness_min: figure,
  thickness_max: figure,
});
