import { beforeEach, expect, test, vi } from 'vitest';
import { provideServices } from '@/lib/services';
import { useSession } from '@/store/session';
import { reschedule, silenceWhileSignedOut } from './reschedule';

const profile = { reminderOn: true, reminderTime: '20:00', language: 'en' };
let scheduled, schedule, cache;

beforeEach(() => {
  scheduled = ['From an earlier plan'];
  schedule = vi.fn(async (_, text) => scheduled.push(text));
  cache = { get: vi.fn(async () => undefined), set: vi.fn() };
  provideServices({
    notifier: { permission: async () => 'granted', schedule, cancel: async () => (scheduled = []) },
  });
  useSession.setState({ member: { cache, records: { heads: async () => [] } }, profile });
});

test('one refused day leaves the others scheduled', async () => {
  schedule.mockRejectedValueOnce(new Error('The time has passed.'));
  await reschedule([]);
  expect(scheduled).toHaveLength(29);
});

test('reminders can be turned off when the stored plan is damaged', async () => {
  cache.get.mockRejectedValue(new Error('Unreadable'));
  useSession.setState({ profile: { ...profile, reminderOn: false } });
  await reschedule([]);
  expect(scheduled).toEqual([]);
});

test('a launch with nobody signed in cancels what was left scheduled, and so does a sign-out', async () => {
  const { member } = useSession.getState();
  useSession.setState({ member: null });
  silenceWhileSignedOut();
  await expect.poll(() => scheduled).toEqual([]);

  useSession.setState({ member });
  await reschedule([]);
  expect(scheduled).toHaveLength(30);
  useSession.setState({ member: null });
  await expect.poll(() => scheduled).toEqual([]);
});
