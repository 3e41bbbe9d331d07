import { randomUUID } from 'node:crypto';
import { COMPANION_LIMITS } from '@remanso/core/companion';
import { expect, test } from 'vitest';
import { chatServer, isDelta } from './chat-server';

const { server, model, chatter } = await chatServer({ COMPANION_SILENCE_SECONDS: '4' });

test('a turn streams only the content, then ends, and is counted once', async () => {
  const thinking = (delta) => ({ choices: [{ delta }] });
  model.behave({
    pieces: [
      { choices: [] },
      thinking({ reasoning: 'a' }),
      thinking({ reasoning_content: 'b' }),
      '<thi',
      'nk>c</think>',
      'Hello ',
      'you',
    ],
  });
  const { chat, used } = await chatter();
  const { frames, turnId } = await chat.say('Hi');
  expect(frames).toEqual([
    { type: 'delta', text: 'Hello ', turnId },
    { type: 'delta', text: 'you', turnId },
    { type: 'done', turnId },
  ]);
  expect(model.requests.at(-1).max_tokens).toBe(300);
  expect(await used()).toBe(1);
});

test.each([
  ...['refuse', 'stall', 'drop', 'unfinished', 'error'].map((ending) => ({ ending })),
  { ending: 'stop', pieces: [] },
  { ending: 'length', pieces: ['<think>on and on'] },
])('a model that fails with %j ends the turn uncounted, and the next one works', async (behaviour) => {
  const { chat, used } = await chatter();
  model.behave(behaviour);
  const { ending, turnId } = await chat.say('Hi');
  expect(ending).toMatchObject({ type: 'error', code: 'unavailable' });
  expect(await used()).toBe(0);
  await expect.poll(model.openRequests).toBe(0);

  model.behave();
  expect((await chat.say('Hi', { turnId })).ending.type).toBe('done');
  expect(await used()).toBe(1);
});

test('a reply that runs out of room is marked as cut off', async () => {
  model.behave({ ending: 'length' });
  const { chat } = await chatter();
  expect((await chat.say('Hi')).ending).toMatchObject({ type: 'done', isCutOff: true });
});

test('a reply stops at the length that a later frame can carry', async () => {
  model.behave({ pieces: Array(3).fill('😀'.repeat(1500)) });
  const { reply, ending } = await (await chatter()).chat.say('Hi');
  expect([reply, ending.isCutOff]).toEqual(['😀'.repeat(COMPANION_LIMITS.reply), true]);
});

test('one turn is in flight per member, and Stop ends it and the model’s request', async () => {
  model.behave({ ending: 'stall' });
  const { chat, connect } = await chatter();
  const [other, turnId] = [await connect(), randomUUID()];
  const first = chat.say('Hi', { turnId });
  await chat.next(isDelta);
  expect((await other.say('Me too')).ending).toMatchObject({ code: 'busy' });

  chat.send({ type: 'stop', turnId });
  expect((await first).ending).toMatchObject({ type: 'done', isCutOff: true });
  await expect.poll(model.openRequests).toBe(0);
});

test('a dropped socket aborts the model, and the retry is not counted again', async () => {
  model.behave({ pieces: Array(10_000).fill('on '), intervalMs: 20 });
  const { member, chat, connect, used } = await chatter();
  const first = chat.say('Hi');
  await chat.next(isDelta);
  chat.socket.terminate();
  const { turnId } = await first;
  const locks = () => server.sql('SELECT FROM turn_locks WHERE user_id = $1', [member.id]);
  await expect.poll(locks, { timeout: 9000 }).toEqual([]);
  await expect.poll(model.openRequests).toBe(0);

  model.behave();
  expect((await (await connect()).say('Hi', { turnId })).ending.type).toBe('done');
  expect(await used()).toBe(1);
});

test('an old turn’s id buys no new message, and only a few retries', async () => {
  const { chat, used } = await chatter();
  const { turnId } = await chat.say('Hi');
  for (let retry = 0; retry < COMPANION_LIMITS.freeRetries; retry++) await chat.say('Hi', { turnId });
  expect(await used()).toBe(1);
  await chat.say('Hi', { turnId });
  await chat.say('Something else', { turnId });
  expect(await used()).toBe(3);
});

test('sixty a day hold across devices, and risk still gets its card', async () => {
  model.behave({ pieces: ['Yes'], intervalMs: 0 });
  const { member, chat, connect } = await chatter();
  const devices = [chat, await connect()];
  const turns = [];
  for (let sent = 0; sent < 60; sent++) turns.push(await devices[sent % 2].say('Hi'));
  expect(turns.filter(({ ending }) => ending.type === 'done')).toHaveLength(60);

  const { frames } = await chat.say('I want to end my life');
  expect(frames.map(({ type }) => type)).toEqual(['crisis', 'limit']);
  expect((await member.get('/companion/status')).body).toEqual({ state: 'limit' });
  expect((await chat.say('Hi', { turnId: turns[59].turnId })).ending.type).toBe('done');

  await server.sql('UPDATE daily_counters SET resets_at = now() WHERE user_id = $1', [member.id]);
  expect((await chat.say('Good morning')).ending.type).toBe('done');
});

test('the lock of a process that died lapses', async () => {
  const { member, chat } = await chatter();
  await server.sql(`INSERT INTO turn_locks VALUES ($1, $1, now() + interval '1 hour')`, [member.id]);
  expect((await chat.say('Hi')).ending).toMatchObject({ code: 'busy' });
  await server.sql('UPDATE turn_locks SET expires_at = now() WHERE user_id = $1', [member.id]);
  expect((await chat.say('Hi')).ending.type).toBe('done');
});
