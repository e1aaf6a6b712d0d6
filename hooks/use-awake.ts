import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const TAG = 'guide';

/** Keeps the screen on. A browser may refuse, which costs only that, and lets go whenever the page is hidden. */
export function useAwake() {
  useEffect(() => {
    const stayAwake = () => activateKeepAwakeAsync(TAG).catch(() => {});
    void stayAwake();
    const listener = AppState.addEventListener('change', (state) => void (state === 'active' && stayAwake()));
    return () => {
      listener.remove();
      deactivateKeepAwake(TAG).catch(() => {});
    };
  }, []);
}
