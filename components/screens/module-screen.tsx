import { useLocalSearchParams } from 'expo-router';
import { ItemButtons } from '@/components/item/item-buttons';
import { ItemTitle } from '@/components/item/item-title';
import { ItemView } from '@/components/item/item-view';
import { Screen } from '@/components/ui/screen';
import { useLinkedItem, useSelection } from '@/hooks/use-selection';
import { itemLink } from '@/lib/catalog/links';
import type { Catalog, Item } from '@/lib/catalog/types';
import { findCatalog } from '@/lib/modules/registry';
import { capitalized } from '@/lib/units/words';
import { NoSuchItem, NoSuchPage } from './dead-ends';

function ItemScreen({ catalog, linked }: { catalog: Catalog; linked: Item }) {
  const selection = useSelection(catalog, catalog.id, linked, (choice) => itemLink(catalog, choice));
  return (
    <Screen
      title={<ItemTitle selection={selection} name={(choice) => capitalized(catalog.name(choice))} />}
      buttons={<ItemButtons selection={selection} />}
    >
      <ItemView selection={selection} />
    </Screen>
  );
}

function CatalogScreen({ catalog }: { catalog: Catalog }) {
  const linked = useLinkedItem(catalog);
  return linked ? <ItemScreen catalog={catalog} linked={linked} /> : <NoSuchItem catalog={catalog} />;
}

export function ModuleScreen() {
  const catalog = findCatalog(useLocalSearchParams().module);
  return catalog ? <CatalogScreen key={catalog.id} catalog={catalog} /> : <NoSuchPage />;
}
