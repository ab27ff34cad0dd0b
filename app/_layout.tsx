import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { setI18n } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/feedback/ErrorState';
import { Online } from '@/components/feedback/online';
import { useTheme } from '@/components/ui/theme';
import { whenReachable } from '@/lib/api/client';
import { i18n, t } from '@/lib/i18n';
import { fonts } from '@/lib/theme';
import { useNotificationTaps } from '@/providers/notifications/notifications';
import { useOnline } from '@/providers/server/connection';
import { StateProvider } from '@/providers/StateProvider';

setI18n(i18n);
void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <StateProvider>
      <Screens />
    </StateProvider>
  );
}

function Screens(): ReactElement | null {
  const { dark, colors } = useTheme();
  const online = useOnline();
  const [loaded, failure] = useFonts({
    [fonts.regular]: AtkinsonHyperlegibleNext_400Regular,
    [fonts.bold]: AtkinsonHyperlegibleNext_700Bold,
  });
  // Without its typeface the app still works, in the device's own.
  const ready = loaded || failure !== null;
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);
  useNotificationTaps(ready);
  if (!ready) return null;

  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.ground, primary: colors.brand } }}>
      <StatusBar style="auto" />
      <Online value={online}>
        <Stack screenOptions={{ headerShown: false }} />
      </Online>
    </ThemeProvider>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { colors } = useTheme();
  // On the web a screen's code is fetched when it opens, and only a fresh page asks for it a second time.
  const unfetched = error.name === 'AsyncRequireError';
  useEffect(() => (unfetched ? whenReachable(() => void reloadAppAsync()) : undefined), [unfetched]);
  return (
    <View role="main" style={{ flex: 1, backgroundColor: colors.ground }}>
      {unfetched ? (
        <ErrorState message={t('account.failure.offline')} onRetry={() => void reloadAppAsync()} />
      ) : (
        <ErrorState title={t('common.crash.title')} message={t('common.crash.message')} onRetry={() => void retry()} />
      )}
    </View>
  );
}
