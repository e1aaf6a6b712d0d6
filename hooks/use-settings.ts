import { settingsChanged, type Settings } from '@/lib/store/settings';
import { useAppDispatch, useAppSelector } from './use-store';

export function useSettings() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  return { settings, change: (change: Partial<Settings>) => dispatch(settingsChanged(change)) };
}
