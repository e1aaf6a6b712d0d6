import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONT_FILES } from '@/lib/device/font-files';
import { loadPainter } from '@/lib/device/load-painter';

// The router would hide the splash as it mounts, with nothing yet behind it.
void preventAutoHideAsync();

/** False while a phone reads the fonts. If one fails, the system's stands in. */
export function useStartUp(): boolean {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = hasFonts || fontError !== null;
  useEffect(() => {
    if (!isReady) return;
    hide();
    // A head start for the first drawing, which tries again and reports any failure itself.
    loadPainter().catch(() => {});
  }, [isReady]);
  return isReady;
}
