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

/** How the member would get this device's keys back, as last heard from the server. */
export interface KeyStatus {
  /** The keys whose recovery code the member has saved, here or elsewhere. */
  savedIds: string[];
  /** False while this device holds the only copy of some key. */
  isOnServer: boolean;
  opensWithPassword: boolean;
  /** Whether the account has keys that this device cannot open. */
  hasLockedKeys: boolean;
}

const UNHEARD: KeyStatus = {
  savedIds: [],
  isOnServer: false,
  opensWithPassword: false,
  hasLockedKeys: false,
};

export function storedKeyStatus(userId: string) {
  const slot = secretSlot<KeyStatus>(`key-status.${userId}`);
  return { ...slot, read: async () => (await slot.read()) ?? UNHEARD };
}
