import { BarButton } from '@/components/ui/button';
import { useSizeLabel } from '@/hooks/use-display';
import { useFavorite, useRecentAfterDwell } from '@/hooks/use-lists';
import { useShare } from '@/hooks/use-share';
import { useStableHandler } from '@/hooks/use-stable-handler';
import { itemLink } from '@/lib/catalog/links';
import { itemTitle } from '@/lib/catalog/title';
import type { Catalog, Choice, Detail } from '@/lib/catalog/types';

export function ItemButtons({
  catalog,
  choice,
  detail,
}: {
  catalog: Catalog;
  choice: Choice;
  detail: Detail;
}) {
  const link = itemLink(catalog, choice);
  const { isFavorite, toggle } = useFavorite(link);
  const { share, isBusy } = useShare(itemTitle(catalog, choice, useSizeLabel()), detail);
  const onStar = useStableHandler(toggle);
  const onShare = useStableHandler(share);
  useRecentAfterDwell(link);
  return (
    <>
      <BarButton
        icon={isFavorite ? 'star' : 'star-outline'}
        color={isFavorite ? 'barAccent' : 'onBar'}
        label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
        onPress={onStar}
      />
      <BarButton icon="share-outline" label="Share datasheet" disabled={isBusy} onPress={onShare} />
    </>
  );
}
