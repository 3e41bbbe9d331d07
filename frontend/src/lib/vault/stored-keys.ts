import { fromByteArray, toByteArray } from 'base64-js';
import { secretSlot } from '../secrets';
import type { DataKey } from './vault';

function keySlot(name: string) {
  const slot = secretSlot<[keyId: string, key: string][]>(name);
  return {
    read: async (): Promise<DataKey[]> =>
      ((await slot.read()) ?? []).map(([keyId, key]) => ({ keyId, key: toByteArray(key) })),
    write: (keys: DataKey[]) => slot.write(keys.map(({ keyId, key }) => [keyId, fromByteArray(key)])),
    clear: slot.clear,
  };
}

/** The member's data keys, which seal text for every device. */
export const storedRing = (userId: string) => keySlot(`ring.${userId}`);

/** The one key that seals this device's cache, and exists nowhere else. */
export const storedDeviceKey = (userId: string) => keySlot(`device-key.${userId}`);
