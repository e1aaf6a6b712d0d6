import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const BAR_HEIGHT = 52;
export const WIDEST_COLUMN = 720;

/** The room below the bar, clear of notches, and the width of a single column in it. */
export function useRoom() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom - BAR_HEIGHT;
  return { width, height, column: Math.min(width, WIDEST_COLUMN), isLandscape: window.width > window.height };
}
