import { findItem, splitLink } from '@/lib/catalog/links';
import { findCatalog } from '@/lib/modules/registry';
import { allValues } from '@/lib/catalog/detail';
import { formatReading } from '@/lib/units/reading';

export function itemAt(link) {
  const { path, params } = splitLink(link);
  return findItem(findCatalog(path), params);
}

export const valuesAt = (link, assumptions = {}) =>
  Object.fromEntries(allValues(itemAt(link).detail(assumptions)).map((value) => [value.id, value]));

/** Each figure of an item as the table shows it. */
export const figuresAt = (link, notation = 'decimal', assumptions = {}) =>
  Object.fromEntries(
    Object.values(valuesAt(link, assumptions)).map(({ id, reading }) => [
      id,
      formatReading(reading, notation),
    ]),
  );
