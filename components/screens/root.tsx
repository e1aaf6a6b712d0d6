import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Provider } from 'react-redux';
import { FONTS, ThemeProvider } from '@/components/ui/theme';
import { Toast } from '@/components/ui/toast';
import { usePainterPreload } from '@/hooks/use-painter';
import { deviceStorage } from '@/lib/device/storage';
import { createStore } from '@/lib/store/store';

export function Root() {
  const [store] = useState(() => createStore(deviceStorage));
  const [hasFonts, fontError] = useFonts({
    [FONTS.regular]: Inter_400Regular,
    [FONTS.strong]: Inter_600SemiBold,
  });
  usePainterPreload();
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
