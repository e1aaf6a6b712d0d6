import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Datasheet } from '@/lib/datasheet/page';
import { MARGIN_POINTS } from '@/lib/datasheet/style';

/** Resolves in the same way whether the user shares or cancels. */
export async function shareDatasheet({ html, fileName, paper }: Datasheet): Promise<void> {
  // iOS takes its margins here, and Android from the page's CSS.
  const margins = { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS };
  // Android's web view would otherwise follow the system text size, and run past one page.
  const { base64 } = await printToFileAsync({ html, ...paper, margins, textZoom: 100, base64: true });
  if (!base64) throw new Error('The datasheet did not print');
  // Written afresh, since Expo Go on Android may not move a file out of the printer's folder.
  const named = new File(Paths.cache, `${fileName}.pdf`);
  named.writeSync(base64, { encoding: 'base64' });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
}
