import type { PasswordChange, SignedIn } from '@remanso/core/contracts';
import { api } from '@/lib/api/client';
import { storedDevicePass } from '@/lib/api/tokens';
import { queryClient } from '@/lib/query-client';
import type { PasswordKeys } from '@/lib/vault/password';
import { syncKeys } from '@/lib/vault/sync-keys';
import { wrapRing } from '@/lib/vault/wraps';
import { currentMember } from '@/store/session';
import { survivingLostReplies } from './lost-reply';

/** Takes in every key that this device, or the `opener`, can open. Resolves with whether any was new. */
export async function gatherKeys(opener?: Uint8Array): Promise<boolean> {
  const { userId, vault } = currentMember();
  const hasChanged = await syncKeys(api, userId, vault, opener);
  if (hasChanged) void queryClient.invalidateQueries({ queryKey: ['records'] });
  return hasChanged;
}

const spendProof = survivingLostReplies();

/** Sets a new password, with every key in reach wrapped under it in the same request. */
export async function changePassword(
  proof: PasswordChange['proof'],
  { credential, wrappingKey }: PasswordKeys,
  opener?: Uint8Array,
) {
  const { vault, sync } = currentMember();
  await gatherKeys(opener);
  const request: PasswordChange = { proof, credential, keys: wrapRing(vault.keys, { wrappingKey }) };
  await spendProof(
    async () => {
      const { devicePass } = await api.put<Pick<SignedIn, 'devicePass'>>('/account/password', request);
      if (devicePass) await storedDevicePass.write(devicePass);
    },
    () => api.post('/account/confirm', { proof: { credential } }),
  );
  sync.soon();
}
