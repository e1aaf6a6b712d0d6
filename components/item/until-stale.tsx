import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsStale } from '@/hooks/use-selection';
import type { Selection } from '@/lib/catalog/selection';
import type { Item } from '@/lib/catalog/types';

/** Hides what belongs to another item than the wheels are on, until it has caught up. Focus brings it up at once. */
export function UntilStale({
  selection,
  item,
  keepsLook,
  children,
}: {
  selection: Selection;
  item: Item;
  keepsLook?: boolean;
  children: ReactNode;
}) {
  const isStale = useIsStale(selection, item);
  return (
    <View onFocus={selection.rest} collapsable={false} style={isStale && !keepsLook && styles.hidden}>
      {children}
      {/* A cover, since turning touches off would restyle everything inside. */}
      {isStale && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
