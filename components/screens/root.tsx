import { isRunningInExpoGo } from 'expo';
import { DefaultTheme, Stack, ThemeProvider as RouterThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider, useTheme } from '@/components/ui/theme';
import { Toast } from '@/components/ui/toast';
import { useStartUp } from '@/hooks/use-start-up';
import { deviceStorage } from '@/lib/device/storage';
import { createStore } from '@/lib/store/store';
import { DARK } from '@/lib/theme/palette';

/** Set here, since a phone cannot change how a screen is presented once it shows. */
const OVER_THE_LAST_SCREEN = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

function Screens() {
  const { colors } = useTheme();
  // The router paints these behind each screen, where they show during a transition.
  const backdrop = { ...DefaultTheme.colors, background: colors.ground, card: colors.bar };
  // In a built app each screen owns the status bar. Expo Go refuses that, and follows <StatusBar>.
  const statusBarStyle = isRunningInExpoGo() ? undefined : 'light';
  return (
    <RouterThemeProvider value={{ ...DefaultTheme, dark: colors === DARK, colors: backdrop }}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, statusBarStyle }}>
        <Stack.Screen name="index" />
        <Stack.Screen name="pipe-length" options={OVER_THE_LAST_SCREEN} />
      </Stack>
    </RouterThemeProvider>
  );
}

export function Root() {
  const [store] = useState(() => createStore(deviceStorage));
  if (!useStartUp()) return null;
  return (
    <Provider store={store}>
      {/* The router's own provider reports no notch on the web. */}
      <SafeAreaProvider>
        <ThemeProvider>
          <Screens />
          <Toast />
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
