import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Provider } from 'react-redux';
import { FONTS, ThemeProvider } from '@/components/ui/theme';
import { Toast } from '@/components/ui/toast';
import { deviceStorage } from '@/lib/device/storage';
import { createStore } from '@/lib/store/store';

export function Root() {
  const [store] = useState(() => createStore(deviceStorage));
  const [hasFonts, fontError] = useFonts({
    [FONTS.regular]: require('@/assets/fonts/Inter_400Regular.ttf'),
    [FONTS.strong]: require('@/assets/fonts/Inter_600SemiBold.ttf'),
  });
  if (!hasFonts && !fontError) return null;
  return (
    <Provider store={store}>
      <ThemeProvider>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false }} />
        <Toast />
      </ThemeProvider>
    </Provider>
  );
}
