import type { Datasheet } from '@/lib/datasheet/page';

const FRAME_ID = 'datasheet';

/** Opens the browser's print dialog on the datasheet, where "Save as PDF" makes the file. */
export async function shareDatasheet({ html, fileName }: Datasheet): Promise<void> {
  // The last frame stays until now, because some browsers print after print() has returned.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: 'Datasheet',
    srcdoc: html,
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  // The browser names the PDF after the page, not the frame.
  const { title } = document;
  document.title = fileName;
  try {
    frame.contentWindow?.print();
  } finally {
    document.title = title;
  }
}
