import { expect, test } from 'vitest';
import { WriteFailedError } from '@/lib/cache/sealed-cache';
import { readSyncState } from '@/lib/sync/sync-state';
import { newDataKey, Vault } from '@/lib/vault/vault';
import { testServer } from '../api/server';
import { entryDraft, newDevice } from '../support/device';

const server = await testServer();
const vault = new Vault([newDataKey()]);
const history = (length, note = '') =>
  Array.from({ length }, (_, minute) => entryDraft(`${minute}${note}`, minute));

function damage(device, part) {
  const key = [...device.disk.keys()].findLast((key) => key.includes(part));
  device.disk.set(key, 'damaged');
}

test('a long list stays in order, whatever order it was written in', async () => {
  const { records } = newDevice(await server.member(), vault);
  const drafts = history(500);
  await records.addNew(
    'entry',
    drafts.toSorted((a, b) => a.id.localeCompare(b.id)),
  );
  await records.remove(drafts.splice(100, 200).map(({ id }) => id));

  const ids = (items) => items.map(({ id }) => id);
  expect(ids(await records.heads('entry'))).toEqual(ids(drafts).reverse());
  expect(ids(await records.heads('entry', { from: drafts[40].at, before: drafts[250].at }))).toEqual(
    ids(drafts.slice(40, 250)).reverse(),
  );
  expect(await records.count('entry')).toBe(300);
});

test('10,000 entries take a small part of the space set for Android, in rows that it can read', async () => {
  const device = newDevice(await server.member(), vault);
  await device.records.addNew('entry', history(10_000, 'A few sentences about the day. '.repeat(10)));
  const sizes = [...device.disk].map(([key, value]) => key.length + value.length);
  expect(Math.max(...sizes)).toBeLessThan(100_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(20_000_000);
});

test('a new device has the latest entries while older ones are still arriving', async () => {
  const member = await server.member();
  const [phone, tablet] = [newDevice(member, vault), newDevice(member, vault)];
  const drafts = history(1100);
  for (const part of [drafts.slice(0, 1000), drafts.slice(1000)]) {
    await phone.records.addNew('entry', part);
    await phone.sync();
  }
  let requests = 0;
  tablet.network = (send) => (++requests > 2 ? Promise.reject(new Error('No signal')) : send());
  await expect(tablet.sync()).rejects.toThrow('No signal');
  expect((await tablet.notes())[0]).toBe('1099');
  expect((await readSyncState(tablet.records)).isArriving).toBe(true);
});

test('a refused write is parked without holding up the others, until it is edited', async () => {
  const member = await server.member();
  const phone = newDevice(member, vault);
  const [good, bad, alsoGood] = history(3);
  await phone.records.addNew('entry', [good, { ...bad, fields: { ...bad.fields, score: 9 } }, alsoGood]);
  await phone.sync();
  expect(await readSyncState(phone.records)).toMatchObject({ waiting: 0, parked: 1 });
  expect((await member.get('/records')).body.records).toHaveLength(2);

  await phone.records.save('entry', bad);
  await phone.sync();
  expect(await readSyncState(phone.records)).toMatchObject({ waiting: 0, parked: 0 });
});

test.each(['list.entry', 'list.outbox', 'writer'])(
  'a damaged %s is rebuilt, and unsent entries still go out',
  async (part) => {
    const member = await server.member();
    const phone = newDevice(member, vault);
    await phone.records.addNew('entry', history(2));
    damage(phone, part);
    await phone.records.save('entry', entryDraft('2', 2));
    expect(await phone.notes()).toEqual(['2', '1', '0']);
    await phone.sync();
    expect((await member.get('/records')).body.records).toHaveLength(3);
  },
);

test('a damaged entry shows as unreadable, is kept aside, and comes back from the server', async () => {
  const phone = newDevice(await server.member(), vault);
  await phone.records.save('entry', entryDraft('Precious'));
  await phone.sync();
  damage(phone, 'record.');
  expect(await phone.notes()).toEqual(['unreadable']);
  await phone.sync();
  expect(await phone.notes()).toEqual(['Precious']);
  expect([...phone.disk.values()]).toContain('damaged');
});

test('an edit that cannot be merged with locked text is kept as an entry of its own', async () => {
  const member = await server.member();
  const [phone, tablet] = [
    newDevice(member, new Vault([...vault.keys, newDataKey()])),
    newDevice(member, vault),
  ];
  const draft = entryDraft('From the tablet');
  await tablet.records.save('entry', draft);
  await phone.records.save('entry', { ...draft, content: { note: 'From the phone' } });
  for (const device of [phone, tablet, phone]) await device.sync();
  expect((await phone.notes()).sort()).toEqual(['From the phone', 'From the tablet']);
});

async function twoDevices(drafts = []) {
  const member = await server.member();
  const [phone, tablet] = [newDevice(member, vault), newDevice(member, vault)];
  await phone.records.addNew('entry', drafts);
  for (const device of [phone, tablet]) await device.sync();
  return { member, phone, tablet };
}

test('a damaged row that is only ever written, never listed, comes back from the server too', async () => {
  const draft = entryDraft('Precious');
  const { phone } = await twoDevices([draft]);
  damage(phone, 'record.');
  await expect(phone.records.remove([draft.id])).rejects.toThrow();
  await phone.sync();
  await phone.records.remove([draft.id]);
  expect(await phone.notes()).toEqual([]);
});

test('on a full disk, an entry that was saved earlier still reaches the account', async () => {
  const { phone, tablet } = await twoDevices();
  await phone.records.save('entry', entryDraft('From the phone', 1));
  await tablet.records.save('entry', entryDraft('From the tablet'));
  await tablet.sync();
  phone.writesLeft = 0;
  await expect(phone.sync()).rejects.toThrow(WriteFailedError);
  await tablet.sync();
  expect(await tablet.notes()).toEqual(['From the phone', 'From the tablet']);
});

test('two edits of one note keep the paragraphs they share once', async () => {
  const draft = entryDraft('Morning');
  const { phone, tablet } = await twoDevices([draft]);
  await phone.records.save('entry', { ...draft, content: { note: 'Morning\n\nNoon' } });
  await tablet.records.save('entry', { ...draft, content: { note: 'Morning\n\nNight' } });
  for (const device of [phone, tablet, phone]) await device.sync();
  expect(await phone.notes()).toEqual(['Morning\n\nNoon\n\nNight']);
});

test('a restored backup gets everything back, though a device that knew less reached it first', async () => {
  const first = entryDraft('First');
  const { member, phone, tablet } = await twoDevices([first]);
  for (const draft of [entryDraft('Second', 1), { ...first, content: { note: 'First, edited' } }]) {
    await phone.records.save('entry', draft);
    await phone.sync();
  }
  await server.sql('DELETE FROM records WHERE user_id = $1', [member.id]);
  for (const device of [tablet, phone, tablet]) await device.sync();
  expect(await tablet.notes()).toEqual(['Second', 'First, edited']);
});

test('small writes cannot draw an answer of more than a page', async () => {
  const drafts = history(4, '静'.repeat(49_000));
  const { member } = await twoDevices(drafts);
  const version = { aaaaaaaaaaaa: 1 };
  const records = drafts.map(({ id, at }) => ({
    id,
    at,
    kind: 'entry',
    version,
    fields: null,
    sealed: null,
  }));
  expect((await member.post('/records', { records })).body.code).toBe('too_large');
  expect((await member.post('/records', { records: records.slice(2) })).body.current).toHaveLength(2);
});
