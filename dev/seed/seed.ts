import { LoginEntity } from '@remanso/backend/auth/login.entity';
import type { Role } from '@remanso/core/roles';
import { stretchPassword } from '../../frontend/src/lib/vault/password';
import { newDataKey, Vault } from '../../frontend/src/lib/vault/vault';
import { wrapRing } from '../../frontend/src/lib/vault/wraps';
import type { DevServer } from '../server/dev-server';
import { createMember } from '../server/members';
import { seedCommunity } from './community';
import { seedJournal } from './journal';
import { TEST_LOGINS, TEST_PASSWORD } from './logins';
import { seedTherapists } from './therapists';

/** An account that opens with the test password, and the vault to seal its sample records with. */
export async function createLogin(server: DevServer, login: { email: string; role?: Role }) {
  const { credential, wrappingKey } = await stretchPassword(login.email, TEST_PASSWORD);
  const member = await createMember(server, { ...login, credential });
  const dataKey = newDataKey();
  await member.post('/keys', { credential, keys: wrapRing([dataKey], { wrappingKey }) });
  return { ...member, vault: new Vault([dataKey]) };
}
type DevLogin = Awaited<ReturnType<typeof createLogin>>;

export type Seeder = (server: DevServer, logins: Record<Role, DevLogin>) => Promise<void>;

/** Fills a database that has no accounts yet with the test logins and sample data. */
export async function seed(server: DevServer) {
  if (await server.database.manager.exists(LoginEntity)) return;
  const logins = {} as Record<Role, DevLogin>;
  for (const login of TEST_LOGINS) logins[login.role] = await createLogin(server, login);
  for (const fill of [seedJournal, seedCommunity, seedTherapists]) await fill(server, logins);
}
