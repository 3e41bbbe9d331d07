import { expect, test } from 'vitest';
import { newDataKey, Vault } from '@/lib/vault/vault';
import { entryDraft, newDevice } from '../../../../../test/support/device';
import { deleteEntry } from './delete-entry';
import { problemsOf } from './entry-rules';

test.each([
  [0, 3000, false],
  [0, 3001, true],
  [50_000, 50_000, false],
  [4000, 4001, true],
])('a note of %i characters edited to %i is too long: %s', (before, after, isTooLong) => {
  const old = { content: { note: '🌊'.repeat(before) } };
  expect(problemsOf({ score: 3, note: '🌿'.repeat(after) }, old).note).toBe(isTooLong);
});

test('an entry needs a score and a believable time', () => {
  expect(problemsOf({}).score).toBe(true);
  expect(problemsOf({ moment: new Date(Date.now() + 60_000) }).moment).toBe('inFuture');
  expect(problemsOf({ moment: new Date('0026-04-02') }).moment).toBe('tooEarly');
});

test('undoing a deletion brings back even a note that this device cannot open', async () => {
  const key = newDataKey();
  const vault = new Vault([key]);
  const device = newDevice({ id: 'member' }, vault);
  const draft = entryDraft('From the old phone');
  await device.records.save('entry', draft);
  vault.keys = [newDataKey()];

  const undo = await deleteEntry(device.records, draft.id);
  expect(await device.notes()).toEqual([]);
  await undo();
  vault.keys = [key];
  expect(await device.notes()).toEqual(['From the old phone']);
});
