import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { calculatorSlice, storedCalculator } from './calculator';
import { comparisonSlice, storedComparison } from './comparison';
import { LISTS, storedFavorites, storedRecents } from './lists';
import { selectionsSlice, storedSelections } from './selections';
import { settingsSlice, storedSettings } from './settings';
import type { Storage } from './storage';
import { loadFile, saveFile, type Salvage } from './stored-file';
import { toastShown, viewSlice } from './view';

const reducer = combineSlices(
  settingsSlice,
  selectionsSlice,
  comparisonSlice,
  calculatorSlice,
  LISTS.favorites,
  LISTS.recents,
  viewSlice,
);
export type AppState = ReturnType<typeof reducer>;

type FileName = Exclude<keyof AppState, 'view'>;
const FILES: { [Name in FileName]: Salvage<AppState[Name]> } = {
  settings: storedSettings,
  selections: storedSelections,
  comparison: storedComparison,
  calculator: storedCalculator,
  favorites: storedFavorites,
  recents: storedRecents,
};

// A spinning wheel changes the selection every frame; it is saved once it rests.
const SAVE_DELAY_MS: Partial<Record<FileName, number>> = { selections: 200 };

/** Loading is synchronous, so nothing can be written before it ends. */
export function createStore(storage: Storage) {
  const files = (Object.keys(FILES) as FileName[]).map((name) => ({
    name,
    ...loadFile<unknown>(storage, name, FILES[name]),
  }));
  const store = configureStore({
    reducer,
    preloadedState: Object.fromEntries(files.map(({ name, state }) => [name, state])),
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });

  for (const { name, canWrite } of files) {
    let seen = store.getState()[name];
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isFailing = false;
    const save = () => {
      const wasFailing = isFailing;
      isFailing = !(canWrite && saveFile(storage, name, seen));
      if (isFailing && !wasFailing) store.dispatch(toastShown("Couldn't save"));
    };
    store.subscribe(() => {
      if (store.getState()[name] === seen) return;
      seen = store.getState()[name];
      clearTimeout(timer);
      if (SAVE_DELAY_MS[name]) timer = setTimeout(save, SAVE_DELAY_MS[name]);
      else save();
    });
  }
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
