import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, Text } from './text';
import { GUTTER, themedStyles } from './theme';

/** A titled white sheet of rows. */
export function Group({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <>
      <Heading level={2} variant="strong" style={styles.title}>
        {title}
      </Heading>
      <View style={styles.sheet}>{children}</View>
    </>
  );
}

export function Notes({ notes }: { notes: readonly string[] }) {
  const styles = useStyles();
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes.map((note) => (
        <Text key={note} variant="small" tone="muted">
          {note}
        </Text>
      ))}
    </View>
  );
}

/** An empty or failed state: what happened, and what to do next. */
export function Message({ title, text, children }: { title: string; text?: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View>
      <View role="status" style={styles.message}>
        <Text variant="strong">{title}</Text>
        {text && <Text tone="muted">{text}</Text>}
      </View>
      {children}
    </View>
  );
}

/** A row of a Group: a label that wraps on the left, and whatever follows on the right. */
export const useRowStyles = themedStyles(({ colors, textScale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.sheet,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 * textScale },
  trailing: { alignItems: 'flex-end', marginLeft: 'auto', flexShrink: 1 },
}));

const useStyles = themedStyles(({ colors }) => ({
  title: { paddingHorizontal: GUTTER, paddingTop: 18, paddingBottom: 6 },
  sheet: { backgroundColor: colors.sheet, borderBottomWidth: 1, borderColor: colors.rule },
  notes: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 8 },
  message: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 20, paddingBottom: 8 },
}));
