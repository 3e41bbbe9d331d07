import { Injectable } from '@nestjs/common';
import type { Confirmation, DeletionRequest } from '@remanso/core/contracts';
import { DataSource, In, type EntityManager } from 'typeorm';
import type { Caller } from '../access/access';
import { EmailCodeEntity } from '../auth/email-code.entity';
import { LoginEntity } from '../auth/login.entity';
import { PasswordsService } from '../auth/passwords.service';
import { forgetMember } from '../community/forget-member';
import { inTurn } from '../database/in-turn';
import { KeysService } from '../keys/keys.service';
import { lockMember } from '../profiles/lock-member';
import { ProfileEntity } from '../profiles/profile.entity';
import { GrantsService } from '../providers/grants.service';
import { IdentitiesService } from '../providers/identities.service';
import { IdentityEntity, TicketEntity } from '../providers/provider.entities';
import { DevicesService } from '../sessions/devices.service';
import { SessionsService } from '../sessions/sessions.service';

/** Codes and tickets name an address rather than a member, so no cascade reaches them. */
async function forgetAddresses(manager: EntityManager, userId: string) {
  const waysIn = [
    ...(await manager.findBy(LoginEntity, { userId })),
    ...(await manager.findBy(IdentityEntity, { userId })),
  ];
  const email = In(waysIn.flatMap((way) => way.email ?? []));
  await manager.delete(EmailCodeEntity, { email });
  await manager.delete(TicketEntity, { email });
}

@Injectable()
export class AccountService {
  constructor(
    private readonly database: DataSource,
    private readonly passwords: PasswordsService,
    private readonly identities: IdentitiesService,
    private readonly grants: GrantsService,
    private readonly sessions: SessionsService,
    private readonly devices: DevicesService,
    private readonly keys: KeysService,
  ) {}

  /** Counts as signing in again on this device. */
  async confirm(caller: Caller, { proof }: Confirmation) {
    if ('ticket' in proof) await this.identities.checkCaller(caller, proof);
    else await this.passwords.checkCaller(caller, proof.credential);
    await this.sessions.markFresh(caller);
  }

  /** A device of the member's shows that it holds their key, and so needs no password and no provider. */
  async delete(caller: Caller, { keyProofs }: DeletionRequest) {
    const { userId } = caller;
    if (!(await this.keys.recognises(userId, keyProofs))) await this.sessions.requireFresh(caller);

    // Two members who share threads or blocks would otherwise each wait for the other's rows.
    await inTurn(this.database, 'deletion', async (manager) => {
      // This lock also holds back new rows that refer to the member, so none slips in behind the clean-up.
      await lockMember(manager, userId, 'pessimistic_write');
      await forgetMember(manager, userId);
      await forgetAddresses(manager, userId);
      await this.identities.detach(manager, { userId });
      await this.devices.eraseAll(manager, userId);
      await manager.delete(ProfileEntity, { id: userId });
    });
    void this.grants.revokeQueued();
  }
}
