import { column, defineTable, type RowOf } from './table';

const { text, figure, maybe } = column;

export const FLAT_GASKETS = defineTable(() => require('@/lib/data/tables/gaskets.json'), {
  class: text,
  nps: text,
  flange_standard: column.oneOf(['B16.5', 'B16.1', 'B16.47A', 'B16.47B']),
  style: column.oneOf(['ring', 'fullFace']),
  id: figure,
  od: figure,
  hole_count: maybe,
  hole_dia: maybe,
  bolt_circle: maybe,
});
export type GasketRow = RowOf<typeof FLAT_GASKETS>;
