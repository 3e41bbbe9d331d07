import { router } from 'expo-router';
import { useEffect } from 'react';
import { useContent } from '@/lib/content/use-content';
import { services } from '@/lib/services';
import { useProfile, useSession } from '@/store/session';
import { reschedule } from './reschedule';
import { useNotifyPermission } from './use-notify-permission';

/** An import or a first sync changes entries many times in a row. */
const SETTLE_MS = 500;

function Rescheduler() {
  const { reminderOn, reminderTime, language, timeZone } = useProfile();
  const member = useSession((session) => session.member);
  const texts = useContent('reminderTexts').data;

  useEffect(() => {
    if (!texts || !member) return;
    let timer: ReturnType<typeof setTimeout>;
    // A round that fails is made up for by the next open or save.
    const now = () => void reschedule(texts).catch(() => undefined);
    const stopWaking = services().onWake(now);
    const stopListening = member.records.subscribe(({ kinds }) => {
      if (!kinds.includes('entry')) return;
      clearTimeout(timer);
      timer = setTimeout(now, SETTLE_MS);
    });
    now();
    return () => {
      clearTimeout(timer);
      stopWaking();
      stopListening();
    };
  }, [texts, member, reminderOn, reminderTime, language, timeZone]);

  useEffect(() => services().notifier.onTap(() => router.navigate('/')), []);

  return null;
}

/** Draws nothing. It keeps the reminders up to date for as long as a member is signed in and allows them. */
export function ReminderKeeper() {
  return useNotifyPermission().data === 'granted' ? <Rescheduler /> : null;
}
