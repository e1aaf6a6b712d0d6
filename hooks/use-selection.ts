import { useLocalSearchParams } from 'expo-router';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { findItem, itemLink, linkParams, namesAnItem, splitLink, type LinkParams } from '@/lib/catalog/links';
import { turn, turnMessage } from '@/lib/catalog/turn';
import type { Axis, Catalog, Choice, Item } from '@/lib/catalog/types';
import { itemSelected } from '@/lib/store/selections';
import { toastCleared, toastShown } from '@/lib/store/view';
import { useSizeLabel } from './use-display';
import { useLinkedState } from './use-linked-state';
import { useAppDispatch, useAppStore } from './use-store';

/** An item that has stayed on screen this long is the one the user wanted. */
export const DWELL_MS = 2000;

/** The item that the route names; with no parameters, the one the wheels were left on. */
function useLinkedItem(catalog: Catalog) {
  const store = useAppStore();
  const paramsText = JSON.stringify(useLocalSearchParams());
  const [stored] = useState(() => store.getState().selections[catalog.id]);
  return useMemo(() => {
    const params: LinkParams = JSON.parse(paramsText);
    if (namesAnItem(catalog, params)) return findItem(catalog, params);
    return (
      (stored ? findItem(catalog, splitLink(stored).params) : undefined) ?? findItem(catalog, catalog.start)
    );
  }, [catalog, paramsText, stored]);
}

export function useSelection(catalog: Catalog) {
  const dispatch = useAppDispatch();
  const sizeLabel = useSizeLabel();
  const paramsOf = useCallback((shown?: Item) => shown && linkParams(catalog, shown.choice), [catalog]);
  const [item, setItem] = useLinkedState(useLinkedItem(catalog), paramsOf);

  const current = useRef(item);
  useLayoutEffect(() => {
    current.current = item;
    if (item) dispatch(itemSelected({ module: catalog.id, link: itemLink(catalog, item.choice) }));
  }, [catalog, dispatch, item]);

  const show = useCallback((next: Item | undefined) => setItem((current.current = next)), [setItem]);

  // All turns of one wheel start from the same item, so passing NPS 22 does not lose Class 900.
  const run = useRef<{ axis: Axis; from: Choice; last?: Item; toast: string }>(undefined);
  const onTurn = useCallback(
    (axis: Axis, value: string) => {
      const before = run.current;
      const now = current.current;
      if (!now) return;
      const goesOn = before?.axis === axis && before.last === now;
      const from = goesOn ? before.from : now.choice;
      const turned = turn(catalog, from, axis, value);
      const next = turned.item;
      const toast = turnMessage(catalog, turned, sizeLabel);
      run.current = { axis, from, last: next, toast };
      show(next);
      if (toast) dispatch(toastShown(toast));
      else if (before?.toast) dispatch(toastCleared());
    },
    [catalog, dispatch, show, sizeLabel],
  );

  const onChoose = useCallback((choice: Choice) => show(findItem(catalog, choice)), [catalog, show]);

  return { item, onTurn, onChoose };
}
