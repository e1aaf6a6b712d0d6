import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { findItem } from '@/lib/catalog/links';
import type { Choice } from '@/lib/catalog/types';
import { findPipeSize } from '@/lib/data/pipe';
import { pipe } from '@/lib/modules/pipe/catalog';
import { comparisonAt } from '@/lib/tools/compare/comparison';
import { comparisonChanged } from '@/lib/store/comparison';
import { useAppSelector, useAppStore } from './use-store';

/** The stored comparison. Arriving from a pipe brings its size, and its schedule if there is room. */
export function useComparison() {
  const store = useAppStore();
  const navigation = useNavigation<{ setParams(params: Partial<Choice>): void }>();
  const { nps, schedule } = useLocalSearchParams();
  const stored = useAppSelector((state) => state.comparison);
  const arrivedFrom = nps ? findItem(pipe, { nps, schedule })?.choice : undefined;

  useEffect(() => {
    if (!arrivedFrom?.nps || !arrivedFrom.schedule) return;
    const { schedules } = store.getState().comparison;
    store.dispatch(comparisonChanged(comparisonAt(arrivedFrom.nps, schedules, arrivedFrom.schedule)));
    navigation.setParams({ nps: undefined, schedule: undefined });
  }, [arrivedFrom, navigation, store]);

  const size = arrivedFrom?.nps ?? (findPipeSize(stored.nps) ? stored.nps : '2');
  const comparison = comparisonAt(size, stored.schedules, arrivedFrom?.schedule);
  const { schedules } = comparison;
  const change = (...to: Parameters<typeof comparisonAt>) =>
    store.dispatch(comparisonChanged(comparisonAt(...to)));
  return {
    comparison: nps && !arrivedFrom ? undefined : comparison,
    setSize: (next: string) => change(next, schedules),
    add: (added: string) => change(size, schedules, added),
    remove: (removed: string) =>
      change(
        size,
        schedules.filter((each) => each !== removed),
      ),
  };
}
