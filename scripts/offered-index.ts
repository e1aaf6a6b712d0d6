import { linkParams } from '@/lib/catalog/links';
import { closestItem } from '@/lib/catalog/select';
import { groupBy } from '@/lib/group-by';
import { findCatalog } from '@/lib/modules/registry';

/** The parameters that a link to each module may ask for. The others take their defaults. */
const ASKED = {
  flanges: ['class', 'series', 'ends'],
  valves: ['class', 'ends'],
  gaskets: ['class', 'type', 'series'],
  blanks: ['class'],
};

function groupsOf(id) {
  const catalog = findCatalog(id);
  const slots = groupBy(
    catalog.items().filter(({ isUnsourced }) => !isUnsourced),
    ({ choice }) => ['nps', ...ASKED[id]].map((name) => choice[name]).join(),
  );
  const everyday = [...slots.values()].map((items) =>
    linkParams(catalog, closestItem(catalog.axes, items).choice),
  );
  return [...groupBy(everyday, (params) => JSON.stringify({ ...params, nps: undefined }))].map(
    ([params, group]) =>
      JSON.stringify({ ...JSON.parse(params), sizes: group.map(({ nps }) => nps).join(' ') }),
  );
}

export const INDEX_FILE = 'lib/data/offered.json';

export const offeredIndex = () =>
  `{\n${Object.keys(ASKED)
    .map((id) => `"${id}": [\n${groupsOf(id).join(',\n')}\n]`)
    .join(',\n')}\n}\n`;
