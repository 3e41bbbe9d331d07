import { Injectable } from '@nestjs/common';
import type { AuditAction, RoleChange, StaffMember } from '@remanso/core/contracts';
import type { Role } from '@remanso/core/roles';
import { normalizeEmail } from '@remanso/core/text';
import { DataSource, Not, type EntityManager } from 'typeorm';
import { AuditEntryEntity } from '../content/audit/audit-entry.entity';
import { inTurn } from '../database/in-turn';
import { Refusal } from '../http/refusal';
import { ProfileEntity } from '../profiles/profile.entity';

const profiles = (manager: EntityManager) => manager.createQueryBuilder(ProfileEntity, 'p');

const findByAlias = (manager: EntityManager, alias: string) =>
  profiles(manager).where('lower(p.alias) = lower(:alias)', { alias }).getOne();

const findByEmail = (manager: EntityManager, email: string) =>
  profiles(manager)
    .where('p.id = (SELECT user_id FROM logins WHERE email = :email)', { email: normalizeEmail(email) })
    .getOne();

async function assign(
  manager: EntityManager,
  member: ProfileEntity,
  role: Role,
  cause: { action: AuditAction; adminId?: string },
) {
  if (member.role === role) return;
  await manager.update(ProfileEntity, { id: member.id }, { role });
  await manager.insert(AuditEntryEntity, {
    ...cause,
    subject: 'staff',
    memberId: member.id,
    differences: [{ path: 'role', before: member.role, after: role }],
  });
}

@Injectable()
export class StaffService {
  constructor(private readonly database: DataSource) {}

  async list(): Promise<StaffMember[]> {
    const staff = await this.database.manager.find(ProfileEntity, {
      where: { role: Not('member') },
      order: { role: 'ASC', alias: 'ASC' },
    });
    return staff.map(({ alias, role }) => ({ alias, role }));
  }

  /** Changes take turns, so two admins who demote each other at once cannot both succeed. */
  changeRole(adminId: string, { alias, role }: RoleChange): Promise<StaffMember> {
    return inTurn(this.database, 'staff', async (manager) => {
      const isStillAdmin = await manager.existsBy(ProfileEntity, { id: adminId, role: 'admin' });
      if (!isStillAdmin) throw new Refusal('forbidden');
      const member = await findByAlias(manager, alias);
      if (!member) throw new Refusal('invalid', { alias: 'unknown_alias' });

      await assign(manager, member, role, { action: 'roleChanged', adminId });
      if (!(await manager.existsBy(ProfileEntity, { role: 'admin' }))) throw new Refusal('last_admin');
      return { alias: member.alias, role };
    });
  }

  /** For the operator's command. Gives the account's alias, or undefined when there is no such account. */
  promote(emailOrAlias: string) {
    return inTurn(this.database, 'staff', async (manager) => {
      const member = await (emailOrAlias.includes('@') ? findByEmail : findByAlias)(manager, emailOrAlias);
      if (member) await assign(manager, member, 'admin', { action: 'promotedByOperator' });
      return member?.alias;
    });
  }
}
