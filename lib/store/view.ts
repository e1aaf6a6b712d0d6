import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { settingsChanged } from './settings';

/** State that ends with the app, so that each start is on the safe defaults. */
type View = {
  /** Set by a tap on a drawing; until then the default in Settings holds. */
  fractions?: boolean;
  assumptions: Record<string, number>;
  toast?: { message: string };
};
const initialState: View = { assumptions: {} };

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
    toastCleared(view) {
      view.toast = undefined;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(settingsChanged, (view, { payload }) => {
      if ('fractionDefault' in payload) view.fractions = undefined;
    }),
});
export const { fractionsSet, assumed, toastShown, toastCleared } = viewSlice.actions;
