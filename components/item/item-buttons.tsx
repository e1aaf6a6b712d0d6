import { BarButton } from '@/components/ui/button';
import { useSizeLabel } from '@/hooks/use-display';
import { useFavorite } from '@/hooks/use-lists';
import { useDetail, useLiveItem } from '@/hooks/use-selection';
import { useShare } from '@/hooks/use-share';
import { useStableHandler } from '@/hooks/use-stable-handler';
import { itemLink } from '@/lib/catalog/links';
import type { Link } from '@/lib/catalog/routes';
import type { Selection } from '@/lib/catalog/selection';
import { itemTitle } from '@/lib/catalog/title';
import type { Detail } from '@/lib/catalog/types';

export function StarButton({ link }: { link: Link }) {
  const { isFavorite, toggle } = useFavorite(link);
  const onPress = useStableHandler(toggle);
  return (
    <BarButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'barAccent' : 'onBar'}
      label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      onPress={onPress}
    />
  );
}

export function ShareButton({ title, detail }: { title: string; detail: Detail }) {
  const { share, isBusy } = useShare(title, detail);
  const onPress = useStableHandler(share);
  return <BarButton icon="share-outline" label="Share datasheet" disabled={isBusy} onPress={onPress} />;
}

export function ItemButtons({ selection }: { selection: Selection }) {
  const { catalog } = selection;
  const item = useLiveItem(selection);
  return (
    <>
      <StarButton link={itemLink(catalog, item.choice)} />
      <ShareButton title={itemTitle(catalog, item.choice, useSizeLabel())} detail={useDetail(item)} />
    </>
  );
}
