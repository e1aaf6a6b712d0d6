import { useLocalSearchParams } from 'expo-router';
import { useLayoutEffect, useRef, useState } from 'react';
import { formFromLink, inUnit, linkParams, type Form } from '@/lib/tools/ratings/form';
import type { Unit } from '@/lib/units/reading';
import { useUnit } from './use-display';
import { useLinkedState } from './use-linked-state';

// Linked state is compared by identity, so the form is held as text.
const formOf = (text: string) => JSON.parse(text) as Form;
const paramsOf = (text: string) => linkParams(formOf(text));

export function useRatings() {
  const linked = formFromLink(useLocalSearchParams(), useUnit());
  const [text, setText] = useLinkedState(JSON.stringify(linked), paramsOf);
  const [beforeSwitch, setBeforeSwitch] = useState<Form>();

  // The handlers read the form from here, so that a keystroke does not render the wheels that they are given to.
  const latest = useRef(text);
  useLayoutEffect(() => {
    latest.current = text;
  });
  function change(changes: Partial<Form>) {
    latest.current = JSON.stringify({ ...formOf(latest.current), ...changes });
    setText(latest.current);
  }
  function switchUnit(unit: Unit) {
    const now = formOf(latest.current);
    if (unit === now.unit) return;
    setBeforeSwitch(now);
    change(inUnit(now, unit, beforeSwitch));
  }
  return { form: formOf(text), linked, change, switchUnit };
}
