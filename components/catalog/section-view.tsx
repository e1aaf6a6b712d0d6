import { Group, Notes } from '@/components/ui/group';
import { LabeledSegments } from '@/components/ui/segments';
import { useTheme } from '@/components/ui/theme';
import { useAssume } from '@/hooks/use-display';
import type { Action, Choice, Section } from '@/lib/catalog/types';
import { Actions } from './actions';
import { DrawingView } from './drawing-view';
import { ValueRows } from './value-row';

const DRAWING_HEIGHT = 250;

type Props = {
  section: Section;
  width: number;
  onAction(action: Action): void;
  onChoose(choice: Choice): void;
};

export function SectionView({ section, width, onAction }: Props) {
  const { title, drawing, assumption, values, notes = [], actions = [] } = section;
  const assume = useAssume();
  const height = Math.round(DRAWING_HEIGHT * Math.min(Math.max(useTheme().textScale, width / 480, 1), 1.4));
  return (
    <>
      <Group title={title}>
        {drawing && <DrawingView drawing={drawing} values={values} width={width} height={height} />}
        {assumption && <LabeledSegments {...assumption} onChange={(value) => assume(assumption.id, value)} />}
        <ValueRows values={values} />
      </Group>
      <Notes notes={notes} />
      <Actions actions={actions} onAction={onAction} />
    </>
  );
}
