import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WIDEST_COLUMN } from '@/hooks/use-room';

/** The style of a scrolling column: centered on a tablet, and clear of the home bar. */
export const useColumnStyle = () => [styles.column, { paddingBottom: useSafeAreaInsets().bottom + 24 }];

export function Column({ children, onScroll }: { children: ReactNode; onScroll?(): void }) {
  return (
    <ScrollView
      contentContainerStyle={useColumnStyle()}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      scrollEventThrottle={16}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ column: { width: '100%', maxWidth: WIDEST_COLUMN, alignSelf: 'center' } });
