import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { ACCOUNT_LIMITS } from '@remanso/core/account';
import type { Device } from '@remanso/core/contracts';
import { MoreThan, Repository, type EntityManager } from 'typeorm';
import type { Caller } from '../access/access';
import { Refusal } from '../http/refusal';
import { SessionEntity } from './session.entity';
import { SessionsService } from './sessions.service';

// One statement, so that no device finds its session gone before the order to erase is there.
const erase = (filter: string) => `
  WITH gone AS (DELETE FROM sessions WHERE ${filter} RETURNING family_hash)
  INSERT INTO erasures SELECT family_hash FROM gone RETURNING 1`;

function stateOf(session: SessionEntity, caller: Caller): Device['state'] {
  if (session.id === caller.sessionId) return 'current';
  return session.isEnded ? 'signedOut' : 'signedIn';
}

/** A member's sessions as they see them: the devices that hold their journal. */
@Injectable()
export class DevicesService {
  constructor(
    @InjectRepository(SessionEntity) private readonly rows: Repository<SessionEntity>,
    private readonly sessions: SessionsService,
  ) {}

  async list(caller: Caller): Promise<Device[]> {
    const rows = await this.rows.find({
      where: { userId: caller.userId, expiresAt: MoreThan(new Date()) },
      order: { isEnded: 'ASC', refreshedAt: 'DESC' },
      take: ACCOUNT_LIMITS.devicesListed,
    });
    return rows.map((row) => ({
      id: row.id,
      kind: row.deviceKind,
      name: row.deviceName,
      state: stateOf(row, caller),
      signedInAt: row.createdAt.toISOString(),
      lastSeenAt: row.refreshedAt.toISOString(),
    }));
  }

  async signOut({ userId }: Caller, id: string) {
    const { affected } = await this.rows.update({ userId, id }, { isEnded: true });
    if (!affected) throw new Refusal('not_found');
  }

  /** That device may hold the only copy of a key, so a session alone cannot order this. */
  async erase(caller: Caller, id: string) {
    await this.sessions.requireFresh(caller);
    const erased = await this.rows.query<unknown[]>(erase('user_id = $1 AND id = $2'), [caller.userId, id]);
    if (erased.length === 0) throw new Refusal('not_found');
  }

  async eraseAll(manager: EntityManager, userId: string) {
    await manager.query(erase('user_id = $1'), [userId]);
  }
}
