// Prints the link of each module's fullest datasheet, for the browser tests.
import { itemLink } from '@/lib/catalog/links';
import { CATALOGS } from '@/lib/modules/registry';
import { buildDatasheet } from '@/lib/datasheet/datasheet';

/** Rows count for most; long small print wraps into more lines. */
function fullness(item) {
  const { html } = buildDatasheet('', item.detail({}), 'mm');
  return html.split('<tr>').length * 120 + html.replace(/<svg.*?<\/svg>|<[^>]*>/g, '').length;
}

const longest = (catalog) =>
  catalog
    .items()
    .map((item) => ({ item, size: fullness(item) }))
    .sort((a, b) => b.size - a.size)[0].item;

console.log(JSON.stringify(CATALOGS.map((catalog) => itemLink(catalog, longest(catalog).choice))));
