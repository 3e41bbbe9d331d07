export const reminders = {
  toggle: 'Daily reminder',
  detail: 'One kind line a day. It never shows your mood.',
  time: 'Time',
  denied: 'Notifications are turned off for Remanso.',
  enable: 'Enable in system settings',
  needsPhone: 'Reminders need the phone app.',
};
