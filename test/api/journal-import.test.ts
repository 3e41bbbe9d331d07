import { EXPORT_FORMAT } from '@remanso/core/export-format';
import { afterEach, expect, test, vi } from 'vitest';
import { readJournal } from '@/features/import/readers/read-journal';
import { storeEntries } from '@/features/import/store-entries';
import { newDataKey, Vault } from '@/lib/vault/vault';
import { daylioHistory } from '../../dev/bench/daylio-history';
import { createMember } from '../../dev/server/members';
import { entryDraft, newDevice } from '../support/device';
import { testServer } from './server';

const server = await testServer();
const history = daylioHistory(120, '2025-04-02');
afterEach(() => void vi.unstubAllEnvs());

async function twoDevices() {
  const [member, vault] = [await createMember(server), new Vault([newDataKey()])];
  return [newDevice(member, vault), newDevice(member, vault)];
}

async function importOn(device, content) {
  const bytes = Buffer.from(content);
  const { entries } = await readJournal({ size: bytes.length, read: async () => bytes });
  return storeEntries(device.records, entries, new Map(), () => {});
}

test('one file imported on two devices, in two zones and before either syncs, is there once', async () => {
  const [phone, tablet] = await twoDevices();
  vi.stubEnv('TZ', 'America/Mexico_City');
  expect(await importOn(phone, history)).toBe(120);
  const notes = await phone.notes();
  vi.stubEnv('TZ', 'Asia/Shanghai');
  await importOn(tablet, history);
  for (const device of [phone, tablet, phone]) await device.sync();

  expect(await phone.notes()).toEqual(notes);
  expect(await tablet.notes()).toEqual(notes);
  expect(await importOn(phone, history)).toBe(0);
});

test('twin rows are both kept, under ids that differ from member to member', async () => {
  const ids = [];
  for (const [device] of [await twoDevices(), await twoDevices()]) {
    await importOn(device, `full_date,time,mood${'\n1936-01-01,9:00,good'.repeat(2)}`);
    ids.push(...(await device.records.heads('entry')).map(({ id }) => id));
  }
  expect(new Set(ids).size).toBe(4);
});

test('an import that a full disk stopped is finished by running it again', async () => {
  const [phone] = await twoDevices();
  phone.writesLeft = 1;
  await expect(importOn(phone, history)).rejects.toThrow();
  phone.restart();
  expect(await importOn(phone, history)).toBeLessThan(120);
  expect(await phone.records.count('entry')).toBe(120);
});

test('a Remanso export adds nothing to its own account, and its entries to another', async () => {
  const [[own], [other, othersTablet]] = [await twoDevices(), await twoDevices()];
  const draft = entryDraft(' Spaces and <b>marks</b> stay\n');
  await own.records.save('entry', draft);
  await own.sync();
  const entry = { kind: 'entry', id: draft.id, at: draft.at, ...draft.fields, ...draft.content };
  const file = JSON.stringify({ ...EXPORT_FORMAT, records: [entry, { kind: 'safetyPlan' }] });

  expect(await importOn(own, file)).toBe(0);
  expect(await importOn(other, file)).toBe(1);
  for (const device of [other, othersTablet]) await device.sync();
  expect(await othersTablet.records.list('entry')).toMatchObject([draft]);
});
