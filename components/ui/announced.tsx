import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

type Props = ViewProps & {
  /** The words that the children show. */
  words: string | undefined;
  /** Also says the words that it first appears with. */
  isNews?: boolean;
};

/** Has a screen reader say its words when they change. */
export function Announced({ words, isNews, ...props }: Props) {
  const said = useRef(isNews ? undefined : { words });
  useEffect(() => {
    const last = said.current;
    said.current = { words };
    if (!words || words === last?.words) return;
    // iOS has no live regions, and Android's speak only of changes after they appear.
    if (Platform.OS === 'ios' || (Platform.OS === 'android' && !last))
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words]);
  // A view that only holds others is otherwise flattened away on phones, and its live region with it.
  return <View aria-live="polite" collapsable={false} {...props} />;
}
