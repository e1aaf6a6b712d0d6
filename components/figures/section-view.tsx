import { memo } from 'react';
import { Group } from '@/components/ui/group';
import { Notes } from '@/components/ui/notes';
import { LabeledSegments } from '@/components/ui/segments';
import { useTheme } from '@/components/ui/theme';
import { useAssume, useNotation } from '@/hooks/use-display';
import type { Choice, Section } from '@/lib/catalog/types';
import type { Value } from '@/lib/figures/types';
import { exactInches } from '@/lib/units/reading';
import { measured, wordsIn } from '@/lib/units/words';
import { DrawingView } from './drawing-view';
import { GridView } from './grid-view';
import { LinkButtons } from './link-buttons';
import { ValueRows, ValueTiles } from './value-row';

const DRAWING_HEIGHT = 260;

const AssumptionControl = memo(function AssumptionControl({
  id,
  label,
  options,
  value,
}: NonNullable<Section['assumption']>) {
  const assume = useAssume();
  const notation = useNotation();
  const segments = options.map((inches) => ({
    id: inches,
    label: inches === 0 ? 'None' : wordsIn(measured`${exactInches(inches)}`, notation),
  }));
  return (
    <LabeledSegments label={label} options={segments} value={value} onChange={(next) => assume(id, next)} />
  );
});

type Props = {
  section: Section;
  allValues: Value[];
  width: number;
  paintsDrawings: boolean;
  onChoose(choice: Choice): void;
};

export function SectionView({ section, allValues, width, paintsDrawings, onChoose }: Props) {
  const { title, grid, drawing, assumption, values, notes = [], actions = [] } = section;
  const height = Math.round(DRAWING_HEIGHT * Math.min(Math.max(useTheme().textScale, width / 480, 1), 1.4));
  return (
    <>
      <Group title={title}>
        {grid && <GridView label={title} grid={grid} onChoose={onChoose} />}
        {drawing && (
          <DrawingView
            drawing={drawing}
            values={allValues}
            width={width}
            height={height}
            isPainted={paintsDrawings}
          />
        )}
        {assumption && <AssumptionControl {...assumption} />}
        {section.isCompact ? <ValueTiles values={values} /> : <ValueRows values={values} />}
      </Group>
      <Notes notes={notes} />
      <LinkButtons actions={actions} />
    </>
  );
}
