import { setTimeout } from 'node:timers/promises';
import { apiCaller } from '@remanso/dev/api-caller';
import { connectChat } from '@remanso/dev/chat-client';
import { createScratchDatabase } from '@remanso/dev/database';
import { TEST_PASSWORD } from '@remanso/dev/seed/logins';
import { createLogin } from '@remanso/dev/seed/seed';
import { joinCommunity } from '@remanso/dev/server/community-actions';
import { startModelServer } from '@remanso/dev/server/model-server';
import { buildServer, startProductionProcess } from '@remanso/dev/server/production-process';
import { execa } from 'execa';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { readSyncState } from '@/lib/sync/sync-state';
import { openBytes } from '@/lib/vault/box';
import { stretchPassword } from '@/lib/vault/password';
import { newDataKey, Vault } from '@/lib/vault/vault';
import { testServer } from '../api/server';
import { entryDraft, newDevice } from '../support/device';

// Two built servers share one database. A third, in this process, only sets the scene.
const [scene, model] = await Promise.all([testServer(), startModelServer(), buildServer()]);

let isMailRefused = false;
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: (_address, _session, done) => done(isMailRefused ? new Error('Mailbox unavailable') : null),
});
await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));

const start = (env = {}) =>
  startProductionProcess(scene, {
    ...model.env,
    COMPANION_SILENCE_SECONDS: '3',
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    ...env,
  });
const processes = await Promise.all([start(), start()]);
const on = (index, member) => apiCaller(processes[index].url, member?.tokens.accessToken);
const chatOn = (index, member) => connectChat(processes[index].url, member.tokens.accessToken);
const vault = new Vault([newDataKey()]);
const idsOf = (records) => records.map(({ id }) => id).sort();
const storedIds = async ({ id }) => idsOf(await scene.sql('SELECT id FROM records WHERE user_id = $1', [id]));

afterEach(() => model.behave({}));
afterAll(async () => {
  await Promise.all(processes.map((process) => process.stop()));
  model.close();
  smtp.close();
});

test('limits, a suspension and a sign-out hold on both', async () => {
  const [member, moderator] = [await scene.member(), await scene.member({ role: 'moderator' })];
  const authors = [await joinCommunity(on(0, member)), await joinCommunity(on(1, member))];
  const told = (await Promise.all(Array.from({ length: 12 }, (_, turn) => authors[turn % 2].tell()))).filter(
    ({ status }) => status === 201,
  );
  expect(told).toHaveLength(5);

  const story = told[0].body;
  await (await joinCommunity(await scene.member())).report(story);
  await on(0, moderator).post(`/moderation/items/${story.id}/suspend`, { reason: 'harassment' });
  expect((await authors[1].reply(story)).body).toEqual({ code: 'suspended' });

  const guess = (index) =>
    on(index).post('/auth/sign-in', { email: member.email, credential: 'f'.repeat(64) });
  await vi.waitFor(async () => expect((await guess(0)).status).toBe(429), { interval: 1, timeout: 30_000 });
  expect((await guess(1)).status).toBe(429);

  const chat = await chatOn(1, member);
  await on(0, member).post('/auth/sign-out');
  expect((await on(1, member).get('/profile')).status).toBe(401);
  expect(await chat.closed()).toMatchObject({ code: 4401 });
});

test('a process killed mid-reply and mid-sync loses and doubles nothing', async () => {
  const member = await scene.member();
  model.behave({ pieces: Array(600).fill('Still here. '), intervalMs: 100 });
  const chat = await chatOn(0, member);
  const turn = chat.say('Are you there?');
  await chat.next(({ type }) => type === 'delta');

  let target = 0;
  let pushes = 0;
  const call = (method, ...request) => {
    if (method === 'POST' && ++pushes === 2) void setTimeout(10).then(() => processes[0].stop('SIGKILL'));
    return on(target, member).call(method, ...request);
  };
  const phone = newDevice({ id: member.id, call }, vault);
  const drafts = Array.from({ length: 900 }, (_, minute) => entryDraft('A day', minute));
  await phone.records.addNew('entry', drafts);
  await expect(phone.sync()).rejects.toThrow();
  target = 1;
  await phone.sync();
  expect(await storedIds(member)).toEqual(idsOf(drafts));

  const { turnId, ending } = await turn;
  expect(ending.type).toBe('closed');
  model.behave({});
  processes[0] = await start();
  const again = await chatOn(1, member);
  await vi.waitFor(
    async () => expect((await again.say('Are you there?', { turnId })).ending.type).toBe('done'),
    { interval: 1000, timeout: 30_000 },
  );
  expect(await scene.sql('SELECT used FROM daily_counters WHERE user_id = $1', [member.id])).toEqual([
    { used: 1 },
  ]);
}, 120_000);

test('with database connections cut under load, every acknowledged write is kept, and both recover', async () => {
  const members = await Promise.all(Array.from({ length: 6 }, () => scene.member()));
  const refusals = [];
  const cut = () =>
    scene.sql(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()`,
    );
  let isCutting = true;

  const writing = members.map(async (member, index) => {
    const phone = newDevice({ id: member.id, ...on(index % 2, member) }, vault);
    while (isCutting) {
      await phone.records.save('entry', entryDraft('Through the storm'));
      await phone.sync().catch(({ code }) => refusals.push(code));
    }
    await vi.waitFor(phone.sync, { timeout: 20_000 });
    expect(await readSyncState(phone.records)).toMatchObject({ waiting: 0, parked: 0 });
    return idsOf(await phone.records.heads('entry'));
  });
  for (let cuts = 0; cuts < 200 && refusals.length < 20; cuts++)
    await setTimeout(60)
      .then(cut)
      .catch(() => {});
  isCutting = false;

  expect(await Promise.all(writing)).toEqual(await Promise.all(members.map(storedIds)));
  expect(new Set(refusals)).toEqual(new Set(['internal']));
});

test('a stalled model ends the turn, and the next one works', async () => {
  const chat = await chatOn(1, await scene.member());
  model.behave({ pieces: [], ending: 'stall' });
  expect((await chat.say('Hello')).ending).toMatchObject({ type: 'error' });
  model.behave({});
  expect((await chat.say('Hello again')).reply).toBe('That sounds hard. What happened?');
});

test('refused mail gets a plain refusal, and the next try goes through', async () => {
  const ask = () => on(1).post('/auth/sign-up/code', { email: 'luz@remanso.test', language: 'es' });
  isMailRefused = true;
  expect((await ask()).body).toEqual({ code: 'mail_failed' });
  isMailRefused = false;
  expect((await ask()).status).toBe(202);
});

test('on SIGTERM a reply under way is finished before the process ends', async () => {
  model.behave({ pieces: Array(10).fill('One more line. '), intervalMs: 100 });
  const chat = await chatOn(0, await scene.member());
  const turn = chat.say('Hello');
  await chat.next(({ type }) => type === 'delta');
  await processes[0].stop('SIGTERM');
  expect((await turn).ending.type).toBe('done');
  expect(await chat.closed()).toMatchObject({ code: 1001 });
});

test('a dump restored into a new database opens every journal, and devices return what came after it', async () => {
  const logins = [
    await createLogin(scene, { email: 'ana@remanso.test' }),
    await createLogin(scene, { email: 'bo@remanso.test' }),
  ];
  let serverUrl = scene.url;
  const phones = logins.map(({ id, tokens, vault }) =>
    newDevice({ id, call: (...request) => apiCaller(serverUrl, tokens.accessToken).call(...request) }, vault),
  );
  const write = (note, minute) =>
    Promise.all(
      phones.map((phone) => phone.records.save('entry', entryDraft(note, minute)).then(phone.sync)),
    );

  await write('Before the dump', 0);
  const restored = await createScratchDatabase();
  onTestFinished(restored.drop);
  await execa('pg_dump', ['--no-owner', scene.settings.DATABASE_URL]).pipe('psql', ['--quiet', restored.url]);
  await write('After the dump', 1);

  const process = await start({ DATABASE_URL: restored.url });
  onTestFinished(() => process.stop());
  serverUrl = process.url;
  for (const [index, { id, email }] of logins.entries()) {
    const { credential, wrappingKey } = await stretchPassword(email, TEST_PASSWORD);
    const { tokens, keys } = (await apiCaller(serverUrl).post('/auth/sign-in', { email, credential })).body;
    const ring = keys.map(({ keyId, passwordWrap }) => ({
      keyId,
      key: openBytes(passwordWrap, wrappingKey),
    }));
    const newPhone = newDevice({ id, ...apiCaller(serverUrl, tokens.accessToken) }, new Vault(ring));
    await newPhone.sync();
    expect(await newPhone.notes()).toEqual(['Before the dump']);
    await phones[index].sync();
    await newPhone.sync();
    expect(await newPhone.notes()).toEqual(['After the dump', 'Before the dump']);
  }
});
