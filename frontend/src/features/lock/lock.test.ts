import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { provideServices } from '@/lib/services';
import { useSession } from '@/store/session';
import {
  confirmOwner,
  followAppState,
  resetLock,
  restoreLock,
  turnLock,
  useLock,
  whenUncovered,
} from './lock';

let security, prompt, secrets;
const isLocked = () => useLock.getState().isLocked;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date', 'performance'] });
  security = { biometrics: 'ready', hasPasscode: true };
  prompt = vi.fn(async () => 'passed');
  secrets = new Map([['lock.luz', 'true']]);
  provideServices({
    biometrics: { security: async () => security, prompt },
    secrets: {
      get: async (name) => secrets.get(name) ?? null,
      set: (name, value) => secrets.set(name, value),
      remove: (name) => secrets.delete(name),
    },
  });
  useSession.setState({ member: { userId: 'luz' } });
  followAppState('active');
  await restoreLock('luz');
});
afterEach(() => vi.useRealTimers());

test('a cold start is locked, and cancelling leaves it so', async () => {
  prompt.mockResolvedValue('cancelled');
  await confirmOwner();
  expect(isLocked()).toBe(true);
});

test.each([
  ['59 s away', 59_000, 0, false],
  ['60 s away', 60_000, 0, true],
  ['an hour asleep', 1000, 3_600_000, true],
  ['90 s away with the clock set back', 90_000, -80_000, true],
  ['20 s awake with the clock set back', 20_000, -15_000, true],
])('%s', async (_, awakeMs, clockJumpMs, locks) => {
  await confirmOwner();
  followAppState('background');
  vi.advanceTimersByTime(awakeMs);
  vi.setSystemTime(Date.now() + clockJumpMs);
  followAppState('active');
  expect(isLocked()).toBe(locks);
});

test('a slow prompt does not lock the app again', async () => {
  prompt.mockImplementation(async () => {
    followAppState('background');
    vi.advanceTimersByTime(120_000);
    return 'passed';
  });
  await confirmOwner();
  followAppState('active');
  expect(useLock.getState()).toMatchObject({ isLocked: false, leftAt: null });
});

test.each([[['failed', 'cancelled', 'failed', 'failed']], [['lockedOut']]])(
  'the passcode is allowed only after %j',
  async (results) => {
    for (const result of [...results, 'passed']) {
      prompt.mockResolvedValueOnce(result);
      await confirmOwner();
    }
    expect(prompt.mock.calls.map(([request]) => request.allowsPasscode)).toEqual([
      ...results.map(() => false),
      true,
    ]);
  },
);

test('with every fingerprint removed, the passcode turns the lock off', async () => {
  security.biometrics = 'notEnrolled';
  prompt.mockResolvedValueOnce('cancelled');
  await turnLock(false);
  expect(secrets.size).toBe(1);
  await turnLock(false);
  expect(prompt).toHaveBeenLastCalledWith(expect.objectContaining({ allowsPasscode: true }));
  expect(secrets.size).toBe(0);
});

test.each([true, false])(
  'a fresh sign-in opens the gate, and the lock stays on only with a passcode (%s)',
  async (hasPasscode) => {
    security = { biometrics: 'notEnrolled', hasPasscode };
    await resetLock('luz');
    expect(useLock.getState()).toMatchObject({ isLocked: false, isOn: hasPasscode });
  },
);

test.each([
  ['an unlock', confirmOwner],
  ['a sign-in', () => resetLock('luz')],
])('%s that finishes in the background does not leave the app open', async (_, open) => {
  const opening = open();
  followAppState('background');
  await opening;
  vi.advanceTimersByTime(60_000);
  followAppState('active');
  expect(isLocked()).toBe(true);
});

test('a share sheet waits for the gate to open', async () => {
  const share = vi.fn();
  const sharing = whenUncovered().then(share);
  prompt.mockResolvedValueOnce('cancelled');
  await confirmOwner();
  expect(share).not.toHaveBeenCalled();
  await confirmOwner();
  await sharing;
  expect(share).toHaveBeenCalled();
});
