import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { scheduleText } from '@/lib/catalog/axes';
import { findItem } from '@/lib/catalog/links';
import type { Choice } from '@/lib/catalog/types';
import { findPipeSize } from '@/lib/data/pipe';
import { pipe } from '@/lib/modules/pipe/catalog';
import { comparisonAt } from '@/lib/tools/compare/comparison';
import { comparisonChanged } from '@/lib/store/comparison';
import type { AppStore } from '@/lib/store/store';
import { toastShown } from '@/lib/store/view';
import { sizePhrase } from '@/lib/units/size';
import { useAppSelector, useAppStore } from './use-store';

function moveToSize(store: AppStore, nps: string, schedules: string[], added?: string): void {
  const { comparison, dropped } = comparisonAt(nps, schedules, added);
  store.dispatch(comparisonChanged(comparison));
  if (dropped.length === 0) return;
  const { sizeLabel } = store.getState().settings;
  const size = sizePhrase(nps, sizeLabel);
  store.dispatch(toastShown(`${dropped.map(scheduleText).join(', ')} not offered at ${size} — dropped`));
}

/** The stored comparison. Arriving from a pipe brings its size, and its schedule if there is room. */
export function useComparison() {
  const store = useAppStore();
  const navigation = useNavigation<{ setParams(params: Partial<Choice>): void }>();
  const { nps, schedule } = useLocalSearchParams();
  const stored = useAppSelector((state) => state.comparison);
  const arrivedFrom = nps ? findItem(pipe, { nps, schedule })?.choice : undefined;

  useEffect(() => {
    if (!arrivedFrom?.nps || !arrivedFrom.schedule) return;
    moveToSize(store, arrivedFrom.nps, store.getState().comparison.schedules, arrivedFrom.schedule);
    navigation.setParams({ nps: undefined, schedule: undefined });
  }, [arrivedFrom, navigation, store]);

  const size = arrivedFrom?.nps ?? (findPipeSize(stored.nps) ? stored.nps : '2');
  const { comparison } = comparisonAt(size, stored.schedules);
  return {
    comparison: nps && !arrivedFrom ? undefined : comparison,
    setSize: (next: string) => moveToSize(store, next, comparison.schedules),
    add: (added: string) => moveToSize(store, size, comparison.schedules, added),
    remove: (removed: string) =>
      moveToSize(
        store,
        size,
        comparison.schedules.filter((each) => each !== removed),
      ),
  };
}
