import { useMemo, useState } from 'react';
import { furtherChecks, identify } from '@/lib/tools/identify/identify';
import { BLANK_FORM, readForm, type Form } from '@/lib/tools/identify/identify-form';
import { useNotation, useUnit } from './use-display';

export function useIdentify() {
  const unit = useUnit();
  const notation = useNotation();
  const [form, setForm] = useState(BLANK_FORM);
  const result = useMemo(() => {
    const { clues, errors } = readForm(form, unit);
    const matches = clues ? identify(clues) : [];
    return { clues, errors, matches, advice: furtherChecks(matches, notation) };
  }, [form, unit, notation]);
  const setter = (field: keyof Form) => (text: string) => setForm((now) => ({ ...now, [field]: text }));
  return { form, setter, ...result };
}
