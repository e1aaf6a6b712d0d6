import * as v from 'valibot';
import { column, defineTable } from '@/lib/data/table';

export const SEQUENCES = defineTable(() => require('@/lib/data/tables/star-sequences.json'), {
  bolt_count: column.figure,
  order: v.array(column.figure),
});
