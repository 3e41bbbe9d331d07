import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { Profile, ProfileChanges } from '@remanso/core/contracts';
import { Repository, type EntityManager } from 'typeorm';
import { insertOnce } from '../database/once';
import { queryPrepared } from '../database/prepared';
import { Refusal } from '../http/refusal';
import { randomAlias } from './alias';
import { ProfileEntity } from './profile.entity';

export type NewProfile = Pick<ProfileEntity, 'language' | 'country' | 'timeZone' | 'consentVersion'>;

@Injectable()
export class ProfilesService {
  constructor(@InjectRepository(ProfileEntity) private readonly profiles: Repository<ProfileEntity>) {}

  /** Returns the new member's id. */
  async create(manager: EntityManager, { language, country, timeZone, consentVersion }: NewProfile) {
    const id = randomUUID();
    for (let collisions = 0; ; collisions++) {
      const profile = { id, alias: randomAlias(collisions), language, country, timeZone, consentVersion };
      if (await insertOnce(manager, ProfileEntity, profile)) return id;
    }
  }

  async get(userId: string): Promise<Profile> {
    const [row] = await queryPrepared<Omit<Profile, 'createdAt'> & { createdAt: Date }>(
      this.profiles.manager,
      `SELECT id, email, alias, role, suspended, language, country, time_zone AS "timeZone",
              reminder_on AS "reminderOn", reminder_time AS "reminderTime", created_at AS "createdAt"
       FROM profiles LEFT JOIN logins ON user_id = id WHERE id = $1`,
      [userId],
    );
    if (!row) throw new Refusal('unauthenticated');
    return { ...row, createdAt: row.createdAt.toISOString() };
  }

  async change(userId: string, changes: ProfileChanges): Promise<Profile> {
    if (Object.keys(changes).length > 0) await this.profiles.update({ id: userId }, changes);
    return this.get(userId);
  }
}
