import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { MailedCode, PasswordChange, ResetRequest, SignedIn } from '@remanso/core/contracts';
import type { Language } from '@remanso/core/languages';
import { Repository, type EntityManager } from 'typeorm';
import type { Caller } from '../access/access';
import { KeysService } from '../keys/keys.service';
import { LETTERS } from '../mail/letters';
import { Mailer } from '../mail/mailer';
import { SessionsService } from '../sessions/sessions.service';
import { Attempts } from './attempts';
import { AuthService } from './auth.service';
import { EmailCodesService, wrongCode } from './email-codes.service';
import { LoginEntity } from './login.entity';
import { hashCredential, PasswordsService } from './passwords.service';

/** Resetting and changing a password. Either ends the member's other sessions, and neither removes a wrap. */
@Injectable()
export class NewPasswordService {
  constructor(
    @InjectRepository(LoginEntity) private readonly logins: Repository<LoginEntity>,
    private readonly auth: AuthService,
    private readonly codes: EmailCodesService,
    private readonly passwords: PasswordsService,
    private readonly attempts: Attempts,
    private readonly sessions: SessionsService,
    private readonly keys: KeysService,
    private readonly mailer: Mailer,
  ) {}

  async reset(request: ResetRequest): Promise<SignedIn> {
    const login = await this.loginProvedBy(request);
    const replaced = await this.replace(login, request.credential, (manager) =>
      this.sessions.endAll(manager, login.userId),
    );
    const signedIn = await this.auth.admit(replaced, request.device);
    await this.tellOwner(login, signedIn.profile.language);
    return signedIn;
  }

  /** The password and its wraps change in one transaction, so that no interruption can part them. */
  async change(
    caller: Caller,
    { proof, credential, keys }: PasswordChange,
  ): Promise<Pick<SignedIn, 'devicePass'>> {
    const login = await ('code' in proof
      ? this.loginProvedBy(proof)
      : this.passwords.checkCaller(caller, proof.credential));
    if (login.userId !== caller.userId) throw wrongCode();

    const replaced = await this.replace(login, credential, async (manager) => {
      await this.keys.store(manager, caller.userId, { keys }, 'password');
      await this.sessions.endAll(manager, caller.userId, caller.sessionId);
      await this.sessions.markFresh(caller, manager);
    });
    await this.tellOwner(login, caller.language);
    return { devicePass: this.attempts.passFor(replaced) };
  }

  private async loginProvedBy(code: MailedCode) {
    const login = await this.logins.findOneBy({ email: await this.codes.redeem('reset', code) });
    if (!login) throw wrongCode();
    return login;
  }

  private async replace(
    login: LoginEntity,
    credential: string,
    along: (manager: EntityManager) => Promise<void>,
  ) {
    const { userId } = login;
    const credentialHash = await hashCredential(credential);
    await this.passwords.whileCurrent(login, async (manager) => {
      await manager.update(LoginEntity, { userId }, { credentialHash });
      await this.keys.outdatePasswordWraps(manager, userId);
      await along(manager);
    });
    return { ...login, credentialHash };
  }

  /** The password has changed whether or not this arrives. The mailer logs a failure. */
  private tellOwner({ email }: LoginEntity, language: Language) {
    return this.mailer.send(email, LETTERS[language].passwordChanged).catch(() => undefined);
  }
}
