import { assumed, fractionsSet } from '@/lib/store/view';
import type { Notation } from '@/lib/units/reading';
import { useAppDispatch, useAppSelector } from './use-store';

export const useUnit = () => useAppSelector(({ settings }) => settings.unit);
export const useSizeLabel = () => useAppSelector(({ settings }) => settings.sizeLabel);

export const useNotation = () =>
  useAppSelector(({ settings, view }): Notation => {
    if (settings.unit === 'mm') return 'mm';
    return (view.fractions ?? settings.fractionDefault) ? 'fraction' : 'decimal';
  });

/** Undefined in millimeters, which have no fractions. */
export function useFractionToggle() {
  const dispatch = useAppDispatch();
  const notation = useNotation();
  return notation === 'mm' ? undefined : () => dispatch(fractionsSet(notation === 'decimal'));
}

export const useAssumptions = () => useAppSelector(({ view }) => view.assumptions);

export function useAssume() {
  const dispatch = useAppDispatch();
  return (id: string, value: number) => dispatch(assumed({ id, value }));
}
