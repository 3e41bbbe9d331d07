import { randomUUID } from 'node:crypto';
import { Connections } from '@remanso/backend/companion/connections';
import { connectModel } from '@remanso/backend/companion/openai-compatible-model';
import {
  CLOSE_REPLACED,
  CLOSE_TOO_FAST,
  CLOSE_UNAUTHENTICATED,
  COMPANION_LIMITS,
} from '@remanso/core/companion';
import { openChatSocket } from '@remanso/dev/chat-client';
import { startDevServer } from '@remanso/dev/server/dev-server';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { chatServer, isDelta } from './chat-server';

const { server, model, chatter } = await chatServer();
const sweepIn = (seconds) => server.app.get(Connections).sweep(performance.now() + seconds * 1000);
const startSecondServer = () =>
  startDevServer({
    env: { DATABASE_URL: server.settings.DATABASE_URL, PORT: '0', LOG_LEVEL: 'silent' },
    model: connectModel(model.env),
  });

test.each([{ type: 'auth', token: 'wrong\0' }, { type: 'ping' }, { type: 'user_message' }])(
  'a socket that starts with %j is closed',
  async (frame) => {
    const chat = await openChatSocket(server.url);
    chat.send(frame);
    expect(await chat.next()).toEqual({ type: 'closed', code: CLOSE_UNAUTHENTICATED });
  },
);

test('a socket that never signs in is closed, and so is one that falls silent', async () => {
  const stranger = await openChatSocket(server.url);
  const { chat } = await chatter();
  await sweepIn(COMPANION_LIMITS.signInSeconds + 1);
  expect((await stranger.closed()).code).toBe(CLOSE_UNAUTHENTICATED);
  chat.send({ type: 'ping' });
  expect(await chat.next()).toEqual({ type: 'pong' });

  await sweepIn(61);
  expect((await chat.closed()).code).toBe(1006);
});

test('sockets close when their session or account ends on another server', async () => {
  const second = await startSecondServer();
  onTestFinished(second.close);
  const [leaving, deleted, staying] = await Promise.all([chatter(), chatter(), chatter()]);
  const [left, gone, kept] = await Promise.all(
    [leaving, deleted, staying].map(({ connect }) => connect(second.url)),
  );

  await server.sql('UPDATE sessions SET is_ended = true WHERE user_id = $1', [leaving.member.id]);
  await server.sql('DELETE FROM profiles WHERE id = $1', [deleted.member.id]);
  for (const chat of [left, gone]) expect((await chat.closed()).code).toBe(CLOSE_UNAUTHENTICATED);
  expect((await kept.say('Hi')).ending.type).toBe('done');
});

test('a stopping server finishes the turns that it can, and ends the others uncounted', async () => {
  const second = await startSecondServer();
  const [quick, slow] = await Promise.all([chatter(), chatter()]);
  const [quickChat, slowChat] = await Promise.all([quick.connect(second.url), slow.connect(second.url)]);
  model.behave({ ending: 'stall' });
  const slowTurn = slowChat.say('Hi');
  await slowChat.next(isDelta);
  model.behave({ intervalMs: 200 });
  const quickTurn = quickChat.say('Hi');
  await quickChat.next(isDelta);

  await second.close();
  expect(await quickTurn).toMatchObject({
    reply: 'That sounds hard. What happened?',
    ending: { type: 'done' },
  });
  expect((await slowTurn).ending).toMatchObject({ type: 'error', code: 'unavailable' });
  expect((await slowChat.closed()).code).toBe(1001);
  expect(await slow.used()).toBe(0);
  expect((await slow.chat.say('Hi')).ending.type).toBe('done');
});

test('one socket too many displaces the member’s oldest', async () => {
  const { chat, connect } = await chatter();
  const others = await Promise.all(
    Array.from({ length: COMPANION_LIMITS.socketsPerMember }, () => connect()),
  );
  expect((await chat.closed()).code).toBe(CLOSE_REPLACED);
  for (const other of others) expect((await other.say('Hi')).ending.type).toBe('done');
});

test('the largest proper frame is answered; more history, a larger frame or a flood is not', async () => {
  const { chat, connect } = await chatter();
  const past = { role: 'assistant', content: '😀'.repeat(COMPANION_LIMITS.reply) };
  expect((await chat.say('😀'.repeat(2000), { history: Array(20).fill(past) })).ending.type).toBe('done');
  expect((await chat.say('Hi', { history: Array(21).fill(past) })).ending.code).toBe('invalid');
  expect((await chat.say('x'.repeat(2001))).ending.code).toBe('invalid');
  expect((await chat.say('x'.repeat(COMPANION_LIMITS.frameBytes))).ending).toEqual({
    type: 'closed',
    code: 1009,
  });

  const flooder = await connect();
  for (let sent = 0; sent < COMPANION_LIMITS.framesPerMinute; sent++) flooder.send({ type: 'ping' });
  expect((await flooder.closed()).code).toBe(CLOSE_TOO_FAST);
});

test('a malformed frame is refused, never repeated, and harms nothing', async () => {
  const MARK = 'marmalade';
  const proper = {
    type: 'user_message',
    turnId: randomUUID(),
    conversationId: randomUUID(),
    text: MARK,
    history: [],
    language: 'en',
  };
  const unstorable = fc.constantFrom(`${MARK}\0`, `${MARK}\ud800`, `\udfff${MARK}`);
  const nested = (depth) => `${'['.repeat(depth)}"${MARK}"${']'.repeat(depth)}`;
  const depth = fc.integer({ min: 1, max: 150_000 });
  const malformed = fc.oneof(
    fc.string({ unit: 'binary' }).map((text) => MARK + text),
    fc.uint8Array(),
    fc.constant(Buffer.from(JSON.stringify(proper))),
    fc.json(),
    fc
      .constantFrom(MARK, '__proto__', 'frame', 'invalid', 'delta')
      .map((type) => JSON.stringify({ type, event: type, data: MARK })),
    fc
      .tuple(fc.constantFrom(...Object.keys(proper)), fc.oneof(unstorable, fc.double(), fc.object()))
      .map(([name, value]) => JSON.stringify({ ...proper, [name]: value })),
    depth.map(nested),
    depth.map((levels) => JSON.stringify(proper).replace('[]', nested(levels))),
  );

  const { chat, used } = await chatter();
  const isRefused = async (frame) => {
    chat.socket.send(frame);
    const { turnId = proper.turnId, ...answer } = await chat.next();
    expect([turnId, answer]).toEqual([proper.turnId, { type: 'error', code: 'invalid' }]);
  };
  await fc.assert(fc.asyncProperty(malformed, isRefused), { seed: 8, numRuns: 400 });
  expect((await chat.say('Hi')).ending.type).toBe('done');
  expect(await used()).toBe(1);
  expect(server.logs.join('')).not.toContain(MARK);
});
