import { Platform } from 'react-native';

type KeyEvent = { key: string; preventDefault(): void; currentTarget: HTMLElement };

const STEPS: Record<string, number> = {
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
  PageUp: -5,
  PageDown: 5,
  Home: -Infinity,
  End: Infinity,
};

/** Focus and arrow keys for a radio group in a browser. On a phone the system moves focus between the rows. */
export function radioKeys(index: number, count: number, onIndex: (index: number) => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    // The group takes a tap's focus. Moving it from row to row would restyle the page twice more on each step.
    onMouseDown(event: Omit<KeyEvent, 'key'>) {
      event.preventDefault();
      event.currentTarget.focus({ preventScroll: true });
    },
    tabIndex: -1,
    onKeyDown(event: KeyEvent) {
      const step = STEPS[event.key];
      if (step === undefined) return;
      event.preventDefault();
      const next = Math.max(0, Math.min(count - 1, index + step));
      event.currentTarget.querySelectorAll<HTMLElement>('[role=radio]')[next]?.focus({ preventScroll: true });
      if (next !== index) onIndex(next);
    },
  };
}

/** In a browser, Tab stops once in a group, on its chosen row. */
export const radioTabIndex = (isChosen: boolean) => (isChosen || Platform.OS !== 'web' ? 0 : -1);
