import { randomInt, randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { ACCOUNT_LIMITS } from '@remanso/core/account';
import { addMinutes } from 'date-fns';
import { LessThan, MoreThan, Repository } from 'typeorm';
import { Refusal } from '../http/refusal';
import { keyedHash } from '../sessions/secrets';
import { SETTINGS, type Settings } from '../settings/settings';
import { EmailCodeEntity } from './email-code.entity';

const { codeDigits, codeMinutes, codeTries } = ACCOUNT_LIMITS;

export const wrongCode = () => new Refusal('invalid', { code: 'wrong_code' });

@Injectable()
export class EmailCodesService {
  constructor(
    @InjectRepository(EmailCodeEntity) private readonly codes: Repository<EmailCodeEntity>,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async issue(email: string) {
    const id = randomUUID();
    const code = String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');
    await this.codes.insert({
      id,
      email,
      codeHash: this.hash(id, code),
      expiresAt: addMinutes(new Date(), codeMinutes),
    });
    return { challengeId: id, code };
  }

  /** Spends the code and returns the address it proves. The try is counted first, so parallel guesses count too. */
  async redeem(id: string, code: string): Promise<string> {
    const live = { id, tries: LessThan(codeTries), expiresAt: MoreThan(new Date()) };
    if (!(await this.codes.increment(live, 'tries', 1)).affected) throw wrongCode();

    const spent = await this.codes
      .createQueryBuilder()
      .delete()
      .where({ id, codeHash: this.hash(id, code) })
      .returning('email')
      .execute();
    const [row] = spent.raw as { email: string }[];
    if (!row) throw wrongCode();
    return row.email;
  }

  private hash(id: string, code: string) {
    return keyedHash(this.settings.SERVER_SECRET, 'code', id, code);
  }
}
