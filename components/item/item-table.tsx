import { use } from 'react';
import { Confidence } from '@/components/figures/confidence';
import { SectionView } from '@/components/figures/section-view';
import { Notes } from '@/components/ui/notes';
import { useNotation } from '@/hooks/use-display';
import { allValues } from '@/lib/catalog/detail';
import type { Choice, Detail } from '@/lib/catalog/types';
import { convertedNote } from '@/lib/figures/wording';
import { PageScroll, ScrollTarget } from './page-scroll';

type Props = { detail: Detail; width: number; onChoose(choice: Choice): void };

/** An item's sections. The first comes before the notes and the sources, which are caveats to it. */
export function ItemTable({ detail, width, onChoose }: Props) {
  const isMetric = useNotation() === 'mm';
  const paintsDrawings = use(PageScroll).showsTable;
  const values = allValues(detail);
  const [first, ...others] = detail.sections.map((section) => (
    <ScrollTarget key={section.title} name={section.title}>
      <SectionView
        section={section}
        allValues={values}
        width={width}
        paintsDrawings={paintsDrawings}
        onChoose={onChoose}
      />
    </ScrollTarget>
  ));
  const notes = [detail.description ?? [], detail.notes, isMetric ? convertedNote(values) : []].flat();
  return (
    <>
      {first}
      <Notes notes={notes} />
      <Confidence values={values} />
      {others}
    </>
  );
}
