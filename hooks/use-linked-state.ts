import { useFocusEffect, useNavigation } from 'expo-router';
import { useState } from 'react';
import { linkable } from '@/lib/catalog/routes';
import type { Choice } from '@/lib/catalog/types';

/** Longer than a slow typist takes over a key, since a new link renders the whole router again. */
const LINK_DELAY_MS = 500;

type State<T> = { value: T; linked: T; published?: { value: T } };

/**
 * State that leads the route. The route follows once the value rests, so a turn or a keystroke costs no
 * navigation; a link that arrives from outside replaces the value.
 */
export function useLinkedState<T>(linked: T, paramsOf: (value: T) => Partial<Choice> | undefined) {
  const navigation = useNavigation<{ setParams(params: Partial<Choice>): void }>();
  const [state, setState] = useState<State<T>>({ value: linked, linked });
  if (state.linked !== linked) {
    const isOurOwn = state.published !== undefined && state.published.value === linked;
    setState({ value: isOurOwn ? state.value : linked, linked });
  }
  const { value } = state;

  // Only while in view: a browser's Back would undo a change made to a covered screen's link.
  useFocusEffect(() => {
    const params = value === linked ? undefined : linkable(paramsOf(value));
    if (!params) return;
    const timer = setTimeout(() => {
      setState((now) => ({ ...now, published: { value } }));
      navigation.setParams(params);
    }, LINK_DELAY_MS);
    return () => clearTimeout(timer);
  });

  return [value, (next: T) => setState((now) => ({ ...now, value: next }))] as const;
}

/** Linked state for several fields. It is compared by identity, so they are held as text. */
export function useLinkedForm<Form>(linked: Form, paramsOf: (form: Form) => Partial<Choice>) {
  const [text, setText] = useLinkedState(JSON.stringify(linked), (held) => paramsOf(JSON.parse(held)));
  return [JSON.parse(text) as Form, (form: Form) => setText(JSON.stringify(form))] as const;
}
