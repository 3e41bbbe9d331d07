import { CLOSE_REPLACED, CLOSE_UNAUTHENTICATED } from '@remanso/core/companion';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { scriptedSockets } from '../../../../../test/support/scripted-socket';
import { Link } from './link';
import { requestReply } from './request-reply';

const MESSAGE = { type: 'user_message', turnId: 'turn', text: 'Hi' };
const DROPPED = { type: 'error', code: 'unavailable' };
const wait = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function connected() {
  const { open, sockets } = scriptedSockets();
  const link = new Link({ open, token: async (rejected) => (rejected ? 'fresh' : 'stale') });
  const events = [];
  link.listen(({ type }) => events.push(type));
  link.wake();
  await wait(0);
  const ask = (signal = new AbortController().signal, onProgress = () => {}) =>
    requestReply(link, MESSAGE, signal, onProgress);
  return { link, sockets, events, ask };
}

test('an expired token is renewed unnoticed, and the waiting turn goes on', async () => {
  const { sockets, events, ask } = await connected();
  const onProgress = vi.fn();
  const turn = ask(undefined, onProgress);
  sockets[0].drop(CLOSE_UNAUTHENTICATED);
  await wait(0);
  sockets[1].accept();
  sockets[1].emit(
    { type: 'delta', turnId: 'older', text: 'Late' },
    { type: 'delta', turnId: 'turn', text: 'Hello' },
    { type: 'done', turnId: 'turn' },
  );

  expect((await turn).type).toBe('done');
  expect(sockets[1].sent).toEqual([{ type: 'auth', token: 'fresh' }, MESSAGE]);
  expect(onProgress.mock.calls).toMatchObject([[{ text: 'Hello' }]]);
  expect(events).not.toContain('lost');
});

test('it tries again ever more slowly, and stops once closed', async () => {
  const { link, sockets } = await connected();
  for (const longest of [1, 2, 4, 8, 16, 30, 30]) {
    const [tried, start] = [sockets.length, Date.now()];
    sockets.at(-1).drop();
    await vi.advanceTimersToNextTimerAsync();
    expect(sockets).toHaveLength(tried + 1);
    expect(Date.now() - start).toBeGreaterThanOrEqual(longest * 500);
    expect(Date.now() - start).toBeLessThanOrEqual(longest * 1000);
  }
  link.close();
  expect(vi.getTimerCount()).toBe(0);
});

test('a socket that stops answering is noticed, which ends its turn', async () => {
  const { sockets, ask } = await connected();
  sockets[0].accept();
  await wait(20);
  expect(sockets[0].sent.at(-1)).toEqual({ type: 'ping' });
  const turn = ask();
  await wait(11);
  expect(await turn).toEqual(DROPPED);
  expect(sockets).toHaveLength(2);
});

test('a displaced socket comes back only when it is needed', async () => {
  const { sockets, ask } = await connected();
  sockets[0].drop(CLOSE_REPLACED);
  await wait(120);
  expect(sockets).toHaveLength(1);
  void ask();
  await wait(0);
  expect(sockets).toHaveLength(2);
});

test('Stop ends the turn at once, and tells the server', async () => {
  const { sockets, ask } = await connected();
  sockets[0].accept();
  const stopping = new AbortController();
  const turn = ask(stopping.signal);
  stopping.abort();
  expect(await turn).toEqual({ type: 'done', isCutOff: true });
  expect(sockets[0].sent.at(-1)).toEqual({ type: 'stop', turnId: 'turn' });
});

test('a turn that the server never ends times out', async () => {
  const { sockets, ask } = await connected();
  sockets[0].accept();
  const turn = ask();
  for (let second = 0; second < 200; second += 5) {
    sockets[0].emit({ type: 'pong' });
    await wait(5);
  }
  expect(await turn).toEqual(DROPPED);
  expect(sockets).toHaveLength(1);
});

test('a busy turn is sent again for longer than a dead lock lasts, then reported', async () => {
  const { sockets, ask } = await connected();
  sockets[0].accept();
  const turn = ask();
  for (let second = 0; second < 15; second++) {
    sockets[0].emit({ type: 'error', code: 'busy', turnId: 'turn' });
    await wait(1);
  }
  expect((await turn).code).toBe('busy');
  expect(sockets[0].sent.filter(({ type }) => type === 'user_message')).toHaveLength(12);
});
