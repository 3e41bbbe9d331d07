import { randomUUID } from 'node:crypto';
import { AuthService } from '@remanso/backend/auth/auth.service';
import { ProfileEntity } from '@remanso/backend/profiles/profile.entity';
import { SessionsService } from '@remanso/backend/sessions/sessions.service';
import { CONSENT_VERSION } from '@remanso/core/account';
import type { Profile } from '@remanso/core/contracts';
import { apiCaller } from '../api-caller';
import type { DevServer } from './dev-server';

type Details = Partial<
  Pick<Profile, 'role' | 'language' | 'country' | 'timeZone'> & { email: string; credential: string }
>;

/** Registers a signed-in member without going through mail, and gives the API as they see it. */
export async function createMember({ app, database, url }: DevServer, details: Details = {}) {
  const {
    email = `${randomUUID()}@remanso.test`,
    credential = 'c'.repeat(64),
    role = 'member',
    ...chosen
  } = details;
  const profile = {
    language: 'en',
    country: 'MX',
    timeZone: 'America/Mexico_City',
    consentVersion: CONSENT_VERSION,
    ...chosen,
  } as const;
  const id = await app.get(AuthService).register(email, credential, profile);
  await database.manager.update(ProfileEntity, { id }, { role });
  const { alias } = await database.manager.findOneByOrFail(ProfileEntity, { id });
  const tokens = await app.get(SessionsService).open(id);
  return { id, email, credential, alias, tokens, ...apiCaller(url, tokens.accessToken) };
}
