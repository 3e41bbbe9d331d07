import type { Profile, ReminderText } from '@remanso/core/contracts';
import { Mutex } from 'async-mutex';
import { addDays } from 'date-fns/addDays';
import { services } from '@/lib/services';
import type { Member } from '@/lib/session/member';
import { useSession } from '@/store/session';
import { MOOD_DAYS, planReminders, toneFor, type Reminder } from './plan';

const PLAN = 'reminders';
const oneAtATime = new Mutex();

async function textsFor({ records }: Member, { language }: Profile, known: ReminderText[], now: Date) {
  // An entry keeps the date of the zone it was made in, so the instants read reach a little further back.
  const heads = await records.heads('entry', { from: addDays(now, -MOOD_DAYS - 2).toISOString() });
  const tone = toneFor(
    heads.map(({ fields }) => fields),
    now,
  );
  const fitting = (all: ReminderText[]) => [
    ...new Set(all.filter((one) => one.language === language && one.tone === tone).map(({ text }) => text)),
  ];

  // It takes two to never repeat. If admins left fewer, the app's own texts fill in.
  if (fitting(known).length >= 2) return fitting(known);
  const { STARTER_REMINDER_TEXTS } = await import('@remanso/core/starter/reminder-texts');
  return fitting([...known, ...STARTER_REMINDER_TEXTS]);
}

/** Makes the device's schedule match the profile and the recent mood. Signed out, that is no reminders. */
export const reschedule = (known: ReminderText[]) =>
  oneAtATime.runExclusive(async () => {
    const { notifier } = services();
    const { member, profile } = useSession.getState();
    if (!member || !profile) return notifier.cancel();

    const now = new Date();
    // A plan that no longer opens must not keep reminders from being changed or turned off.
    const earlier = await member.cache.get<Reminder[]>(PLAN).catch(() => undefined);
    const last = earlier?.filter(({ at }) => at <= now.getTime()).at(-1);
    const isWanted = profile.reminderOn && (await notifier.permission()) === 'granted';
    const plan = isWanted
      ? planReminders({
          now,
          time: profile.reminderTime,
          last,
          texts: await textsFor(member, profile, known, now),
        })
      : [];

    await notifier.cancel();
    // iOS refuses a time that has just passed, which must not cost the days after it.
    await Promise.allSettled(plan.map(({ at, text }) => notifier.schedule(new Date(at), text)));
    await member.cache.set(PLAN, last ? [last, ...plan] : plan);
  });

/** From launch on, because a deletion can finish with no screen showing, or only at the next start. */
export function silenceWhileSignedOut() {
  const silence = () => {
    if (!useSession.getState().member) void reschedule([]).catch(() => undefined);
  };
  silence();
  useSession.subscribe(silence);
}
