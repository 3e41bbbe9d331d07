import { Stack } from 'expo-router';
import { ReminderKeeper } from '@/features/reminders/reminder-keeper';

export function MemberLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ReminderKeeper />
    </>
  );
}
