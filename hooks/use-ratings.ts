import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { formFromLink, inUnit, linkParams, type Form } from '@/lib/tools/ratings/form';
import type { Unit } from '@/lib/units/reading';
import { useUnit } from './use-display';
import { useLinkedForm } from './use-linked-state';
import { useStableHandler } from './use-stable-handler';

export function useRatings() {
  const linked = formFromLink(useLocalSearchParams(), useUnit());
  const [form, setForm] = useLinkedForm(linked, linkParams);
  const [beforeSwitch, setBeforeSwitch] = useState<Form>();

  // Stable, so that a keystroke leaves the wheels alone.
  const change = useStableHandler((changes: Partial<Form>) => setForm({ ...form, ...changes }));
  const switchUnit = useStableHandler((unit: Unit) => {
    if (unit === form.unit) return;
    setBeforeSwitch(form);
    change(inUnit(form, unit, beforeSwitch));
  });
  return { form, linked, change, switchUnit };
}
