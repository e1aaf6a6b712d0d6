import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isFlangeClass } from '@/lib/catalog/axes';
import { settingsChanged } from './settings';

/** Where a toast covers neither wheels nor the main figure: at the top or the bottom, and perhaps on the left. */
export type ToastArea = { isAtTop: boolean; width?: number };

/** State that ends with the app, so that each start is on the safe defaults. */
type View = {
  /** Set by a tap on a drawing; until then the default in Settings holds. */
  fractions?: boolean;
  assumptions: Record<string, number>;
  toast?: { message: string; isOfTurn?: boolean };
  toastArea?: ToastArea;
  /** For the links of a pipe, which has no class, and of Ratings, which has no size. */
  lastSeen: { nps: string; class: string };
};
const initialState: View = { assumptions: {}, lastSeen: { nps: '6', class: '150' } };

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    fractionsSet(view, { payload }: PayloadAction<boolean>) {
      view.fractions = payload;
    },
    assumed(view, { payload }: PayloadAction<{ id: string; value: number }>) {
      view.assumptions[payload.id] = payload.value;
    },
    toastShown(view, { payload }: PayloadAction<string>) {
      view.toast = { message: payload };
    },
    turnExplained(view, { payload }: PayloadAction<string>) {
      view.toast = { message: payload, isOfTurn: true };
    },
    toastAreaSet(view, { payload }: PayloadAction<ToastArea | undefined>) {
      view.toastArea = payload;
    },
    sizeSeen({ lastSeen }, { payload }: PayloadAction<{ nps?: string; class?: string }>) {
      lastSeen.nps = payload.nps ?? lastSeen.nps;
      if (isFlangeClass(payload.class)) lastSeen.class = payload.class;
    },
    toastCleared(view) {
      view.toast = undefined;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(settingsChanged, (view, { payload }) => {
      if ('fractionDefault' in payload) view.fractions = undefined;
    }),
});
export const { fractionsSet, assumed, toastShown, turnExplained, toastAreaSet, sizeSeen, toastCleared } =
  viewSlice.actions;
