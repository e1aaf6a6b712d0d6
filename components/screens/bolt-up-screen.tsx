import { useLocalSearchParams } from 'expo-router';
import { ShareButton, StarButton } from '@/components/item/item-buttons';
import { ItemTitle } from '@/components/item/item-title';
import { BoltUpView } from '@/components/tools/bolt-up/bolt-up-view';
import { Screen } from '@/components/ui/screen';
import { useBoltUp, useNamesAJoint } from '@/hooks/use-bolt-up';
import { findItem } from '@/lib/catalog/links';
import type { Selection } from '@/lib/catalog/selection';
import { itemTitle } from '@/lib/catalog/title';
import type { Item } from '@/lib/catalog/types';
import { buildDatasheet } from '@/lib/datasheet/datasheet';
import { flanges } from '@/lib/modules/flanges/catalog';
import { boltUpDetail, boltUpOf, jointName } from '@/lib/tools/bolt-up/bolt-up';
import { jointLink, type Setup } from '@/lib/tools/bolt-up/setup';
import type { Notation } from '@/lib/units/reading';
import type { SizeLabel } from '@/lib/units/size';
import { NoSuchItem } from './dead-ends';

function JointButtons({ selection, setup }: { selection: Selection; setup: Setup }) {
  function sheet(notation: Notation, sizeLabel: SizeLabel) {
    const item = selection.live();
    return buildDatasheet(
      `Bolt-up: ${itemTitle(flanges, item.choice, sizeLabel)}`,
      boltUpDetail(boltUpOf(item, setup), notation),
      notation,
    );
  }
  return (
    <>
      <StarButton selection={selection} linkOf={(choice) => jointLink('bolt-up', choice, setup)} />
      <ShareButton sheet={sheet} />
    </>
  );
}

function JointScreen({ linked }: { linked: Item }) {
  const { selection, setup, change } = useBoltUp(linked);
  return (
    <Screen
      title={<ItemTitle selection={selection} name={jointName} />}
      buttons={<JointButtons selection={selection} setup={setup} />}
    >
      <BoltUpView selection={selection} setup={setup} onChange={change} />
    </Screen>
  );
}

export function BoltUpScreen() {
  const linked = findItem(flanges, useLocalSearchParams());
  if (!useNamesAJoint()) return <Screen title="Bolt-up">{null}</Screen>;
  return linked ? <JointScreen linked={linked} /> : <NoSuchItem catalog={flanges} />;
}
