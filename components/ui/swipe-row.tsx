import { useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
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
  // A mouse ends a swipe with a click, which must not open the item.
  const isSwiping = useRef(false);
  const behind = () => (
    <View aria-hidden style={styles.behind}>
      <Text variant="strong" tone="onAccent">
        Delete
      </Text>
    </View>
  );
  return (
    <ReanimatedSwipeable
      renderRightActions={behind}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={onDelete}
    >
      <View style={styles.row}>
        <Tap
          testID="list-item"
          look={[look, styles.fill]}
          onPress={() => !isSwiping.current && onOpen()}
          accessibilityActions={DELETE_ACTION}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
        >
          {children}
        </Tap>
        <IconButton icon="trash-outline" color="muted" label={`Delete ${name}`} onPress={onDelete} />
      </View>
    </ReanimatedSwipeable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.sheet,
  },
  fill: { flex: 1 },
  behind: { minWidth: 112, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
}));
