import { Inject, Injectable } from '@nestjs/common';
import { networkOf, RateLimits, type Rate } from '../limits/rate-limits';
import { hashToken, keyedHash, randomToken } from '../sessions/secrets';
import { SETTINGS, type Settings } from '../settings/settings';
import type { LoginEntity } from './login.entity';

const DAY = 24 * 60;

interface Rules {
  /** One network, on any addresses. */
  perNetwork: Rate;
  /** One network or known device, on one address. */
  perAsker: Rate;
  /** Everyone together, on one address. Passing it refuses nobody: it brings in `underSiege`. */
  perAddress: Rate;
  underSiege: Rate;
}

export const GUESSES: Rules = {
  perNetwork: { name: 'guess.network', most: 100, minutes: 15 },
  perAsker: { name: 'guess.asker', most: 10, minutes: 15 },
  perAddress: { name: 'guess.address', most: 50, minutes: DAY },
  underSiege: { name: 'guess.siege', most: 3, minutes: 6 * 60 },
};

export const CODE_REQUESTS: Rules = {
  perNetwork: { name: 'code.network', most: 60, minutes: 60 },
  perAsker: { name: 'code.asker', most: 5, minutes: 60 },
  perAddress: { name: 'code.address', most: 10, minutes: DAY },
  underSiege: { name: 'code.siege', most: 2, minutes: DAY },
};

/** Many mail services deliver `l.uz+1@` to `luz@`, so such spellings share their tries. */
const mailboxOf = (email: string) => email.replace(/\+.*(?=@)|\.(?=.*@)/g, '');

export interface Asker {
  email: string;
  ip: string;
  devicePass?: string;
}

/**
 * Limits on what anyone may try against an address. No counter that everyone shares can refuse, so a stranger
 * uses up only their own network's tries, and a device that has signed in before does not even share those.
 */
@Injectable()
export class Attempts {
  constructor(
    private readonly rates: RateLimits,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Counts one try, or refuses. Resolves with a way to give the try back. */
  async take(rules: Rules, { email, ip, devicePass }: Asker, login: LoginEntity | null) {
    const taken: Parameters<RateLimits['take']>[] = [];
    const take: RateLimits['take'] = async (...use) => {
      await this.rates.take(...use);
      taken.push(use);
    };

    if (login && devicePass && this.isGenuine(devicePass, login)) {
      await take(rules.perAsker, devicePass);
    } else {
      const network = networkOf(ip);
      const mailbox = mailboxOf(email);
      await take(rules.perNetwork, network);
      await take(rules.perAsker, network, mailbox);
      if (await this.rates.allows(rules.perAddress, mailbox)) taken.push([rules.perAddress, mailbox]);
      else await take(rules.underSiege, network, mailbox);
    }
    return () => Promise.all(taken.map((use) => this.rates.giveBack(...use)));
  }

  /** Names nobody, opens nothing, and lapses when the password changes. */
  passFor({ credentialHash }: LoginEntity, serial = randomToken()) {
    return `${serial}.${keyedHash(this.settings.SERVER_SECRET, 'pass', serial, credentialHash)}`;
  }

  private isGenuine(pass: string, login: LoginEntity) {
    // Hashes are compared, so that the time taken says nothing about the right pass.
    return hashToken(pass) === hashToken(this.passFor(login, pass.split('.')[0]));
  }
}
