import { useState } from 'react';
import type { Detail } from '@/lib/catalog/types';
import { buildDatasheet } from '@/lib/datasheet/datasheet';
import { shareDatasheet } from '@/lib/device/share';
import { toastShown } from '@/lib/store/view';
import { useNotation } from './use-display';
import { useAppDispatch } from './use-store';

/** Android refuses a second share sheet, so the button is off while `isBusy`. */
export function useShare(title: string, detail: Detail) {
  const dispatch = useAppDispatch();
  const notation = useNotation();
  const [isBusy, setBusy] = useState(false);
  async function share() {
    setBusy(true);
    try {
      await shareDatasheet(buildDatasheet(title, detail, notation));
    } catch {
      dispatch(toastShown("Couldn't share the datasheet"));
    }
    setBusy(false);
  }
  return { share, isBusy };
}
