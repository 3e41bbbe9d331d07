import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { COMPANION_LIMITS } from '@remanso/core/companion';
import { Repository } from 'typeorm';
import { LOGGER, type Logger } from '../logging/logger';
import { TurnLockEntity } from './turn-lock.entity';

const EXPIRY = `now() + interval '${COMPANION_LIMITS.lockSeconds} seconds'`;
const RENEW_MS = (COMPANION_LIMITS.lockSeconds * 1000) / 3;

/** One turn in flight per member, across devices and server processes. */
@Injectable()
export class TurnLocks {
  constructor(
    @InjectRepository(TurnLockEntity) private readonly locks: Repository<TurnLockEntity>,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /** Gives the function that releases the lock, or null while another turn holds it. */
  async acquire(userId: string, onLost: () => void) {
    const lock = { userId, holder: randomUUID() };
    const taken = await this.locks.query<unknown[]>(
      `INSERT INTO turn_locks AS held VALUES ($1, $2, ${EXPIRY})
       ON CONFLICT (user_id) DO UPDATE SET holder = $2, expires_at = ${EXPIRY} WHERE held.expires_at <= now()
       RETURNING 1`,
      [userId, lock.holder],
    );
    if (taken.length === 0) return null;

    // A lock that cannot be reached lapses by itself, which is no reason to spoil the reply.
    const warn = (err: unknown) => this.logger.warn({ err }, 'a turn lock is out of reach');
    const renewal = setInterval(() => {
      this.locks.update(lock, { expiresAt: () => EXPIRY }).then(({ affected }) => affected || onLost(), warn);
    }, RENEW_MS);
    return async () => {
      clearInterval(renewal);
      await this.locks.delete(lock).catch(warn);
    };
  }
}
