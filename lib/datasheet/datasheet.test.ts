import { itemTitle } from '@/lib/catalog/title';
import { CATALOGS } from '@/lib/modules/registry';
import { itemAt } from '@/test/items';
import { buildDatasheet } from './datasheet';
import { fileNameOf } from './page';

test('text stays text, in the page and in the file name', () => {
  const hostile = '<script>"/../x&';
  const detail = itemAt('/valves?nps=6&class=300').detail({});
  const main = { ...detail.main, label: hostile, note: hostile };
  const { html, fileName } = buildDatasheet(hostile, { ...detail, main, notes: [hostile] }, 'decimal');
  expect(html).not.toContain('<script>');
  expect(html).toContain('&lt;script&gt;&quot;/../x&amp;');
  expect(fileName).toBe('scriptin__x');
});

test('every item has a file name of its own', () => {
  const names = CATALOGS.flatMap((catalog) =>
    catalog.items().map(({ choice }) => fileNameOf(itemTitle(catalog, choice, 'NPS'))),
  );
  expect(new Set(names).size).toBe(names.length);
});

test('it follows the units, and marks what is unconfirmed', () => {
  const { html, paper } = buildDatasheet('A gate', itemAt('/valves?nps=32&class=150').detail({}), 'mm');
  expect(html).toContain('711.2 mm <mark>Unconfirmed</mark>');
  expect(html).toContain('Millimeters are converted');
  expect(paper.width).toBe(595);
});
