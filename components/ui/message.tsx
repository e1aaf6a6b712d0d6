import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Announced } from './announced';
import { Text } from './text';
import { GUTTER, themedStyles } from './theme';

/** An empty or failed state: what happened, and what to do next. */
export function Message({ title, text, children }: { title: string; text?: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View>
      <Announced isNews words={text ? `${title}. ${text}` : title} role="status" style={styles.message}>
        <Text variant="strong">{title}</Text>
        {text && <Text tone="muted">{text}</Text>}
      </Announced>
      {children}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  message: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 20, paddingBottom: 8 },
}));
