import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarButton } from './button';
import { Heading, Text } from './text';
import { GUTTER, themedStyles } from './theme';

export const BAR_HEIGHT = 52;
const WIDEST_COLUMN = 720;

/** The room below the bar, clear of notches, and the width of a single column in it. */
export function useRoom() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom - BAR_HEIGHT;
  return { width, height, column: Math.min(width, WIDEST_COLUMN), isLandscape: window.width > window.height };
}

function BackButton() {
  const router = useRouter();
  const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
  return <BarButton icon="arrow-back" label="Back" onPress={goBack} />;
}

type Props = { title: string; subtitle?: string; isHome?: boolean; buttons?: ReactNode; children: ReactNode };

export function Screen({ title, subtitle, isHome, buttons, children }: Props) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="banner" style={[styles.bar, sides, { paddingTop: top }]}>
        {!isHome && <BackButton />}
        <View style={[styles.titles, isHome && styles.homeTitle]}>
          <Heading level={1} variant="title" tone="onBar">
            {title}
            {subtitle && (
              <Text variant="subtitle" tone="onBarMuted">
                {`\n${subtitle}`}
              </Text>
            )}
          </Heading>
        </View>
        {buttons}
      </View>
      <View role="main" style={[styles.fill, sides]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The style of a scrolling column: centered on a tablet, and clear of the home bar. */
export const useColumnStyle = () => [useStyles().column, { paddingBottom: useSafeAreaInsets().bottom + 24 }];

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

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.bar },
  titles: { flex: 1, minHeight: BAR_HEIGHT, justifyContent: 'center', paddingVertical: 2 },
  homeTitle: { paddingLeft: GUTTER },
  column: { width: '100%', maxWidth: WIDEST_COLUMN, alignSelf: 'center' },
}));
