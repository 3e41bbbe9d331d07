import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { ACCOUNT_LIMITS } from '@remanso/core/account';
import type { DeviceLabel, RefreshRequest, Tokens } from '@remanso/core/contracts';
import { addDays, subMinutes } from 'date-fns';
import { MoreThan, Not, Repository, type EntityManager } from 'typeorm';
import type { Caller } from '../access/access';
import { queryPrepared } from '../database/prepared';
import { Refusal } from '../http/refusal';
import { SETTINGS, type Settings } from '../settings/settings';
import { ErasureEntity } from './erasure.entity';
import { hashToken, keyedHash, randomToken } from './secrets';
import { SessionEntity } from './session.entity';

const CALLER = `
  SELECT p.id AS "userId", s.id AS "sessionId", p.role, p.suspended, p.language, p.country,
         p.time_zone AS "timeZone", s.previous_hash IS NOT NULL AS "isFirstUse"
  FROM sessions s JOIN profiles p ON p.id = s.user_id WHERE NOT s.is_ended`;
const CALLER_BY_TOKEN = `${CALLER} AND s.access_hash = $1 AND s.refreshed_at > now() - make_interval(mins => $2)`;

const UNNAMED_DEVICE: DeviceLabel = { kind: 'app', name: '' };

const hashesOf = (tokens: Tokens) => ({
  accessHash: hashToken(tokens.accessToken),
  refreshHash: hashToken(tokens.refreshToken),
});
const familyOf = (refreshToken: string) => refreshToken.split('.')[0] ?? '';
const idleDeadline = () => addDays(new Date(), ACCOUNT_LIMITS.sessionIdleDays);

@Injectable()
export class SessionsService {
  constructor(
    @InjectRepository(SessionEntity) private readonly sessions: Repository<SessionEntity>,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async open(userId: string, device = UNNAMED_DEVICE, manager = this.sessions.manager): Promise<Tokens> {
    const family = randomToken();
    const tokens = { accessToken: randomToken(), refreshToken: `${family}.${randomToken()}` };
    await manager.insert(SessionEntity, {
      id: randomUUID(),
      userId,
      familyHash: hashToken(family),
      ...hashesOf(tokens),
      deviceKind: device.kind,
      deviceName: device.name,
      expiresAt: idleDeadline(),
    });
    return tokens;
  }

  /** Runs on every request, so it is one query. */
  async authenticate(accessToken: string): Promise<Caller | undefined> {
    const accessHash = hashToken(accessToken);
    const [caller] = await queryPrepared<Caller & { isFirstUse: boolean }>(
      this.sessions.manager,
      CALLER_BY_TOKEN,
      [accessHash, ACCOUNT_LIMITS.accessTokenMinutes],
    );
    if (caller?.isFirstUse) await this.sessions.update({ accessHash }, { previousHash: null });
    return caller;
  }

  /** The member behind a session that is still open, for sockets that outlive one access token. */
  async callerOf(sessionId: string): Promise<Caller | undefined> {
    const [caller] = await this.sessions.query<Caller[]>(`${CALLER} AND s.id = $1`, [sessionId]);
    return caller;
  }

  /**
   * Trades a refresh token for the next pair. That pair is derived from the old token, so a device whose
   * reply was lost gets the same answer when it asks again. Once the pair has been used, the old token
   * in any other attempt can only come from a copy, and the session ends.
   */
  async refresh({ refreshToken, attempt = randomToken() }: RefreshRequest): Promise<Tokens> {
    const family = familyOf(refreshToken);
    const derive = (...purpose: string[]) => keyedHash(this.settings.SERVER_SECRET, ...purpose, refreshToken);
    const next = { accessToken: derive('access'), refreshToken: `${family}.${derive('refresh')}` };
    const familyHash = hashToken(family);
    const previousHash = hashToken(refreshToken);
    const attemptHash = derive('attempt', attempt);

    const { affected } = await this.sessions
      .createQueryBuilder()
      .update()
      .set({
        ...hashesOf(next),
        previousHash,
        attemptHash,
        refreshedAt: () => 'now()',
        expiresAt: idleDeadline(),
      })
      .where({ familyHash, isEnded: false, expiresAt: MoreThan(new Date()) })
      .andWhere('(:previousHash IN (refresh_hash, previous_hash) OR attempt_hash = :attemptHash)', {
        previousHash,
        attemptHash,
      })
      .execute();
    if (affected) return next;

    await this.end(refreshToken);
    throw new Refusal('session_ended');
  }

  /** Ends the token's session, and refuses with `erase` if its device is to be erased. */
  async end(refreshToken: string) {
    const familyHash = hashToken(familyOf(refreshToken));
    await this.sessions.update({ familyHash }, { isEnded: true });
    if (await this.sessions.manager.existsBy(ErasureEntity, { familyHash })) throw new Refusal('erase');
  }

  /** Whether the member proved who they are on this device a moment ago. */
  isFresh({ sessionId }: Caller) {
    const confirmedAt = MoreThan(subMinutes(new Date(), ACCOUNT_LIMITS.freshMinutes));
    return this.sessions.existsBy({ id: sessionId, confirmedAt });
  }

  async requireFresh(caller: Caller) {
    if (!(await this.isFresh(caller))) throw new Refusal('confirm_first');
  }

  async markFresh({ sessionId }: Caller, manager = this.sessions.manager) {
    await manager.update(SessionEntity, { id: sessionId }, { confirmedAt: new Date() });
  }

  async endAll(manager: EntityManager, userId: string, exceptId?: string) {
    await manager.update(
      SessionEntity,
      { userId, ...(exceptId && { id: Not(exceptId) }) },
      { isEnded: true },
    );
  }

  /** For a device that signs out, and so keeps nothing to erase. */
  async close(sessionId: string) {
    await this.sessions.delete({ id: sessionId });
  }

  /** For a device that has signed in again, so that it is listed once. */
  async forget(refreshToken: string) {
    await this.sessions.delete({ familyHash: hashToken(familyOf(refreshToken)) });
  }
}
