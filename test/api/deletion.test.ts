import { GrantsService } from '@remanso/backend/providers/grants.service';
import { joinCommunity } from '@remanso/dev/server/community-actions';
import { expect, onTestFinished, test } from 'vitest';
import { newDataKey, Vault } from '@/lib/vault/vault';
import { wrapRing } from '@/lib/vault/wraps';
import { tablesAsText } from '../support/database-text';
import { entryDraft, newDevice } from '../support/device';
import { accountsServer } from './accounts';

const server = await accountsServer();
const { apple } = server.issuers;
const remove = (member, confirmation = 'DELETE') => member.delete('/account', { confirmation });

async function tablesNaming({ id, email, alias }) {
  const tables = Object.entries(await tablesAsText(server.sql));
  return tables
    .filter(([, rows]) => [id, email, alias].some((name) => rows.includes(name)))
    .map(([table]) => table);
}

/** An admin who has written, posted, moderated and been moderated. */
async function livedInAccount() {
  const [member, colleague, neighbour] = await Promise.all(
    ['admin', 'admin', 'member'].map((role) => server.member({ role })),
  );
  const [own, theirs] = [await joinCommunity(member), await joinCommunity(neighbour)];
  const key = newDataKey();
  await member.post('/keys', { keys: wrapRing([key]) });
  const phone = newDevice(member, new Vault([key]));
  await phone.records.save('entry', entryDraft('A note'));
  await phone.sync();

  const [story, theirStory] = [(await own.tell()).body, (await theirs.tell()).body];
  const reply = (await own.reply(theirStory)).body;
  for (const act of ['support', 'worry', 'report', 'block']) {
    await own[act](theirStory);
    await theirs[act](reply);
  }
  const { items } = (await colleague.get('/moderation/queue')).body;
  const { version } = items.find(({ id }) => id === reply.id);
  await colleague.post(`/moderation/items/${reply.id}/hide`, { reason: 'hate', version });
  await member.post(`/moderation/items/${theirStory.id}/suspend`, { reason: 'spam' });
  await member.put('/admin/staff', { alias: colleague.alias, role: 'moderator' });

  await member.post('/account/providers', await server.ticketFor('apple', member.email));
  await server.ticketFor('google', member.email);
  await server.askForCode('reset-password', member.email);
  return { member, colleague, story, reply };
}

test('no table keeps the member’s id, e-mail or alias, and their posts remain as deleted ones', async () => {
  const { member, colleague, story, reply } = await livedInAccount();
  const other = await server.signIn(member);
  expect(await tablesNaming(member)).toEqual(
    expect.arrayContaining([
      'profiles',
      'records',
      'data_keys',
      'identities',
      'provider_tickets',
      'email_codes',
      'posts',
      'rulings',
    ]),
  );

  expect((await remove(member)).status).toBe(204);
  expect(await tablesNaming(member)).toEqual([]);
  expect(
    await server.sql('SELECT status, body FROM posts WHERE id = ANY($1)', [[story.id, reply.id]]),
  ).toEqual(Array(2).fill({ status: 'deleted', body: null }));
  expect((await colleague.get('/moderation/history')).body.items).toHaveLength(2);
  expect((await server.signIn(member)).status).toBe(400);
  for (const { tokens } of [member, other]) expect(await server.refresh(tokens)).toEqual({ code: 'erase' });
  await expect.poll(() => apple.hasUnrevokedToken(member.email), { timeout: 20_000 }).toBe(false);
});

test('it needs the word, as any keyboard types it', async () => {
  const member = await server.member();
  for (const word of ['', 'DELET', null])
    expect((await remove(member, word)).body.fields).toEqual({ confirmation: 'type_delete' });
  expect((await remove(member, 'ＤＥＬＥＴＥ ')).status).toBe(204);
});

test('an outage at Apple stops no deletion, and the token is revoked afterwards', async () => {
  const member = await server.joinWith('apple');
  const tryAgain = () => server.app.get(GrantsService).revokeQueued();
  apple.faults = { isDown: true };
  expect((await remove(member)).status).toBe(204);
  await tryAgain();
  expect(await tablesNaming(member)).toEqual([]);
  expect(apple.hasUnrevokedToken(member.email)).toBe(true);

  apple.faults = {};
  await tryAgain();
  expect(apple.hasUnrevokedToken(member.email)).toBe(false);
  expect(await server.sql('SELECT FROM revocations')).toEqual([]);
});

test('a deletion that fails at its last step removes nothing', async () => {
  const { member } = await livedInAccount();
  await server.sql('CREATE TABLE obstacle (user_id uuid REFERENCES profiles)');
  onTestFinished(() => server.sql('DROP TABLE obstacle'));
  await server.sql('INSERT INTO obstacle VALUES ($1)', [member.id]);
  const before = await tablesNaming(member);

  expect((await remove(member)).status).toBeGreaterThanOrEqual(400);
  expect(await tablesNaming(member)).toEqual(before);
  expect(await server.refresh(member.tokens)).toHaveProperty('accessToken');
  expect(await server.sql('SELECT FROM revocations')).toEqual([]);
});
