import { useState } from 'react';
import { DrawingView } from '@/components/figures/drawing-view';
import { useAssumptions } from '@/hooks/use-display';
import { useRecentAfterDwell } from '@/hooks/use-lists';
import { useDetail, useLaterItem, useLiveItem, useRestedItem } from '@/hooks/use-selection';
import { allValues, detailOf } from '@/lib/catalog/detail';
import { findItem, itemLink } from '@/lib/catalog/links';
import type { Selection } from '@/lib/catalog/selection';
import type { Choice, Item } from '@/lib/catalog/types';
import { required } from '@/lib/data/table';
import { GoesWith } from './goes-with';
import { ItemTable } from './item-table';
import { MainFigure } from './main-figure';
import { KeyFigures, Shortcuts } from './shortcuts';
import { UntilStale } from './until-stale';
import { WheelPage } from './wheel-page';

type Props = { selection: Selection; width: number };

function LiveDrawing({ selection, width, height }: Props & { height: number }) {
  const detail = useDetail(useLiveItem(selection));
  return (
    <DrawingView
      testID="drawing"
      drawing={detail.drawing}
      values={allValues(detail)}
      width={width}
      height={height}
    />
  );
}

function LiveAnswer({ selection, width, onSection }: Props & { onSection(title: string): void }) {
  const { main, keyFigures, actions, place } = useDetail(useLiveItem(selection));
  return (
    <>
      <MainFigure value={main} width={width} />
      {keyFigures && place?.boltUp && <KeyFigures words={keyFigures} href={place.boltUp} width={width} />}
      <Shortcuts actions={actions} onSection={onSection} />
    </>
  );
}

function Below({ selection, width, item }: Props & { item: Item }) {
  const detail = useDetail(item);
  useRecentAfterDwell(itemLink(selection.catalog, item.choice));
  const onChoose = (choice: Choice) => selection.show(required(findItem(selection.catalog, choice)));
  return (
    <UntilStale selection={selection} item={item}>
      <ItemTable detail={detail} width={width} onChoose={onChoose} />
    </UntilStale>
  );
}

/**
 * Links show no figure, so they stay in sight while a wheel turns, and take no tap. They catch up the moment it
 * rests, since a key can press one as soon as it has the focus.
 */
function RestedLinks({ selection }: { selection: Selection }) {
  const item = useRestedItem(selection);
  const { place, actions } = useDetail(item);
  return (
    <UntilStale selection={selection} item={item} keepsLook>
      {place && <GoesWith place={place} shown={actions} />}
    </UntilStale>
  );
}

function RestedTable(props: Props) {
  const item = useLaterItem(props.selection);
  return (
    item && (
      <>
        <RestedLinks selection={props.selection} />
        <Below {...props} item={item} />
      </>
    )
  );
}

/** Any module's item. The drawing and the answer follow the finger; the table catches up when the wheels rest. */
export function ItemView({ selection }: { selection: Selection }) {
  const assumptions = useAssumptions();
  const [hasShortcuts] = useState(() => {
    const { keyFigures, actions } = detailOf(selection.live(), assumptions);
    return keyFigures !== undefined || actions.length > 0;
  });
  return (
    <WheelPage
      selection={selection}
      hasShortcuts={hasShortcuts}
      drawing={(size) => <LiveDrawing selection={selection} {...size} />}
      answer={(width, onSection) => <LiveAnswer selection={selection} width={width} onSection={onSection} />}
      rest={(width) => <RestedTable selection={selection} width={width} />}
    />
  );
}
