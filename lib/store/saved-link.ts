import { findPipeSize } from '@/lib/data/pipe';
import { unlessDamaged } from '@/lib/data/table';
import { splitLink } from '@/lib/catalog/links';
import { findCatalog } from '@/lib/modules/registry';
import type { Catalog, Choice } from '@/lib/catalog/types';

/** What a stored link says of its item, without building the module's item list. Undefined if it is nonsense. */
export function readSavedLink(link: string): { catalog: Catalog; choice: Choice } | undefined {
  const { path, params: choice } = splitLink(link);
  const catalog = findCatalog(path);
  const isKnown = ([id, value]: [string, string]) => {
    const axis = catalog?.axes.find((each) => each.id === id);
    return axis?.kind === 'size'
      ? unlessDamaged(() => findPipeSize(value))
      : axis?.options.some((option) => option.id === value);
  };
  return catalog && Object.entries(choice).every(isKnown) ? { catalog, choice } : undefined;
}
