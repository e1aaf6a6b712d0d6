import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useDeferredValue, useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { detailOf } from '@/lib/catalog/detail';
import { findItem, linkParams, namesAnItem, splitLink } from '@/lib/catalog/links';
import type { Link } from '@/lib/catalog/routes';
import { createSelection, type Selection } from '@/lib/catalog/selection';
import { turnMessage } from '@/lib/catalog/turn';
import type { Axis, Catalog, Choice, Item } from '@/lib/catalog/types';
import { itemSelected } from '@/lib/store/selections';
import { sizeSeen, toastCleared, turnExplained } from '@/lib/store/view';
import { useAssumptions } from './use-display';
import { useStableHandler } from './use-stable-handler';
import { useAppDispatch, useAppStore } from './use-store';

/** Lets the table go first. */
const LINK_DELAY_MS = 200;

/** The item that the route names; with no parameters, the one that the wheels were left on. */
export function useLinkedItem(catalog: Catalog) {
  const store = useAppStore();
  const params = useLocalSearchParams();
  const [stored] = useState(() => store.getState().selections[catalog.id]);
  if (namesAnItem(catalog, params)) return findItem(catalog, params);
  return (
    (stored ? findItem(catalog, splitLink(stored).params) : undefined) ?? findItem(catalog, catalog.start)
  );
}

/** A selection that follows a link from outside, and that the route and the stored file follow once it rests. */
export function useSelection(
  catalog: Catalog,
  storedAs: string,
  linked: Item,
  linkOf: (choice: Choice) => Link,
): Selection {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<{ setParams(params: Partial<Choice>): void }>();
  const [selection] = useState(() => createSelection(catalog, linked));
  const inRoute = useRef(linked);

  useLayoutEffect(() => {
    if (linked !== inRoute.current) selection.show((inRoute.current = linked));
  }, [linked, selection]);

  const store = useStableHandler(() => {
    const { choice } = selection.live();
    dispatch(itemSelected({ module: storedAs, link: linkOf(choice) }));
    dispatch(sizeSeen({ nps: choice.nps, class: choice.class }));
  });

  // Only while in view: a browser's Back would undo a change made to a covered screen's link.
  useFocusEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function publish() {
      store();
      if (inRoute.current === selection.live()) return;
      inRoute.current = selection.live();
      navigation.setParams(linkParams(catalog, inRoute.current.choice));
    }
    function publishAtRest() {
      clearTimeout(timer);
      if (selection.live() === selection.rested()) timer = setTimeout(publish, LINK_DELAY_MS);
    }
    publishAtRest();
    const unsubscribe = selection.subscribe(publishAtRest);
    return () => {
      unsubscribe();
      clearTimeout(timer);
      store();
    };
  });
  return selection;
}

export const useLiveItem = (selection: Selection) =>
  useSyncExternalStore(selection.subscribe, selection.live);

export const useRestedItem = (selection: Selection) =>
  useSyncExternalStore(selection.subscribe, selection.rested);

/** The rested item, rendered at leisure. Null in the screen's first frame. */
export const useLaterItem = (selection: Selection) =>
  useDeferredValue<Item | null>(useRestedItem(selection), null);

/** True while the wheels are on another item than the one that a view shows. */
export const useIsStale = (selection: Selection, shown: Item | undefined) =>
  useSyncExternalStore(selection.subscribe, () => selection.live() !== shown);

export const useDetail = (item: Item) => detailOf(item, useAssumptions());

/** Turns a wheel, and says what gave way. */
export function useTurn(selection: Selection) {
  const store = useAppStore();
  return (axis: Axis, value: string) => {
    const { settings, view } = store.getState();
    const message = turnMessage(selection.catalog, selection.turn(axis, value), settings.sizeLabel);
    if (message) store.dispatch(turnExplained(message));
    else if (view.toast?.isOfTurn) store.dispatch(toastCleared());
  };
}
