import { BarButton } from '@/components/ui/button';
import { useAssumptions } from '@/hooks/use-display';
import { useFavorite } from '@/hooks/use-lists';
import { useLiveItem } from '@/hooks/use-selection';
import { useShare } from '@/hooks/use-share';
import { useStableHandler } from '@/hooks/use-stable-handler';
import { itemLink } from '@/lib/catalog/links';
import type { Link } from '@/lib/catalog/routes';
import type { Selection } from '@/lib/catalog/selection';
import { itemTitle } from '@/lib/catalog/title';
import type { Choice } from '@/lib/catalog/types';
import { buildDatasheet } from '@/lib/datasheet/datasheet';
import type { Notation } from '@/lib/units/reading';
import type { SizeLabel } from '@/lib/units/size';

export function StarButton({ selection, linkOf }: { selection: Selection; linkOf(choice: Choice): Link }) {
  const { isFavorite, toggle } = useFavorite(linkOf(useLiveItem(selection).choice));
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

export function ShareButton({ sheet }: { sheet: Parameters<typeof useShare>[0] }) {
  const { share, isBusy } = useShare(sheet);
  return <BarButton icon="share-outline" label="Share datasheet" disabled={isBusy} onPress={share} />;
}

export function ItemButtons({ selection }: { selection: Selection }) {
  const assumptions = useAssumptions();
  function sheet(notation: Notation, sizeLabel: SizeLabel) {
    const item = selection.live();
    return buildDatasheet(
      itemTitle(selection.catalog, item.choice, sizeLabel),
      item.detail(assumptions),
      notation,
    );
  }
  return (
    <>
      <StarButton selection={selection} linkOf={(choice) => itemLink(selection.catalog, choice)} />
      <ShareButton sheet={sheet} />
    </>
  );
}
