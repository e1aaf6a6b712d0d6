import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { formFromLink, inUnit, linkParams, type Form } from '@/lib/tools/ratings/form';
import type { Unit } from '@/lib/units/reading';
import { useUnit } from './use-display';
import { useLinkedState } from './use-linked-state';
import { useStableHandler } from './use-stable-handler';

// Linked state is compared by identity, so the form is held as text.
const formOf = (text: string) => JSON.parse(text) as Form;
const paramsOf = (text: string) => linkParams(formOf(text));

export function useRatings() {
  const linked = formFromLink(useLocalSearchParams(), useUnit());
  const [text, setText] = useLinkedState(JSON.stringify(linked), paramsOf);
  const [beforeSwitch, setBeforeSwitch] = useState<Form>();
  const form = formOf(text);

  // Stable, so that a keystroke leaves the wheels alone.
  const change = useStableHandler((changes: Partial<Form>) =>
    setText(JSON.stringify({ ...form, ...changes })),
  );
  const switchUnit = useStableHandler((unit: Unit) => {
    if (unit === form.unit) return;
    setBeforeSwitch(form);
    change(inUnit(form, unit, beforeSwitch));
  });
  return { form, linked, change, switchUnit };
}
