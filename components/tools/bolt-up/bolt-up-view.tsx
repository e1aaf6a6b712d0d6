import { use } from 'react';
import { Confidence } from '@/components/figures/confidence';
import { DrawingView } from '@/components/figures/drawing-view';
import { LinkButtons } from '@/components/figures/link-buttons';
import { ValueRows } from '@/components/figures/value-row';
import { GoesWith } from '@/components/item/goes-with';
import { MainFigure } from '@/components/item/main-figure';
import { PageScroll, ScrollTarget } from '@/components/item/page-scroll';
import { Shortcuts } from '@/components/item/shortcuts';
import { UntilStale } from '@/components/item/until-stale';
import { WheelPage } from '@/components/item/wheel-page';
import { Group } from '@/components/ui/group';
import { Notes } from '@/components/ui/notes';
import { useUnit } from '@/hooks/use-display';
import { useRecentAfterDwell } from '@/hooks/use-lists';
import { useLaterItem, useLiveItem } from '@/hooks/use-selection';
import { placeOf } from '@/lib/catalog/detail';
import { href } from '@/lib/catalog/routes';
import type { Selection } from '@/lib/catalog/selection';
import type { Item } from '@/lib/catalog/types';
import { convertedNote } from '@/lib/figures/wording';
import { boltUpOf, IN_THE_JOINT, TORQUE } from '@/lib/tools/bolt-up/bolt-up';
import { jointDrawing } from '@/lib/tools/bolt-up/joint-drawing';
import { jointLink, type Setup } from '@/lib/tools/bolt-up/setup';
import { torqueValues } from '@/lib/tools/bolt-up/torque-values';
import { BoltRing } from './bolt-ring';
import { JointContents } from './joint-contents';
import { Passes } from './passes';
import { Torque } from './torque';

type Props = { selection: Selection; setup: Setup; onChange(changed: Setup): void };
type Placed = Props & { width: number };

function LiveSection({ selection, setup, width, height }: Placed & { height: number }) {
  const { joint, main, held } = boltUpOf(useLiveItem(selection), setup);
  return (
    <DrawingView
      testID="drawing"
      drawing={jointDrawing(joint)}
      values={[main, ...held]}
      width={width}
      height={height}
    />
  );
}

function LiveTake({ selection, setup, width, onSection }: Placed & { onSection(title: string): void }) {
  const item = useLiveItem(selection);
  const { main, tightening } = boltUpOf(item, setup);
  const actions = [
    { label: 'Joint', section: IN_THE_JOINT },
    ...(tightening ? [{ label: TORQUE, section: TORQUE }] : []),
    { label: 'Bolt by bolt', href: jointLink('tighten', item.choice, setup) },
  ];
  return (
    <>
      <MainFigure value={main} width={width} />
      <Shortcuts actions={actions} onSection={onSection} />
    </>
  );
}

function Sections({ selection, item, width, setup, onChange }: Placed & { item: Item }) {
  const boltUp = boltUpOf(item, setup);
  const { flange, joint, take, tightening, sequence } = boltUp;
  const { showsTable } = use(PageScroll);
  const values = [...take.values, ...torqueValues(joint.bolt, tightening)];
  const tools = [
    { label: 'Pocket chart', href: href('bolt-chart', { class: flange.row.class, ends: flange.facing }) },
    { label: 'Other bolt counts', href: href('sequence', { bolts: String(joint.fasteners) }) },
  ];
  useRecentAfterDwell(jointLink('bolt-up', item.choice, {}));
  return (
    <UntilStale selection={selection} item={item}>
      <ScrollTarget name={IN_THE_JOINT}>
        <JointContents boltUp={boltUp} setup={setup} onChange={onChange} />
      </ScrollTarget>
      <Group title={take.title}>
        <ValueRows values={take.values} />
      </Group>
      <Notes notes={useUnit() === 'mm' ? [...take.notes, convertedNote(values)] : take.notes} />
      <LinkButtons actions={take.actions} />
      <Confidence values={values} />
      {tightening && (
        <ScrollTarget name={TORQUE}>
          <Torque boltUp={boltUp} tightening={tightening} setup={setup} onChange={onChange} />
        </ScrollTarget>
      )}
      <Passes footPounds={tightening?.target?.footPounds} />
      <BoltRing sequence={sequence} width={width} isPainted={showsTable} />
      <LinkButtons actions={tools} />
      <GoesWith place={placeOf('Bolt-up', flange)} />
    </UntilStale>
  );
}

function RestedSections(props: Placed) {
  const item = useLaterItem(props.selection);
  return item && <Sections {...props} item={item} />;
}

export const BoltUpView = (props: Props) => (
  <WheelPage
    selection={props.selection}
    hasShortcuts
    drawing={(size) => <LiveSection {...props} {...size} />}
    answer={(width, onSection) => <LiveTake {...props} width={width} onSection={onSection} />}
    rest={(width) => <RestedSections {...props} width={width} />}
  />
);
