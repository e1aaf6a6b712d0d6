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

export function TextRow({ title, text, small }: { title: string; text?: string; small?: string }) {
  const styles = useRowStyles();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {text && <Text>{text}</Text>}
        {small && (
          <Text variant="small" tone="muted">
            {small}
          </Text>
        )}
      </View>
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
}));

const useStyles = themedStyles(({ colors }) => ({
  title: { paddingHorizontal: GUTTER, paddingTop: 18, paddingBottom: 6 },
  sheet: { backgroundColor: colors.sheet, borderBottomWidth: 1, borderColor: colors.rule },
}));
