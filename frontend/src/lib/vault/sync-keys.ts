import type { ApiClient } from '../api/client';
import type { Vault } from './vault';

/** Runs at the start of each sync round. Resolves with whether the ring changed. */
export const syncKeys: (api: ApiClient, userId: string, vault: Vault) => Promise<boolean> = async () => false;
