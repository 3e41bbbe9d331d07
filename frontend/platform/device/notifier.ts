import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import type { Notifier, NotifyPermission } from '@/lib/ports/notifier';

const CHANNEL = 'reminders';

// Android 13 asks for permission only once a channel exists. On iOS this does nothing.
const ensureChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('reminders.toggle'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });

function read({ granted, status }: Notifications.NotificationPermissionsStatus): NotifyPermission {
  if (granted) return 'granted';
  return status === Notifications.PermissionStatus.DENIED ? 'denied' : 'undecided';
}

export const notifier: Notifier = {
  async permission() {
    // Android lets a member silence the channel while the app's permission stays granted.
    if ((await ensureChannel())?.importance === Notifications.AndroidImportance.NONE) return 'denied';
    const current = await Notifications.getPermissionsAsync();
    // Android reports "denied" before it has ever asked.
    return !current.granted && current.canAskAgain ? 'undecided' : read(current);
  },
  async requestPermission() {
    await ensureChannel();
    return read(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
  },
  openSettings,
  async schedule(time, text) {
    await Notifications.scheduleNotificationAsync({
      content: { body: text },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL },
    });
  },
  cancel: () => Notifications.cancelAllScheduledNotificationsAsync(),
  onTap(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
