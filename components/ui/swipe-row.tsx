import type { ReactNode } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLeftSwipe } from '@/hooks/use-left-swipe';
import { IconButton } from './button';
import { Tap } from './tap';
import { Text } from './text';
import { themedStyles } from './theme';

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

type Props = {
  name: string;
  look: StyleProp<ViewStyle>;
  onOpen(): void;
  onDelete(): void;
  children: ReactNode;
};

/** A row that is deleted by a swipe to the left, by its button, or by a screen reader's action. */
export function SwipeRow({ name, look, onOpen, onDelete, children }: Props) {
  const styles = useStyles();
  const { handlers, shift, isSwiping } = useLeftSwipe(onDelete);
  return (
    <View style={styles.track} {...handlers}>
      {isSwiping && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
          <Text variant="strong" tone="onAccent">
            Delete
          </Text>
        </View>
      )}
      <Animated.View style={[styles.row, { transform: [{ translateX: shift }] }]}>
        <Tap
          testID="list-item"
          look={[look, styles.fill]}
          // A mouse ends a swipe with a click, which must not open the item.
          onPress={() => !isSwiping && onOpen()}
          accessibilityActions={DELETE_ACTION}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
        >
          {children}
        </Tap>
        <IconButton
          icon="trash-outline"
          color="muted"
          label={`Delete ${name}`}
          onPress={() => !isSwiping && onDelete()}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { overflow: 'hidden', userSelect: 'none' },
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.sheet,
  },
  fill: { flex: 1 },
  behind: {
    alignItems: 'flex-end',
    paddingRight: 24,
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
