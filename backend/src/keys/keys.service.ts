import { Injectable } from '@nestjs/common';
import { ACCOUNT_LIMITS } from '@remanso/core/account';
import type { WrappedKey } from '@remanso/core/contracts';
import { DataSource } from 'typeorm';
import { Refusal } from '../http/refusal';
import { DataKeyEntity } from './data-key.entity';

@Injectable()
export class KeysService {
  constructor(private readonly database: DataSource) {}

  async list(userId: string, manager = this.database.manager): Promise<WrappedKey[]> {
    const keys = await manager.find(DataKeyEntity, {
      where: { userId },
      order: { createdAt: 'ASC', keyId: 'ASC' },
    });
    return keys.map(({ keyId, passwordWrap }) => ({ keyId, passwordWrap }));
  }

  /** The ring only grows: a key that is already there stays as it is. */
  add(userId: string, keys: WrappedKey[]): Promise<WrappedKey[]> {
    return this.database.transaction(async (manager) => {
      const rows = keys.map((key) => ({ ...key, userId }));
      await manager.createQueryBuilder().insert().into(DataKeyEntity).values(rows).orIgnore().execute();
      const ring = await this.list(userId, manager);
      if (ring.length > ACCOUNT_LIMITS.dataKeys) throw new Refusal('invalid', { keys: 'too_many' });
      return ring;
    });
  }
}
