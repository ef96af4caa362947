import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider, usePalette } from '@/components/ui/appearance';
import { ToastHost } from '@/components/ui/ToastHost';
import { RenderGuard } from '@/components/ui/TroublePage';
import { faces } from '@/constants/tokens';
import { openStorage } from '@/lib/hooks/lifecycle';
import { queryClient } from '@/lib/hooks/queryClient';
import { loadSettings, useSetting, useSettingsStore } from '@/lib/stores/settings';
import { MainTabs } from './MainTabs';
import { NoticeScreen } from './NoticeScreen';
import { StorageFailureScreen } from './StorageFailureScreen';

const FONTS = {
  [faces.regular]: Poppins_400Regular,
  [faces.semibold]: Poppins_600SemiBold,
  [faces.bold]: Poppins_700Bold,
};

function FirstScreen() {
  const { page } = usePalette();
  const accepted = useSetting('disclaimerAccepted');
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const [sawNotice, setSawNotice] = useState(false);
  if (!accepted && !sawNotice) setSawNotice(true);

  useEffect(() => {
    setBackgroundColorAsync(page);
  }, [page]);
  useEffect(() => {
    openStorage().catch((error: unknown) => setFailure({ error }));
  }, []);

  if (failure) return <StorageFailureScreen error={failure.error} />;
  if (!accepted) return <NoticeScreen />;
  return (
    <QueryClientProvider client={queryClient}>
      <MainTabs fromNotice={sawNotice} />
    </QueryClientProvider>
  );
}

export function AppRoot() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const settingsLoaded = useSettingsStore((state) => state.loaded);
  useEffect(() => {
    loadSettings();
  }, []);

  // The splash screen stays until something is drawn.
  if (!settingsLoaded || !(fontsLoaded || fontError)) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppearanceProvider>
        <StatusBar style="auto" />
        <RenderGuard level="standalone">
          <FirstScreen />
        </RenderGuard>
        <ToastHost />
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}
