import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ApiError, isRefusal } from '@/lib/api/api-error';
import { WriteFailedError } from '@/lib/cache/sealed-cache';
import { readSyncState } from '@/lib/sync/sync-state';
import { newDataKey, Vault } from '@/lib/vault/vault';
import { testServer } from '../api/server';
import { entryDraft, newDevice } from '../support/device';

const server = await testServer();
const YEAR_IN_MINUTES = 525_600;

const step = fc.record({
  device: fc.nat(2),
  action: fc.constantFrom('create', 'edit', 'edit', 'edit across a sync', 'delete', 'sync', 'sync', 'sync'),
  pick: fc.nat(),
  // What the device's clock says, up to ten years wrong.
  minute: fc.integer({ min: -10 * YEAR_IN_MINUTES, max: 10 * YEAR_IN_MINUTES }),
  faults: fc.array(fc.constantFrom('none', 'none', 'lose request', 'lose reply', 'repeat', 'deliver late'), {
    maxLength: 3,
  }),
  writesBeforeRestart: fc.option(fc.nat(3), { freq: 2, nil: Infinity }),
});

function faultyNetwork(faults, late) {
  return async (send) => {
    const fault = faults.shift() ?? 'none';
    if (fault === 'repeat' || fault === 'deliver late') late.push(send);
    if (fault === 'lose reply') await send();
    if (fault === 'none' || fault === 'repeat') return send();
    throw new ApiError('offline');
  };
}

const wordsIn = (note) => note.match(/<\d+>/g);

test('three devices converge, lose no saved text, and bring back nothing that was only deleted', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 45 }), async (steps) => {
    const [member, vault] = [await server.member(), new Vault([newDataKey()])];
    const devices = [0, 1, 2].map(() => newDevice(member, vault));
    // Each save adds a word of its own. A deletion gives up exactly the words its device could see.
    const saved = new Set();
    const givenUp = new Set();
    const late = [];

    for (const [index, { action, pick, minute, faults, writesBeforeRestart, ...chosen }] of steps.entries()) {
      const device = devices[chosen.device];
      const entries = await device.records.list('entry');
      const entry = entries[pick % entries.length];
      const word = `<${index}>`;
      Object.assign(device, { writesLeft: writesBeforeRestart, network: faultyNetwork([...faults], late) });
      try {
        if (action.endsWith('sync')) await device.sync();
        if (action === 'create' || (action.startsWith('edit') && entry)) {
          const edit = action !== 'create' && {
            id: entry.id,
            basedOn: entry.version,
            content: { note: entry.content.note + word },
          };
          await device.records.save('entry', { ...entryDraft(word, minute), ...edit });
          saved.add(word);
        }
        if (action === 'delete' && entry) {
          await device.records.remove([entry.id]);
          for (const seen of wordsIn(entry.content.note)) givenUp.add(seen);
        }
      } catch (error) {
        if (!(error instanceof WriteFailedError || isRefusal(error, 'offline'))) throw error;
      }
      device.restart();
      if (pick % 4 === 0) await late.shift()?.();
    }

    for (const device of [...devices, ...devices]) {
      device.network = (send) => send();
      await device.sync();
    }
    for (const send of late) await send();
    const newcomer = newDevice(member, vault);
    await newcomer.sync();
    for (const device of devices) {
      expect(await device.records.list('entry')).toEqual(await newcomer.records.list('entry'));
      expect(await readSyncState(device.records)).toMatchObject({ waiting: 0, parked: 0 });
    }

    const notes = await newcomer.notes();
    expect(notes.flatMap(wordsIn)).toEqual(
      expect.arrayContaining([...saved].filter((word) => !givenUp.has(word))),
    );
    expect(notes.filter((note) => wordsIn(note).every((word) => givenUp.has(word)))).toEqual([]);
  });
  await fc.assert(property, { seed: 20_260_402, numRuns: 60, endOnFailure: true });
}, 240_000);
