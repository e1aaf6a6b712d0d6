import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { findItem, itemLink, namesAnItem, splitLink, type LinkParams } from '@/lib/catalog/links';
import type { Item } from '@/lib/catalog/types';
import { flanges } from '@/lib/modules/flanges/catalog';
import { findFlange } from '@/lib/parts/flange';
import { boltingChanged } from '@/lib/store/bolting';
import { stopsIn } from '@/lib/tools/bolt-up/guide';
import type { Sequence } from '@/lib/tools/bolt-up/sequence';
import { jointLink, setupFrom, type Setup } from '@/lib/tools/bolt-up/setup';
import { readNutFactor } from '@/lib/tools/bolt-up/torque';
import { nutFactorText } from '@/lib/tools/bolt-up/torque-values';
import { useLinkedForm } from './use-linked-state';
import { useSelection } from './use-selection';
import { useStableHandler } from './use-stable-handler';
import { useAppDispatch, useAppSelector, useAppStore } from './use-store';

const STORED_AS = 'bolt-up';

/** What a link leaves out is the grade and the nut factor last chosen. */
export function useWithRemembered(setup: Setup): Setup {
  const grade = useAppSelector(({ bolting }) => bolting.grade);
  const nutFactor = useAppSelector(({ bolting }) => bolting.nutFactor);
  return { ...setup, grade: setup.grade || grade, k: setup.k ?? nutFactorText(nutFactor) };
}

/** A link that names no flange opens the joint last seen, as it was set up. False until it does. */
export function useNamesAJoint() {
  const store = useAppStore();
  const navigation = useNavigation<{ setParams(params: LinkParams): void }>();
  const params = useLocalSearchParams();
  const isNamed = namesAnItem(flanges, params);
  useEffect(() => {
    if (isNamed) return;
    const { params: stored } = splitLink(store.getState().selections[STORED_AS] ?? '');
    navigation.setParams({
      ...(stored.nps && findItem(flanges, stored) ? stored : flanges.start),
      ...params,
    });
  }, [isNamed, navigation, params, store]);
  return isNamed;
}

export function useBoltUp(linked: Item) {
  const dispatch = useAppDispatch();
  const [own, setOwn] = useLinkedForm(setupFrom(useLocalSearchParams()), setupFrom);
  const setup = useWithRemembered(own);
  const selection = useSelection(flanges, STORED_AS, linked, (choice) => jointLink('bolt-up', choice, setup));

  const change = useStableHandler((changed: Setup) => {
    setOwn(setupFrom({ ...own, ...changed }));
    const nutFactor = changed.k === undefined ? undefined : readNutFactor(changed.k);
    if (nutFactor && 'amount' in nutFactor) dispatch(boltingChanged({ nutFactor: nutFactor.amount }));
    if (changed.grade) dispatch(boltingChanged({ grade: changed.grade }));
  });

  // A site's torque is for one size of stud, so a turn to another drops it. A stress holds for any.
  const hasTorque = Boolean(own.torque);
  useEffect(() => {
    if (!hasTorque) return;
    const studOf = ({ choice }: Item) => findFlange(choice)?.bolt_dia;
    return selection.subscribe(() => {
      if (studOf(selection.live()) !== studOf(selection.rested())) change({ torque: undefined });
    });
  }, [change, hasTorque, selection]);

  return { selection, setup, change };
}

/** The place in the guide. It is kept for one flange, and another takes it over only once its guide is stepped. */
export function useGuidePlace(item: Item, sequence: Sequence) {
  const dispatch = useAppDispatch();
  const joint = itemLink(flanges, item.choice);
  const stop = useAppSelector(({ bolting }) =>
    bolting.joint === joint ? Math.min(bolting.stop, stopsIn(sequence)) : 0,
  );
  return { stop, goTo: (next: number) => dispatch(boltingChanged({ joint, stop: next })) };
}
