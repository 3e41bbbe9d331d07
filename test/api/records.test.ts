import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newDataKey, Vault } from '@/lib/vault/vault';
import { testServer } from './server';

const server = await testServer();
const vault = new Vault([newDataKey()]);
const [phone, tablet] = ['aaaaaaaaaaaa', 'bbbbbbbbbbbb'];

function entry(note = 'A long walk') {
  const id = randomUUID();
  const fields = { score: 4, tags: ['calm'], localDate: '2026-04-02', localTime: '13:00' };
  return {
    id,
    kind: 'entry',
    version: { [phone]: 1 },
    at: '2026-04-02T19:00:00.000Z',
    fields,
    sealed: vault.seal(id, { note }),
  };
}
const push = async (member, ...records) => (await member.post('/records', { records })).body;

test('a repeated write is stored once, and only for its member', async () => {
  const [member, other, record] = [await server.member(), await server.member(), entry()];
  expect(await push(member, record)).toEqual({ current: [] });
  expect(await push(member, record)).toEqual({ current: [record] });
  expect((await other.get('/records')).body.records).toEqual([]);
  await push(other, { ...record, version: { [phone]: 9 }, fields: null, sealed: null });
  expect((await member.get('/records')).body.records).toEqual([record]);
});

test('a write that has not seen the stored edit gets it back instead of replacing it', async () => {
  const [member, record] = [await server.member(), entry()];
  const edited = { ...record, version: { [phone]: 2 } };
  await push(member, edited);
  const deletion = { ...record, fields: null, sealed: null };
  expect(await push(member, { ...deletion, version: { [phone]: 1, [tablet]: 1 } })).toEqual({
    current: [edited],
  });
  expect(await push(member, { ...deletion, version: { [phone]: 2, [tablet]: 1 } })).toEqual({ current: [] });
  expect((await member.get('/records/recent?kind=entry')).body).toEqual([]);
});

test('pulling pages through everything, however long the notes', async () => {
  const member = await server.member();
  const records = Array.from({ length: 7 }, () => entry('静'.repeat(50_000)));
  await Promise.all(records.map((record) => push(member, record)));
  const pages = [{ cursor: 0, more: true, records: [] }];
  while (pages.at(-1).more) pages.push((await member.get(`/records?after=${pages.at(-1).cursor}`)).body);
  expect(pages.length).toBeGreaterThan(3);
  expect(pages.flatMap((page) => page.records.map(({ id }) => id)).sort()).toEqual(
    records.map(({ id }) => id).sort(),
  );
});

test('readable text and impossible scores are refused by field', async () => {
  const record = entry();
  const { fields } = await push(await server.member(), {
    ...record,
    sealed: 'plain words',
    fields: { ...record.fields, score: 6 },
  });
  expect(Object.keys(fields).sort()).toEqual(['records.0.fields.score', 'records.0.sealed']);
});
