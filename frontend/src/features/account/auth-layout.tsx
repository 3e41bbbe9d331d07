import { Stack } from 'expo-router';
import { useSettings } from '@/store/settings';

export function AuthLayout() {
  const hasAccepted = useSettings((settings) => settings.hasAcceptedDisclaimer);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!hasAccepted}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={hasAccepted}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
    </Stack>
  );
}
