import { findItem, splitLink } from '@/lib/catalog/links';
import { findCatalog } from '@/lib/modules/registry';
import { allValues } from '@/lib/catalog/detail';
import { itemTitle } from '@/lib/catalog/title';
import { citation, confidenceLine } from '@/lib/figures/wording';
import { formatReading } from '@/lib/units/reading';
import { wordsIn } from '@/lib/units/words';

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

export const titleAt = (link) => itemTitle(findCatalog(splitLink(link).path), itemAt(link).choice, 'NPS');

export const notesAt = (link, notation = 'decimal') =>
  itemAt(link)
    .detail({})
    .notes.map((note) => wordsIn(note, notation));

/** "Label / caption: figure · what it is measured from". A figure is only right under the right datum. */
export const lineOf = ({ label, caption = label, reading, note }, notation = 'decimal') =>
  `${label}${caption === label ? '' : ` / ${caption}`}: ${formatReading(reading, notation)}` +
  (note ? ` · ${wordsIn(note, notation)}` : '');

/** The main figure and the first section, or else the section named. */
export function linesAt(link, title?) {
  const { main, sections } = itemAt(link).detail({});
  const values = title ? sections.find((each) => each.title === title).values : [main, ...sections[0].values];
  return values.map((value) => lineOf(value));
}

/** "citation | confidence". */
export const footingOf = ({ basis }) => `${citation(basis)} | ${confidenceLine(basis, 'decimal')}`;
