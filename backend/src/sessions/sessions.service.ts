import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { ACCOUNT_LIMITS } from '@remanso/core/account';
import type { Tokens } from '@remanso/core/contracts';
import { subDays } from 'date-fns';
import { Repository } from 'typeorm';
import type { Caller } from '../access/access';
import { Refusal } from '../http/refusal';
import { SETTINGS, type Settings } from '../settings/settings';
import { hashToken, keyedHash, randomToken } from './secrets';
import { SessionEntity } from './session.entity';

const CALLER = `
  SELECT p.id AS "userId", s.id AS "sessionId", p.alias, p.role, p.suspended, p.language, p.country,
         p.time_zone AS "timeZone", s.previous_hash IS NOT NULL AS "isFirstUse"
  FROM sessions s JOIN profiles p ON p.id = s.user_id`;

const hashesOf = (tokens: Tokens) => ({
  accessHash: hashToken(tokens.accessToken),
  refreshHash: hashToken(tokens.refreshToken),
});

@Injectable()
export class SessionsService {
  constructor(
    @InjectRepository(SessionEntity) private readonly sessions: Repository<SessionEntity>,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async open(userId: string): Promise<Tokens> {
    const family = randomToken();
    const tokens = { accessToken: randomToken(), refreshToken: `${family}.${randomToken()}` };
    await this.sessions.insert({
      id: randomUUID(),
      userId,
      familyHash: hashToken(family),
      ...hashesOf(tokens),
    });
    return tokens;
  }

  /** Runs on every request, so it is one query. */
  async authenticate(accessToken: string): Promise<Caller | undefined> {
    const accessHash = hashToken(accessToken);
    const [caller] = await this.sessions.query<(Caller & { isFirstUse: boolean })[]>(
      `${CALLER} WHERE s.access_hash = $1 AND s.refreshed_at > now() - make_interval(mins => $2)`,
      [accessHash, ACCOUNT_LIMITS.accessTokenMinutes],
    );
    if (caller?.isFirstUse) await this.sessions.update({ accessHash }, { previousHash: null });
    return caller;
  }

  /** The member behind a session that is still open, for sockets that outlive one access token. */
  async callerOf(sessionId: string): Promise<Caller | undefined> {
    const [caller] = await this.sessions.query<Caller[]>(`${CALLER} WHERE s.id = $1`, [sessionId]);
    return caller;
  }

  /**
   * Trades a refresh token for the next pair. That pair is derived from the old token, so a device whose
   * reply was lost gets the same answer when it asks again. Once the pair has been used, the old token
   * can only come from a copy, and the session ends.
   */
  async refresh(refreshToken: string): Promise<Tokens> {
    const [family = ''] = refreshToken.split('.');
    const derive = (purpose: string) => keyedHash(this.settings.SERVER_SECRET, purpose, refreshToken);
    const next = { accessToken: derive('access'), refreshToken: `${family}.${derive('refresh')}` };
    const familyHash = hashToken(family);
    const presented = hashToken(refreshToken);

    const { affected } = await this.sessions
      .createQueryBuilder()
      .update()
      .set({ ...hashesOf(next), previousHash: presented, refreshedAt: () => 'now()' })
      .where('family_hash = :familyHash AND :presented IN (refresh_hash, previous_hash)', {
        familyHash,
        presented,
      })
      .andWhere('refreshed_at > :idleSince', {
        idleSince: subDays(new Date(), ACCOUNT_LIMITS.sessionIdleDays),
      })
      .execute();
    if (affected) return next;

    await this.sessions.delete({ familyHash });
    throw new Refusal('session_ended');
  }

  async close(sessionId: string) {
    await this.sessions.delete({ id: sessionId });
  }
}
