import { useState } from 'react';
import type { Detail } from '@/lib/catalog/types';
import { buildDatasheet } from '@/lib/datasheet/datasheet';
import { loadPainter } from '@/lib/device/load-painter';
import { shareDatasheet } from '@/lib/device/share';
import { toastShown } from '@/lib/store/view';
import { LIGHT } from '@/lib/theme/palette';
import { useNotation } from './use-display';
import { useAppDispatch } from './use-store';

const PRINT_DENSITY = 3;

/** Android refuses a second share sheet, so the button is off while `isBusy`. */
export function useShare(title: string, detail: Detail) {
  const dispatch = useAppDispatch();
  const notation = useNotation();
  const [isBusy, setBusy] = useState(false);
  async function share() {
    setBusy(true);
    try {
      const { measure, pngBase64 } = await loadPainter();
      await shareDatasheet(
        buildDatasheet(title, detail, notation, {
          measure,
          pngBase64: (scene) => pngBase64(scene, LIGHT, PRINT_DENSITY),
        }),
      );
    } catch {
      dispatch(toastShown("Couldn't share the datasheet"));
    }
    setBusy(false);
  }
  return { share, isBusy };
}
