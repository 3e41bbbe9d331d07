import { randomInt, randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { ACCOUNT_LIMITS } from '@remanso/core/account';
import type { CodeChallenge, CodeRequest, MailedCode } from '@remanso/core/contracts';
import type { Language } from '@remanso/core/languages';
import { addMinutes } from 'date-fns';
import { LessThan, MoreThan, Repository } from 'typeorm';
import { Refusal } from '../http/refusal';
import { RateLimits, type Rate } from '../limits/rate-limits';
import { LETTERS } from '../mail/letters';
import { Mailer } from '../mail/mailer';
import { keyedHash } from '../sessions/secrets';
import { SETTINGS, type Settings } from '../settings/settings';
import { ProfileEntity } from '../profiles/profile.entity';
import { Attempts, CODE_REQUESTS } from './attempts';
import { EmailCodeEntity, type CodePurpose } from './email-code.entity';
import { LoginEntity } from './login.entity';

const { codeDigits, longCodeDigits, codeMinutes, codeTries } = ACCOUNT_LIMITS;

// Both are per address, whoever asks, so neither may refuse. Past the first, codes are too long to guess.
// Past the second, a request is answered by the mail that is already there, while its code has time left.
const SHORT_CODES: Rate = { name: 'code.short', most: 6, minutes: 7 * 24 * 60 };
const MAILS: Rate = { name: 'code.mail', most: 10, minutes: 24 * 60 };
const MINUTES_TO_TYPE = 2;

export const wrongCode = () => new Refusal('invalid', { code: 'wrong_code' });

function letterFor(purpose: CodePurpose, isRegistered: boolean, language: Language, code: string) {
  const letters = LETTERS[language];
  if (purpose === 'reset') return isRegistered ? letters.resetCode(code) : letters.notRegistered;
  return isRegistered ? letters.alreadyRegistered : letters.code(code);
}

@Injectable()
export class EmailCodesService {
  constructor(
    @InjectRepository(EmailCodeEntity) private readonly codes: Repository<EmailCodeEntity>,
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly attempts: Attempts,
    private readonly rates: RateLimits,
    private readonly mailer: Mailer,
  ) {}

  /** Answers alike for every address. Only the mailbox's owner learns whether it has an account. */
  async send(purpose: CodePurpose, request: CodeRequest, ip: string): Promise<CodeChallenge> {
    const { email } = request;
    const { manager } = this.codes;
    const login = await manager.findOneBy(LoginEntity, { email });
    await this.attempts.take(CODE_REQUESTS, { ...request, ip }, login);

    const id = randomUUID();
    const mailed = (await this.rates.allows(MAILS, email)) ? null : await this.lastMailed(purpose, email);
    if (mailed) {
      await this.codes.insert({ ...mailed, id, tries: 0 });
      return { challengeId: id };
    }

    const isLong = !(await this.rates.allows(SHORT_CODES, email));
    const digits = isLong ? longCodeDigits : codeDigits;
    const code = String(randomInt(10 ** digits)).padStart(digits, '0');
    // Looked up for an unknown address too, which then takes just as long.
    const profile = await manager.findOneBy(ProfileEntity, { id: login?.userId ?? id });
    await this.mailer.send(email, letterFor(purpose, login !== null, (profile ?? request).language, code));
    const expiresAt = addMinutes(new Date(), codeMinutes);
    await this.codes.insert({ id, email, purpose, codeHash: this.hash(email, code), isLong, expiresAt });
    return { challengeId: id };
  }

  /** Spends the code and returns the address it proves. The try is counted first, so parallel guesses count too. */
  async redeem(purpose: CodePurpose, { challengeId: id, code }: MailedCode): Promise<string> {
    const live = { id, purpose, tries: LessThan(codeTries), expiresAt: MoreThan(new Date()) };
    if (!(await this.codes.increment(live, 'tries', 1)).affected) throw wrongCode();

    const row = await this.codes.findOneBy({ id });
    if (!row || row.codeHash !== this.hash(row.email, code)) throw wrongCode();
    if (!(await this.codes.delete({ email: row.email, purpose })).affected) throw wrongCode();
    return row.email;
  }

  private lastMailed(purpose: CodePurpose, email: string) {
    return this.codes.findOne({
      where: { email, purpose, isLong: true, expiresAt: MoreThan(addMinutes(new Date(), MINUTES_TO_TYPE)) },
      order: { expiresAt: 'DESC' },
    });
  }

  private hash(email: string, code: string) {
    return keyedHash(this.settings.SERVER_SECRET, 'code', email, code);
  }
}
