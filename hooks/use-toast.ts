import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { toastCleared } from '@/lib/store/view';
import { useAppDispatch, useAppSelector } from './use-store';

const TOAST_MS = 4500;

export function useToastMessage() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(({ view }) => view.toast);
  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastCleared()), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);
  return toast?.message;
}
