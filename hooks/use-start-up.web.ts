import { useEffect } from 'react';
import { FONT_FILES } from '@/lib/device/font-files';
import { installForOfflineUse } from '@/lib/device/offline-install';
import { FONTS } from '@/lib/theme/fonts';

for (const [family, address] of Object.entries(FONT_FILES)) {
  const display = family === FONTS.icons ? 'block' : 'swap';
  document.fonts.add(new FontFace(family, `url("${address}")`, { display }));
}

/** A browser waits for nothing: it shows text in its own font until Inter arrives. */
export function useStartUp(): boolean {
  useEffect(installForOfflineUse, []);
  return true;
}
