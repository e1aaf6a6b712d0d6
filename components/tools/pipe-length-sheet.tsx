import { useState } from 'react';
import { Field, TAPE_KEYBOARD } from '@/components/ui/field';
import { LabeledSegments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { useSizeLabel, useUnit } from '@/hooks/use-display';
import { sizeAndRating } from '@/lib/catalog/title';
import type { Choice } from '@/lib/catalog/types';
import { findPipeWall } from '@/lib/data/pipe';
import { required } from '@/lib/data/table';
import { lengthTotals } from '@/lib/tools/pipe-length/length-totals';
import { ValueRows } from '@/components/figures/value-row';

const UNITS = [
  { id: 'ft', label: 'ft-in' },
  { id: 'm', label: 'm' },
] as const;
const EXAMPLES = { ft: `For example 10, or 12' 6-1/2"`, m: 'For example 6, or 5.85' };

type Props = { choice: Choice; typed: string; onType(text: string): void; onClose(): void };

export function PipeLengthSheet({ choice, typed, onType, onClose }: Props) {
  const [unit, setUnit] = useState<'ft' | 'm'>(useUnit() === 'mm' ? 'm' : 'ft');
  const row = required(findPipeWall(choice.nps ?? '', choice.schedule ?? ''));
  const totals = typed.trim() === '' ? undefined : lengthTotals(row, typed, unit);
  const result = totals && 'values' in totals ? totals : undefined;
  return (
    <Sheet title={`Length of ${sizeAndRating(choice, useSizeLabel())} pipe`} onClose={onClose}>
      <Field
        label="Length"
        value={typed}
        onChangeText={onType}
        keyboardType={TAPE_KEYBOARD}
        autoFocus
        error={totals && 'error' in totals ? totals.error : undefined}
        hint={result ? `Read as ${result.readAs}` : EXAMPLES[unit]}
      />
      <LabeledSegments label="A plain number is in" options={UNITS} value={unit} onChange={setUnit} />
      {result && <ValueRows values={result.values} />}
    </Sheet>
  );
}
