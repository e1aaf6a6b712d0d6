import { column, defineTable } from '@/lib/data/table';

const { text, figure } = column;

export const PSIG_RATINGS = defineTable(() => require('@/lib/data/tables/pt-ratings.json'), {
  class: text,
  temp_f: figure,
  max_psig: figure,
});

export const BAR_RATINGS = defineTable(() => require('@/lib/data/tables/pt-ratings-metric.json'), {
  class: text,
  temp_c: figure,
  max_bar: figure,
});
