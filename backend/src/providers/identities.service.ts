import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { Provider } from '@remanso/core/account';
import type {
  DeviceLabel,
  LinkedProvider,
  Newcomer,
  ProviderSignIn,
  ProviderSignUp,
  ProviderTicket,
  SignedIn,
} from '@remanso/core/contracts';
import { Repository, type EntityManager } from 'typeorm';
import type { Caller } from '../access/access';
import { AuthService } from '../auth/auth.service';
import { LoginEntity } from '../auth/login.entity';
import { insertOnce } from '../database/once';
import { Refusal } from '../http/refusal';
import { lockMember } from '../profiles/lock-member';
import { ProfilesService } from '../profiles/profiles.service';
import { SessionsService } from '../sessions/sessions.service';
import { GrantsService } from './grants.service';
import { IdentityEntity, TicketEntity, type Person } from './provider.entities';
import { challengeOf, TicketsService } from './tickets.service';

/** Which account a Google or Apple identity opens. Provider and subject decide; an e-mail address never does. */
@Injectable()
export class IdentitiesService {
  constructor(
    @InjectRepository(IdentityEntity) private readonly identities: Repository<IdentityEntity>,
    private readonly tickets: TicketsService,
    private readonly grants: GrantsService,
    private readonly auth: AuthService,
    private readonly profiles: ProfilesService,
    private readonly sessions: SessionsService,
  ) {}

  async signIn(request: ProviderSignIn): Promise<SignedIn | Newcomer> {
    const person = await this.tickets.redeem(request);
    const userId = await this.recognise(person);
    if (userId) return this.admit(userId, request.device);

    const { email } = person;
    const isRegistered = email !== null && (await this.identities.manager.existsBy(LoginEntity, { email }));
    return {
      ticket: await this.tickets.issue(person, challengeOf(request.verifier)),
      registeredEmail: isRegistered ? email : null,
    };
  }

  async signUp(request: ProviderSignUp): Promise<SignedIn> {
    const person = await this.tickets.redeem(request);
    const userId = await this.identities.manager.transaction(async (manager) => {
      const created = await this.profiles.create(manager, request);
      await this.attach(manager, created, person);
      return created;
    });
    return this.admit(userId, request.device);
  }

  /** Refuses unless the ticket is for one of the caller's own identities. */
  async checkCaller({ userId }: Caller, ticket: ProviderTicket) {
    const owner = await this.recognise(await this.tickets.redeem(ticket));
    if (owner !== userId) throw new Refusal('provider_refused');
  }

  async list(userId: string): Promise<LinkedProvider[]> {
    const linked = await this.identities.find({ where: { userId }, order: { provider: 'ASC' } });
    return linked.map(({ provider, email }) => ({ provider, email }));
  }

  /** A link outlasts every session and password, so a session alone cannot make one. */
  async link(caller: Caller, ticket: ProviderTicket) {
    await this.sessions.requireFresh(caller);
    await this.attach(this.identities.manager, caller.userId, await this.tickets.redeem(ticket));
  }

  async unlink(caller: Caller, provider: Provider) {
    const { userId } = caller;
    await this.sessions.requireFresh(caller);
    await this.identities.manager.transaction(async (manager) => {
      await lockMember(manager, userId);
      await this.detach(manager, { userId, provider });
      const hasWayIn =
        (await manager.existsBy(LoginEntity, { userId })) ||
        (await manager.existsBy(IdentityEntity, { userId }));
      if (!hasWayIn) throw new Refusal('last_way_in');
    });
    void this.grants.revokeQueued();
  }

  /** Removes identities with their uncollected tickets, and queues their tokens to be revoked. */
  async detach(manager: EntityManager, which: { userId: string; provider?: Provider }) {
    const leaving = await manager.findBy(IdentityEntity, which);
    for (const { provider, subject } of leaving) await manager.delete(TicketEntity, { provider, subject });
    await this.grants.queue(manager, leaving);
    await manager.delete(IdentityEntity, which);
  }

  /** The member whom this person signs in as, if any. Their newest address and token are kept. */
  private async recognise({ provider, subject, email, grants }: Person) {
    const known = await this.identities.findOneBy({ provider, subject });
    if (!known) return undefined;
    await this.identities.update(
      { provider, subject },
      { email: email ?? known.email, grants: { ...known.grants, ...grants } },
    );
    return known.userId;
  }

  private async attach(manager: EntityManager, userId: string, person: Person) {
    const { provider, subject } = person;
    await insertOnce(manager, IdentityEntity, { ...person, userId });
    if (!(await manager.existsBy(IdentityEntity, { userId, provider, subject })))
      throw new Refusal('already_linked');
  }

  private async admit(userId: string, device?: DeviceLabel) {
    return this.auth.welcome(userId, await this.sessions.open(userId, device));
  }
}
