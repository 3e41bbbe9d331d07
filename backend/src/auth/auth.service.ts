import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type {
  CodeChallenge,
  CodeRequest,
  SignedIn,
  SignInRequest,
  SignUpRequest,
} from '@remanso/core/contracts';
import * as argon2 from 'argon2';
import { Repository } from 'typeorm';
import { Refusal } from '../http/refusal';
import { KeysService } from '../keys/keys.service';
import { RateLimits, type Rate } from '../limits/rate-limits';
import { LETTERS } from '../mail/letters';
import { Mailer } from '../mail/mailer';
import { ProfilesService, type NewProfile } from '../profiles/profiles.service';
import { randomToken } from '../sessions/secrets';
import { SessionsService } from '../sessions/sessions.service';
import { EmailCodesService, wrongCode } from './email-codes.service';
import { LoginEntity } from './login.entity';

// Counted per network address and e-mail together, so a stranger uses up only their own tries.
const SIGN_INS: Rate = { name: 'sign-in', most: 10, minutes: 15 };
const MAILS: Rate = { name: 'mail', most: 5, minutes: 60 };

// OWASP's minimum for Argon2id. The device has already stretched the password with scrypt.
const hashCredential = (credential: string) =>
  argon2.hash(credential, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

@Injectable()
export class AuthService {
  /** Checked when an address has no account, so that the answer takes as long as when it has one. */
  private readonly decoyHash = hashCredential(randomToken());

  constructor(
    @InjectRepository(LoginEntity) private readonly logins: Repository<LoginEntity>,
    private readonly codes: EmailCodesService,
    private readonly sessions: SessionsService,
    private readonly profiles: ProfilesService,
    private readonly keys: KeysService,
    private readonly mailer: Mailer,
    private readonly rates: RateLimits,
  ) {}

  /** Answers alike for every address. Only the mailbox's owner learns whether it has an account. */
  async sendSignUpCode({ email, language }: CodeRequest, ip: string): Promise<CodeChallenge> {
    await this.rates.take(MAILS, ip, email);
    const { challengeId, code } = await this.codes.issue(email);
    const letters = LETTERS[language];
    await this.mailer.send(
      email,
      (await this.logins.existsBy({ email })) ? letters.alreadyRegistered : letters.code(code),
    );
    return { challengeId };
  }

  async signUp(request: SignUpRequest): Promise<SignedIn> {
    const email = await this.codes.redeem(request.challengeId, request.code);
    return this.admit(await this.register(email, request.credential, request));
  }

  /** Creates the account of an address that has been proved, and returns the member's id. */
  async register(email: string, credential: string, profile: NewProfile): Promise<string> {
    const credentialHash = await hashCredential(credential);
    return this.logins.manager.transaction(async (manager) => {
      const userId = await this.profiles.create(manager, profile);
      await manager
        .createQueryBuilder()
        .insert()
        .into(LoginEntity)
        .values({ userId, email, credentialHash })
        .orIgnore()
        .execute();
      if (!(await manager.existsBy(LoginEntity, { userId }))) throw wrongCode();
      return userId;
    });
  }

  async signIn({ email, credential }: SignInRequest, ip: string): Promise<SignedIn> {
    await this.rates.take(SIGN_INS, ip, email);
    const login = await this.logins.findOneBy({ email });
    const matches = await argon2.verify(login?.credentialHash ?? (await this.decoyHash), credential);
    if (!login || !matches) throw new Refusal('invalid', { password: 'wrong_sign_in' });
    return this.admit(login.userId);
  }

  private async admit(userId: string): Promise<SignedIn> {
    const [tokens, profile, keys] = await Promise.all([
      this.sessions.open(userId),
      this.profiles.get(userId),
      this.keys.list(userId),
    ]);
    return { tokens, profile, keys };
  }
}
