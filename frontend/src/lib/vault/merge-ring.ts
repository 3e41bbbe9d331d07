import type { WrappedKey } from '@remanso/core/contracts';
import type { ApiClient } from '../api/client';
import { openBytes, sealBytes } from './box';
import { storedRing } from './stored-keys';
import { newDataKey, type DataKey } from './vault';

/** Gives the server the keys that only this device holds, and this device the keys that the password opens. */
export async function mergeRing(
  api: ApiClient,
  userId: string,
  onServer: WrappedKey[],
  wrappingKey: Uint8Array,
) {
  const held = await storedRing(userId).read();
  // A key is made only when the server itself says that the account has none.
  if (onServer.length === 0 && held.length === 0) held.push(newDataKey());

  const unsent = held
    .filter(({ keyId }) => !onServer.some((wrapped) => wrapped.keyId === keyId))
    .map(({ keyId, key }) => ({ keyId, passwordWrap: sealBytes(key, wrappingKey) }));
  const wrapped = unsent.length > 0 ? await api.post<WrappedKey[]>('/keys', { keys: unsent }) : onServer;

  const ring = wrapped.flatMap(({ keyId, passwordWrap }): DataKey[] => {
    const key = held.find((own) => own.keyId === keyId)?.key ?? openBytes(passwordWrap, wrappingKey);
    return key ? [{ keyId, key }] : [];
  });
  await storedRing(userId).write(ring);
}
