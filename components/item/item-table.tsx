import { memo, useMemo } from 'react';
import { Confidence } from '@/components/figures/confidence';
import { SectionView } from '@/components/figures/section-view';
import { Notes } from '@/components/ui/notes';
import { useNotation } from '@/hooks/use-display';
import { allValues } from '@/lib/catalog/detail';
import type { Action, Choice, Detail } from '@/lib/catalog/types';
import { convertedNote } from '@/lib/figures/wording';

type Props = {
  detail: Detail;
  width: number;
  /** False while the sections' drawings are certain to be out of sight. */
  paintsDrawings: boolean;
  onAction(action: Action): void;
  onChoose(choice: Choice): void;
};

/** Everything below an item's wheels and actions. */
export const ItemTable = memo(function ItemTable({ detail, ...props }: Props) {
  const isMetric = useNotation() === 'mm';
  const values = useMemo(() => allValues(detail), [detail]);
  return (
    <>
      <Confidence values={values} />
      <Notes notes={isMetric ? [...detail.notes, convertedNote(values)] : detail.notes} />
      {detail.sections.map((section) => (
        <SectionView key={section.title} section={section} allValues={values} {...props} />
      ))}
    </>
  );
});
