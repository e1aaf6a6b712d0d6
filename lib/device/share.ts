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
  const { uri } = await printToFileAsync({ html, ...paper, margins, textZoom: 100 });
  const named = new File(Paths.cache, `${fileName}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
}
