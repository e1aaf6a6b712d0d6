import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { ItemButtons } from '@/components/item/item-buttons';
import { ItemView } from '@/components/item/item-view';
import { Screen } from '@/components/ui/screen';
import { useAssumptions, useSizeLabel } from '@/hooks/use-display';
import { useSelection } from '@/hooks/use-selection';
import { findCatalog } from '@/lib/modules/registry';
import { capitalized, sizeAndRating } from '@/lib/catalog/title';
import type { Catalog } from '@/lib/catalog/types';
import { NoSuchItem, NoSuchPage } from './dead-ends';

function CatalogScreen({ catalog }: { catalog: Catalog }) {
  const { item, onTurn, onChoose } = useSelection(catalog);
  const sizeLabel = useSizeLabel();
  const assumptions = useAssumptions();
  const detail = useMemo(() => item?.detail(assumptions), [item, assumptions]);
  if (!item || !detail) return <NoSuchItem catalog={catalog} />;
  return (
    <Screen
      title={sizeAndRating(item.choice, sizeLabel)}
      subtitle={capitalized(catalog.name(item.choice))}
      buttons={<ItemButtons catalog={catalog} choice={item.choice} detail={detail} />}
    >
      <ItemView catalog={catalog} choice={item.choice} detail={detail} onTurn={onTurn} onChoose={onChoose} />
    </Screen>
  );
}

export function ModuleScreen() {
  const catalog = findCatalog(useLocalSearchParams().module);
  return catalog ? <CatalogScreen key={catalog.id} catalog={catalog} /> : <NoSuchPage />;
}
