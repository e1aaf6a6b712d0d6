import { useState } from 'react';
import type { Datasheet } from '@/lib/datasheet/page';
import { shareDatasheet } from '@/lib/device/share';
import { toastShown } from '@/lib/store/view';
import type { Notation } from '@/lib/units/reading';
import type { SizeLabel } from '@/lib/units/size';
import { useNotation, useSizeLabel } from './use-display';
import { useAppDispatch } from './use-store';

/** Android refuses a second share sheet, so the button is off while `isBusy`. */
export function useShare(build: (notation: Notation, sizeLabel: SizeLabel) => Datasheet) {
  const dispatch = useAppDispatch();
  const notation = useNotation();
  const sizeLabel = useSizeLabel();
  const [isBusy, setBusy] = useState(false);
  async function share() {
    setBusy(true);
    try {
      await shareDatasheet(build(notation, sizeLabel));
    } catch {
      dispatch(toastShown("Couldn't share the datasheet"));
    }
    setBusy(false);
  }
  return { share, isBusy };
}
