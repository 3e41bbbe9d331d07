import type { Notifier } from '@/lib/ports/notifier';
import { changePhone, phone } from './device-settings';
import { askInDialog } from './system-dialog';

const MOST_PENDING_ON_IOS = 64;

/** Keeps its schedule across reloads, and shows a reminder when its time comes while the page is open. */
export const notifier: Notifier = {
  permission: async () => phone().permission,
  async requestPermission() {
    // Like a phone, it asks only once.
    if (phone().permission === 'undecided') changePhone({ permission: phone().answer });
    return phone().permission;
  },
  async openSettings() {
    const choices = { Allow: 'granted', Deny: 'denied' } as const;
    changePhone({
      permission: await askInDialog('Stand-in system settings', 'Notifications', choices, phone().permission),
    });
    window.dispatchEvent(new Event('focus'));
  },
  async schedule(time, text) {
    const { scheduled, permission } = phone();
    if (permission !== 'granted' || scheduled.length >= MOST_PENDING_ON_IOS)
      throw new Error('A phone would drop this reminder.');
    changePhone({ scheduled: [...scheduled, { time: time.toISOString(), text }] });
  },
  cancel: async () => changePhone({ scheduled: [] }),
  onTap(listener) {
    const timer = setInterval(async () => {
      const [due, ...later] = phone().scheduled;
      if (!due || new Date(due.time) > new Date()) return;
      changePhone({ scheduled: later });
      if (await askInDialog('Stand-in notification', due.text, { Open: true, Dismiss: false }, false))
        listener();
    }, 1000);
    return () => clearInterval(timer);
  },
};
