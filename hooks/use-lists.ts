import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { LISTS, type ListEntry, type ListName } from '@/lib/store/lists';
import { useAppDispatch, useAppSelector } from './use-store';

/** An item that has stayed on screen this long is the one the user wanted. */
const DWELL_MS = 2000;

export const useEntries = (name: ListName) => useAppSelector((state) => state[name]);

export function useFavorite(link: string) {
  const dispatch = useAppDispatch();
  const isFavorite = useEntries('favorites').some(({ itemKey }) => itemKey === link);
  const { added, removed } = LISTS.favorites.actions;
  return { isFavorite, toggle: () => dispatch(isFavorite ? removed([link]) : added(link)) };
}

export function useAddRecent() {
  const dispatch = useAppDispatch();
  return useCallback((link: string) => void dispatch(LISTS.recents.actions.added(link)), [dispatch]);
}

export function useRecentAfterDwell(link: string) {
  const addRecent = useAddRecent();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => addRecent(link), DWELL_MS);
      return () => clearTimeout(timer);
    }, [addRecent, link]),
  );
}

/** A list whose last removal can be undone, since a glove swipes by accident. */
export function useEditableList(name: ListName) {
  const dispatch = useAppDispatch();
  const [undoable, setUndoable] = useState<ListEntry[]>([]);
  const remove = useCallback(
    (entries: ListEntry[]) => {
      dispatch(LISTS[name].actions.removed(entries.map(({ itemKey }) => itemKey)));
      setUndoable(entries);
    },
    [dispatch, name],
  );
  function undo() {
    dispatch(LISTS[name].actions.restored(undoable));
    setUndoable([]);
  }
  return { entries: useEntries(name), remove, undo, undoCount: undoable.length };
}
