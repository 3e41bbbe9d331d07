import { Stack } from 'expo-router';

export function MemberLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
