import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import * as argon2 from 'argon2';
import { Repository, type EntityManager } from 'typeorm';
import type { Caller } from '../access/access';
import { Refusal } from '../http/refusal';
import { RateLimits, type Rate } from '../limits/rate-limits';
import { lockMember } from '../profiles/lock-member';
import { randomToken } from '../sessions/secrets';
import { Attempts, GUESSES, type Asker } from './attempts';
import { LoginEntity } from './login.entity';

// Per session, so that a stolen one cannot use up the tries of the member's own devices.
const SESSION_GUESSES: Rate = { name: 'guess.session', most: 10, minutes: 60 };

// OWASP's minimum for Argon2id. The device has already stretched the password with scrypt.
export const hashCredential = (credential: string) =>
  argon2.hash(credential, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

const wrongPassword = () => new Refusal('invalid', { password: 'wrong_password' });

/** Every check of a password. Only wrong ones count against the limits. */
@Injectable()
export class PasswordsService {
  /** Checked when an address has no account, so that the answer takes as long as when it has one. */
  private readonly decoyHash = hashCredential(randomToken());

  constructor(
    @InjectRepository(LoginEntity) private readonly logins: Repository<LoginEntity>,
    private readonly attempts: Attempts,
    private readonly rates: RateLimits,
  ) {}

  async checkSignIn(asker: Asker, credential: string): Promise<LoginEntity> {
    const login = await this.logins.findOneBy({ email: asker.email });
    const giveBack = await this.attempts.take(GUESSES, asker, login);
    const matches = await argon2.verify(login?.credentialHash ?? (await this.decoyHash), credential);
    if (!login || !matches) throw new Refusal('invalid', { password: 'wrong_sign_in' });
    await giveBack();
    return login;
  }

  async checkCaller({ userId, sessionId }: Caller, credential: string): Promise<LoginEntity> {
    await this.rates.take(SESSION_GUESSES, sessionId);
    const login = await this.logins.findOneBy({ userId });
    if (!login || !(await argon2.verify(login.credentialHash, credential))) throw wrongPassword();
    await this.rates.giveBack(SESSION_GUESSES, sessionId);
    return login;
  }

  /** Runs `work` in a transaction, unless the password has changed since `login` was checked. */
  whileCurrent<Result>(
    { userId, credentialHash }: LoginEntity,
    work: (manager: EntityManager) => Promise<Result>,
  ) {
    return this.logins.manager.transaction(async (manager) => {
      await lockMember(manager, userId);
      if (!(await manager.existsBy(LoginEntity, { userId, credentialHash }))) throw wrongPassword();
      return work(manager);
    });
  }
}
