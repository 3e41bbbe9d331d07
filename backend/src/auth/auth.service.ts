import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { DeviceLabel, SignedIn, SignInRequest, SignUpRequest, Tokens } from '@remanso/core/contracts';
import { IsNull, Not, Repository } from 'typeorm';
import { insertOnce } from '../database/once';
import { KeysService } from '../keys/keys.service';
import { ProfilesService, type NewProfile } from '../profiles/profiles.service';
import { RecordEntity } from '../records/record.entity';
import { SessionsService } from '../sessions/sessions.service';
import { Attempts } from './attempts';
import { EmailCodesService, wrongCode } from './email-codes.service';
import { LoginEntity } from './login.entity';
import { hashCredential, PasswordsService } from './passwords.service';

@Injectable()
export class AuthService {
  constructor(
    @InjectRepository(LoginEntity) private readonly logins: Repository<LoginEntity>,
    private readonly codes: EmailCodesService,
    private readonly passwords: PasswordsService,
    private readonly attempts: Attempts,
    private readonly sessions: SessionsService,
    private readonly profiles: ProfilesService,
    private readonly keys: KeysService,
  ) {}

  async signUp(request: SignUpRequest): Promise<SignedIn> {
    const email = await this.codes.redeem('sign-up', request);
    const userId = await this.register(email, request.credential, request);
    return this.admit(await this.logins.findOneByOrFail({ userId }), request.device);
  }

  /** Creates the account of an address that has been proved, and returns the member's id. */
  async register(email: string, credential: string, profile: NewProfile): Promise<string> {
    const credentialHash = await hashCredential(credential);
    return this.logins.manager.transaction(async (manager) => {
      const userId = await this.profiles.create(manager, profile);
      if (!(await insertOnce(manager, LoginEntity, { userId, email, credentialHash }))) throw wrongCode();
      return userId;
    });
  }

  async signIn(request: SignInRequest, ip: string): Promise<SignedIn> {
    const login = await this.passwords.checkSignIn({ ...request, ip }, request.credential);
    return this.admit(login, request.device);
  }

  /** Opens a session for a password that has just been checked or set. */
  async admit(login: LoginEntity, device?: DeviceLabel): Promise<SignedIn> {
    const { userId } = login;
    const tokens = await this.passwords.whileCurrent(login, (manager) =>
      this.sessions.open(userId, device, manager),
    );
    return { ...(await this.welcome(userId, tokens)), devicePass: this.attempts.passFor(login) };
  }

  /** All that a device needs to begin a session. */
  async welcome(userId: string, tokens: Tokens): Promise<SignedIn> {
    const [profile, keys, hasSealedRecords] = await Promise.all([
      this.profiles.get(userId),
      this.keys.list(userId),
      this.logins.manager.existsBy(RecordEntity, { userId, sealed: Not(IsNull()) }),
    ]);
    return { tokens, profile, keys, hasSealedRecords };
  }
}
