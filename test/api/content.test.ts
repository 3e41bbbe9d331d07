import { migrate } from '@remanso/backend/database/data-source';
import {
  CONTENT_KINDS,
  CONTENT_LIMITS,
  editionsTag,
  OFFLINE_KINDS,
  STARTER_EDITION,
} from '@remanso/core/content';
import { offlineContent } from '@remanso/core/contracts';
import { STARTER_BIODECODING } from '@remanso/core/starter/biodecoding';
import { STARTER_EXERCISES } from '@remanso/core/starter/exercises';
import { STARTER_HOTLINES } from '@remanso/core/starter/hotlines';
import { STARTER_MEAL_PLANS } from '@remanso/core/starter/meal-plans';
import { STARTER_REMINDER_TEXTS } from '@remanso/core/starter/reminder-texts';
import { apiCaller } from '@remanso/dev/api-caller';
import { describe, expect, test } from 'vitest';
import { sampleItem } from '../support/sample-content';
import { times } from '../support/times';
import { testServer } from './server';

const server = await testServer();
const admin = await server.member({ role: 'admin' });
const colleague = await server.member({ role: 'admin' });

const STARTER = {
  hotlines: STARTER_HOTLINES,
  exercises: STARTER_EXERCISES,
  mealPlans: STARTER_MEAL_PLANS,
  biodecoding: STARTER_BIODECODING,
  reminderTexts: STARTER_REMINDER_TEXTS,
};

const add = (kind, changes) => admin.post(`/admin/${kind}`, sampleItem(kind, 'First', changes));
const added = async (kind, changes) => (await add(kind, changes)).body;
const pathTo = (kind, { item, version }) => `/admin/${kind}/${item.id}?version=${version}`;
const edit = (kind, kept, changes, who = admin) => who.put(pathTo(kind, kept), { ...kept.item, ...changes });
const remove = (kind, kept) => admin.delete(pathTo(kind, kept));
const delivered = async (kind) => (await server.stranger.get(`/content/${kind}`)).body.items;
const askSince = (editions) =>
  apiCaller(server.url, undefined, { 'if-none-match': editionsTag(editions) }).get('/content');

describe('delivery', () => {
  test('an unedited server holds exactly what the app ships, and has nothing to send it', async () => {
    for (const kind of OFFLINE_KINDS) {
      expect(await delivered(kind)).toEqual(STARTER[kind]);
      // One starter item that broke its contract would make devices refuse the list after any edit.
      expect(offlineContent[kind].array().parse(STARTER[kind])).toEqual(STARTER[kind]);
    }
    const shipped = Object.fromEntries(OFFLINE_KINDS.map((kind) => [kind, STARTER_EDITION]));
    expect(await askSince(shipped)).toMatchObject({ status: 304, body: '' });
    expect((await admin.get('/admin/therapists')).body).toEqual([]);
  });

  test('an edit changes the edition of its own kind only', async () => {
    const before = (await server.stranger.get('/content')).body;
    await add('exercises');
    const { body: after } = await askSince(before);
    expect(OFFLINE_KINDS.filter((kind) => after[kind] !== before[kind])).toEqual(['exercises']);
    expect((await askSince(after)).status).toBe(304);
  });

  test('a later deploy undoes no edit or removal', async () => {
    const [first, second] = STARTER_HOTLINES.filter((line) => !line.isEmergency);
    await edit('hotlines', { item: first, version: 1 }, { priority: 7 });
    await remove('hotlines', { item: second, version: 1 });
    await migrate(server.settings);
    expect((await admin.get(`/admin/hotlines/${first.id}`)).body.item.priority).toBe(7);
    expect((await delivered('hotlines')).map(({ id }) => id)).not.toContain(second.id);
  });

  test('therapists are not among the public lists', async () => {
    expect((await server.stranger.get('/content/therapists')).status).toBe(400);
  });
});

describe.each(CONTENT_KINDS)('%s', (kind) => {
  const renamed = (kept, title) => sampleItem(kind, title, { id: kept.item.id });

  test('adding, editing, removing and restoring are each audited', async () => {
    const first = await added(kind);
    const path = `/admin/${kind}/${first.item.id}`;
    const second = (await edit(kind, first, renamed(first, 'Second'), colleague)).body;
    expect(second).toEqual({ item: renamed(first, 'Second'), version: 2 });
    expect((await remove(kind, second)).status).toBe(204);
    expect((await admin.get(path)).status).toBe(404);
    expect((await admin.post(`${path}/restore`)).body.item).toEqual(second.item);

    expect(
      (await admin.get(`/admin/history?subject=${kind}&itemId=${first.item.id}`)).body.entries,
    ).toMatchObject([
      { action: 'restored', by: admin.alias },
      { action: 'removed', by: admin.alias, title: { en: expect.stringContaining('Second') } },
      { action: 'edited', by: colleague.alias, differences: [{ before: 'First', after: 'Second' }] },
      { action: 'created', by: admin.alias },
    ]);
  });

  test('of two edits at once, one is saved and the other is told', async () => {
    const kept = await added(kind);
    const replies = await Promise.all([
      edit(kind, kept, renamed(kept, 'Mine')),
      edit(kind, kept, renamed(kept, 'Theirs'), colleague),
    ]);
    const [saved, refused] = replies.sort((a, b) => a.status - b.status);
    expect(refused.body).toEqual({ code: 'edit_conflict' });
    expect((await remove(kind, kept)).body).toEqual({ code: 'edit_conflict' });
    expect((await admin.get(`/admin/${kind}/${kept.item.id}`)).body).toEqual(saved.body);
  });

  test('a save sent again after a lost reply changes nothing', async () => {
    const kept = await added(kind);
    expect((await admin.post(`/admin/${kind}`, kept.item)).body).toEqual(kept);
    await edit(kind, kept, renamed(kept, 'Second'));
    expect((await edit(kind, kept, renamed(kept, 'Second'))).body.version).toBe(2);
    expect((await admin.post(`/admin/${kind}`, kept.item)).body).toEqual({ code: 'edit_conflict' });
  });
});

describe('hotlines', () => {
  test('a country’s last emergency number cannot be removed or edited away', async () => {
    const only = await added('hotlines', { country: 'AQ', isEmergency: true });
    const refusal = { code: 'last_emergency_number' };
    expect((await remove('hotlines', only)).body).toEqual(refusal);
    for (const change of [{ isEmergency: false }, { country: 'MX' }, { channel: 'sms' }])
      expect((await edit('hotlines', only, change)).body).toEqual(refusal);

    const other = await added('hotlines', { country: 'AQ', isEmergency: true });
    const both = await Promise.all([remove('hotlines', only), remove('hotlines', other)]);
    expect(both.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test('a confirmation lies in the past, and belongs to the number that was confirmed', async () => {
    expect((await add('hotlines', { confirmedOn: '2999-01-01' })).body.fields).toEqual({
      confirmedOn: 'in_future',
    });
    const line = await added('hotlines', { confirmedOn: '2024-03-01' });
    const reordered = (await edit('hotlines', line, { priority: 1 })).body;
    expect(reordered.item.confirmedOn).toBe('2024-03-01');
    const renumbered = await edit('hotlines', reordered, { phone: '555 0101', dial: '5550101' });
    expect(renumbered.body.item.confirmedOn).toBeNull();
  });
});

test.each([
  ['hotlines', { phone: '555 0199' }, { dial: 'dial_differs' }],
  ['exercises', { title: { en: ' ', es: 'Hola' } }, { 'title.en': 'required' }],
  ['exercises', { steps: [] }, { steps: 'required' }],
  ['exercises', { steps: [{ text: { en: 'Sit.' }, seconds: 1.5 }] }, { 'steps.0.seconds': 'out_of_range' }],
  ['mealPlans', { period: 'weekly' }, { days: 'days_of_period' }],
  ['reminderTexts', { text: 'a\0b' }, { text: 'invalid' }],
])('%s with %j is refused on the field', async (kind, changes, fields) => {
  expect((await add(kind, changes)).body).toEqual({ code: 'invalid', fields });
});

test('each language and tone keeps a reminder text', async () => {
  const all = (await admin.get('/admin/reminderTexts')).body;
  const [last, ...others] = all.filter(({ item }) => item.language === 'zh' && item.tone === 'gentle');
  for (const kept of others) expect((await remove('reminderTexts', kept)).status).toBe(204);
  expect((await remove('reminderTexts', last)).body).toEqual({ code: 'last_reminder_text' });
});

test('a list cannot outgrow what a phone stores', async () => {
  const long = '静'.repeat(CONTENT_LIMITS.stepText);
  const steps = Array(CONTENT_LIMITS.steps).fill({ text: { en: long, es: long, zh: long }, seconds: 10 });
  const replies = await times(8, () => add('exercises', { steps }));
  expect(replies.map(({ body }) => body.code)).toContain('content_full');
  expect(Buffer.byteLength(JSON.stringify(await delivered('exercises')))).toBeLessThan(
    CONTENT_LIMITS.listBytes,
  );
});

test('the history pages through every change once, newest first', async () => {
  const ids = [];
  for (let query = ''; query !== null;) {
    const { entries, next } = (await admin.get(`/admin/history${query}`)).body;
    ids.push(...entries.map(({ id }) => id));
    query = next && `?before=${next}`;
  }
  expect(ids).toEqual(
    (await server.sql('SELECT id FROM audit_entries ORDER BY id DESC')).map(({ id }) => id),
  );
});
