import { combineSlices, configureStore, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { calculatorSlice, storedCalculator } from './calculator';
import { comparisonSlice, storedComparison } from './comparison';
import { lengthDraftSlice } from './length-draft';
import { LISTS, storedFavorites, storedRecents } from './lists';
import { selectionsSlice, storedSelections } from './selections';
import { settingsSlice, storedSettings } from './settings';
import type { Storage } from './storage';
import { loadFile, saveFile, type Salvage } from './stored-file';
import { toastShown, viewSlice } from './view';

const slices = combineSlices(
  settingsSlice,
  selectionsSlice,
  comparisonSlice,
  calculatorSlice,
  LISTS.favorites,
  LISTS.recents,
  viewSlice,
  lengthDraftSlice,
);
export type AppState = ReturnType<typeof slices>;

type FileName = Exclude<keyof AppState, 'view' | 'lengthDraft'>;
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

const fileLoaded = createAction<Partial<Record<FileName, unknown>>>('fileLoaded');

const reducer = (state: AppState | undefined, action: UnknownAction) =>
  slices(fileLoaded.match(action) ? ({ ...state, ...action.payload } as AppState) : state, action);

const emptyStore = () =>
  configureStore({
    reducer,
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
export type AppStore = ReturnType<typeof emptyStore>;

/** Loads one slice from its file, then saves each change. */
function keepInFile(store: AppStore, storage: Storage, name: FileName): void {
  let file: ReturnType<typeof loadFile>;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isFailing = false;
  function load() {
    file = loadFile<unknown>(storage, name, FILES[name]);
    store.dispatch(fileLoaded({ [name]: file.state }));
  }
  function save() {
    const wasFailing = isFailing;
    isFailing = !(file.canWrite && saveFile(storage, name, file.state));
    if (isFailing && !wasFailing) store.dispatch(toastShown("Couldn't save"));
  }

  load();
  storage.watch?.(name, load);
  store.subscribe(() => {
    if (store.getState()[name] === file.state) return;
    file.state = store.getState()[name];
    clearTimeout(timer);
    if (SAVE_DELAY_MS[name]) timer = setTimeout(save, SAVE_DELAY_MS[name]);
    else save();
  });
}

/** Loading is synchronous, so nothing can be changed before it ends. */
export function createStore(storage: Storage): AppStore {
  const store = emptyStore();
  for (const name of Object.keys(FILES) as FileName[]) keepInFile(store, storage, name);
  return store;
}
