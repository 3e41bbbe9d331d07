import type { WrappedKey } from '@remanso/core/contracts';
import type { ApiClient } from '../api/client';
import { isSameRing } from './held-keys';
import { mergeRing } from './merge-ring';
import type { Vault } from './vault';

/**
 * Runs at the start of each sync round, so that a key reaches the server before anything it sealed.
 * Resolves with whether the ring changed.
 */
export async function syncKeys(
  api: ApiClient,
  userId: string,
  vault: Vault,
  opener?: Uint8Array,
): Promise<boolean> {
  const before = vault.keys;
  vault.keys = await mergeRing({ api, userId, opener }, await api.get<WrappedKey[]>('/keys'));
  return !isSameRing(vault.keys, before);
}
