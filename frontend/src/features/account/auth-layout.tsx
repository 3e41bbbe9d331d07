import { Stack } from 'expo-router';
import { useSettings } from '@/store/settings';
import { useWaitingEntry } from './waiting-entry';

export function AuthLayout() {
  const hasAccepted = useSettings((settings) => settings.hasAcceptedDisclaimer);
  const lacksKey = useWaitingEntry(({ entry }) => entry !== undefined);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!hasAccepted}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={hasAccepted && !lacksKey}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
      <Stack.Protected guard={lacksKey}>
        <Stack.Screen name="open-journal" />
      </Stack.Protected>
    </Stack>
  );
}
