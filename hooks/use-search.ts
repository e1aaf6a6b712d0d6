import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { CATALOGS } from '@/lib/catalog/registry';
import { once } from '@/lib/memoize';
import { createSearch, LONGEST_QUERY } from '@/lib/search/search';
import { useSizeLabel } from './use-display';

const LINK_DELAY_MS = 300;

const searchIndex = once(() => createSearch(CATALOGS));

export function useSearch() {
  const navigation = useNavigation<{ setParams(params: { q: string }): void }>();
  const sizeLabel = useSizeLabel();
  const linked = String(useLocalSearchParams().q ?? '');
  const [typed, setTyped] = useState({ text: linked, linked, published: linked });
  if (typed.linked !== linked)
    setTyped({ text: linked === typed.published ? typed.text : linked, linked, published: linked });
  const { text } = typed;

  // The index is built once the screen has painted, while the keyboard slides up.
  useEffect(() => {
    const timer = setTimeout(searchIndex);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (text === linked || text.length > LONGEST_QUERY) return;
    const timer = setTimeout(() => {
      setTyped((now) => ({ ...now, published: text }));
      navigation.setParams({ q: text });
    }, LINK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [linked, navigation, text]);

  const answer = useMemo(
    () => (text.trim() === '' ? undefined : searchIndex()(text, sizeLabel)),
    [text, sizeLabel],
  );
  return { text, answer, setText: (next: string) => setTyped((now) => ({ ...now, text: next })) };
}
