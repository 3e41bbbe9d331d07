import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { ToastHost } from '@/components/toast';
import { colors } from '@/design-system/tokens';
import { LockGate } from '@/features/lock/lock-gate';
import { queryClient } from '@/lib/query-client';
import { useIsSignedIn } from '@/store/session';
import { ErrorScreen } from './error-screen';
import { launch, useLaunch } from './launch';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const { stage } = useLaunch();
  const isSignedIn = useIsSignedIn();
  useEffect(() => {
    if (stage !== 'reading') void SplashScreen.hideAsync();
  }, [stage]);

  if (stage === 'reading') return <View className="flex-1 bg-page" />;
  if (stage === 'failed') return <ErrorScreen retry={launch} />;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={theme}>
        <StatusBar style="light" />
        <LockGate>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
          <ToastHost />
        </LockGate>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
