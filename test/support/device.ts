import { Mutex } from 'async-mutex';
import { ApiError } from '@/lib/api/api-error';
import { SealedCache } from '@/lib/cache/sealed-cache';
import { RecordStore } from '@/lib/records/record-store';
import { syncRecords } from '@/lib/sync/sync-records';
import { newDataKey } from '@/lib/vault/vault';

/** The app's real store and sync, over a disk in memory and a network that a test can interfere with. */
export function newDevice(member, vault) {
  const deviceKey = newDataKey();
  const turns = new Mutex();
  const storage = {
    read: async (keys) => keys.map((key) => device.disk.get(key) ?? null),
    keys: async (prefix) => [...device.disk.keys()].filter((key) => key.startsWith(prefix)),
    exclusive: (work) => turns.runExclusive(work),
    async write(changes) {
      if (device.writesLeft-- <= 0) throw new Error('The power went off.');
      for (const [key, value] of changes) {
        if (value === null) device.disk.delete(key);
        else device.disk.set(key, value);
      }
    },
  };

  const exchange = (method, path, body) =>
    device.network(async () => {
      const response = await member.call(method, path, body);
      if (response.status >= 400) throw new ApiError(response.body.code);
      return response.body;
    });
  const server = {
    get: (path, params) =>
      exchange('GET', `${path}?${new URLSearchParams(JSON.parse(JSON.stringify(params)))}`),
    post: (path, body) => exchange('POST', path, body),
  };

  const device = {
    disk: new Map(),
    writesLeft: Infinity,
    network: (send) => send(),
    sync: () => syncRecords(device.records, server),
    notes: async () =>
      (await device.records.list('entry')).map((entry) => entry.content?.note ?? entry.state),
    restart() {
      device.writesLeft = Infinity;
      device.records = new RecordStore(new SealedCache(storage, member.id, deviceKey), vault);
    },
  };
  device.restart();
  return device;
}

export const entryDraft = (note, minute = 0) => ({
  id: crypto.randomUUID(),
  at: new Date(Date.UTC(2026, 3, 2, 0, minute)).toISOString(),
  fields: { score: 3, tags: [], localDate: '2026-04-02', localTime: '13:00' },
  content: { note },
});
