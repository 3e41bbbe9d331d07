import { hash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { ACCOUNT_LIMITS } from '@remanso/core/account';
import type { ProviderTicket } from '@remanso/core/contracts';
import { addMinutes } from 'date-fns';
import { MoreThan, Repository } from 'typeorm';
import { takeOnce } from '../database/once';
import { Refusal } from '../http/refusal';
import { hashToken, randomToken } from '../sessions/secrets';
import { TicketEntity, type Person } from './provider.entities';

export const challengeOf = (verifier: string) => hash('sha512', verifier);

/** A ticket travels in a link that another app could catch, so it is worth nothing without its verifier. */
@Injectable()
export class TicketsService {
  constructor(@InjectRepository(TicketEntity) private readonly tickets: Repository<TicketEntity>) {}

  async issue(person: Person, challenge: string): Promise<string> {
    const ticket = randomToken();
    const expiresAt = addMinutes(new Date(), ACCOUNT_LIMITS.codeMinutes);
    await this.tickets.insert({ ...person, ticketHash: hashToken(ticket), challenge, expiresAt });
    return ticket;
  }

  async redeem({ ticket, verifier }: ProviderTicket): Promise<Person> {
    const row = await takeOnce(this.tickets, {
      ticketHash: hashToken(ticket),
      challenge: challengeOf(verifier),
      expiresAt: MoreThan(new Date()),
    });
    if (!row) throw new Refusal('provider_refused');
    const { provider, subject, email, grants } = row;
    return { provider, subject, email, grants };
  }
}
