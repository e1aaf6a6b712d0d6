import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { useColumnStyle } from './column';
import { Heading } from './text';
import { GUTTER, themedStyles } from './theme';

type Props = { title: string; onClose(): void; children: ReactNode };

export function Sheet({ title, onClose, children }: Props) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: top }]}>
        <View style={[styles.sheet, { paddingLeft: left, paddingRight: right }]}>
          <View style={styles.head}>
            <Heading level={2} variant="title" style={styles.title}>
              {title}
            </Heading>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={useColumnStyle()}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        </View>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Reversed, so that the sheet comes first for the keyboard and still sits at the bottom.
  backdrop: { flex: 1, flexDirection: 'column-reverse', backgroundColor: '#000000A0' },
  outside: { flexGrow: 1, minHeight: 16 },
  sheet: { flexShrink: 1, backgroundColor: colors.sheet, borderTopWidth: 3, borderColor: colors.accent },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER },
  title: { flex: 1 },
}));
