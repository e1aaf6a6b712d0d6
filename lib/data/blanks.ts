import { column, defineTable, type RowOf } from './table';

const { text, figure, status } = column;

export const BLANKS = defineTable(() => require('@/lib/data/tables/line-blanks.json'), {
  class: text,
  nps: text,
  id: figure,
  od: figure,
  centerline: figure,
  thickness: figure,
  web_width: figure,
  od_status: status,
});
export type BlankRow = RowOf<typeof BLANKS>;
