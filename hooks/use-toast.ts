import { useFocusEffect } from 'expo-router';
import { useEffect } from 'react';
import { toastAreaSet, toastCleared } from '@/lib/store/view';
import { useAppDispatch, useAppSelector } from './use-store';

const TOAST_MS = 4500;

export function useToast() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(({ view }) => view.toast);
  const area = useAppSelector(({ view }) => view.toastArea);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastCleared()), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);
  return { message: toast?.message, area, dismiss: () => dispatch(toastCleared()) };
}

/** Keeps toasts off a screen's wheels and main figure while it is in view. */
export function useToastArea(isAtTop: boolean, width: number | undefined) {
  const dispatch = useAppDispatch();
  useFocusEffect(() => {
    dispatch(toastAreaSet({ isAtTop, width }));
    return () => void dispatch(toastAreaSet(undefined));
  });
}
