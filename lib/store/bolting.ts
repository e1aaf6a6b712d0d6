import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { NUT_FACTOR_RANGE, USUAL_GRADE, USUAL_NUT_FACTOR } from '@/lib/tools/bolt-up/torque';
import { salvagedObject } from './stored-file';

/** The stud grade and nut factor last chosen, and the place reached in the guide for the flange that `joint` links to. */
export const storedBolting = salvagedObject({
  grade: v.fallback(v.string(), USUAL_GRADE),
  nutFactor: v.fallback(
    v.pipe(v.number(), v.minValue(NUT_FACTOR_RANGE.least), v.maxValue(NUT_FACTOR_RANGE.most)),
    USUAL_NUT_FACTOR,
  ),
  joint: v.fallback(v.string(), ''),
  stop: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0)), 0),
});
type Bolting = v.InferOutput<typeof storedBolting>;

export const boltingSlice = createSlice({
  name: 'bolting',
  initialState: v.parse(storedBolting, undefined),
  reducers: {
    boltingChanged: (bolting, { payload }: PayloadAction<Partial<Bolting>>) => ({ ...bolting, ...payload }),
  },
});
export const { boltingChanged } = boltingSlice.actions;
