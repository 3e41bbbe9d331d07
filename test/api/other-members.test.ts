import { joinCommunity } from '@remanso/dev/server/community-actions';
import { expect, test } from 'vitest';
import { newDataKey, Vault } from '@/lib/vault/vault';
import { proofOf, wrapRing } from '@/lib/vault/wraps';
import { tablesAsText } from '../support/database-text';
import { entryDraft, newDevice } from '../support/device';
import { accountsServer } from './accounts';

const server = await accountsServer();
const owner = await server.member();
const key = newDataKey();
const [wrapped] = wrapRing([key]);
await owner.post('/keys', { keys: [wrapped] });
await owner.post('/account/providers', await server.ticketFor('google', owner.email));
const phone = newDevice(owner, new Vault([key]));
await phone.records.save('entry', entryDraft('Mine alone'));
await phone.sync();

const [own, neighbour] = [await joinCommunity(owner), await joinCommunity(await server.member())];
const story = (await own.tell()).body;
await neighbour.worry(story);
await own.block((await neighbour.tell()).body);

const read = async (path) => (await owner.get(path)).body;
const [record] = (await read('/records?after=0')).records;
const SECRETS = [owner.id, owner.email, record.sealed, wrapped.recoveryWrap];

/** Every id in a row that names the owner, from whatever tables there are. */
const ownersRows = Object.values(await tablesAsText(server.sql))
  .flatMap((rows) => JSON.parse(rows))
  .filter(({ t }) => t.includes(owner.id));
const ids = new Set(JSON.stringify(ownersRows).match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g));

const ownersView = async () => [
  ...(await Promise.all(
    ['/profile', '/records?after=0', '/keys', '/devices', '/account/providers', '/community/export'].map(
      read,
    ),
  )),
  (await read('/community/standing')).notices.length,
];
const before = await ownersView();

const routes = (await server.routes()).filter(({ access }) => access === 'member');

test.each(routes)(
  '$method $path gives nothing and changes nothing with another member’s ids',
  async ({ method, path }) => {
    const intruder = await server.member({ role: 'admin' });
    await joinCommunity(intruder);
    const body = {
      userId: owner.id,
      country: 'JP',
      confirmation: 'DELETE',
      keyProofs: [proofOf(key)],
      keys: wrapRing([{ ...newDataKey(), keyId: key.keyId }]),
      records: [{ ...record, version: { aaaaaaaaaaaa: 9, ...record.version }, fields: null, sealed: null }],
      proof: { credential: intruder.credential },
      credential: intruder.credential,
    };
    const query = new URLSearchParams({
      userId: owner.id,
      after: '0',
      ...(path.startsWith('/records') && { kind: 'entry', limit: '5' }),
    });

    for (const id of path.includes('{') ? [...ids, 'google'] : [owner.id]) {
      const url = `${path.replace(/{\w+}/g, id)}?${query}`;
      const answer = await intruder.call(method, url, method === 'GET' ? undefined : { ...body, id });
      expect(answer.status).toBeLessThan(500);
      expect(SECRETS.filter((secret) => JSON.stringify(answer.body).includes(secret))).toEqual([]);
    }
    expect(await ownersView()).toEqual(before);
  },
);
