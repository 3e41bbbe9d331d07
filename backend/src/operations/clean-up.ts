import { Inject, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { ACCOUNT_LIMITS } from '@remanso/core/account';
import { DataSource } from 'typeorm';
import { LOGGER, type Logger } from '../logging/logger';

const EXPIRED = {
  email_codes: 'expires_at < now()',
  rate_counters: 'resets_at < now()',
  // Kept a day past its end, because a change of zone is measured from there.
  daily_counters: `resets_at < now() - interval '1 day'`,
  sessions: `refreshed_at < now() - interval '${ACCOUNT_LIMITS.sessionIdleDays} days'`,
};

/** Removes rows that no check accepts any more. Every process runs it, and running it twice does no harm. */
@Injectable()
export class CleanUp {
  constructor(
    private readonly database: DataSource,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  @Cron(CronExpression.EVERY_HOUR)
  async run() {
    for (const [table, expired] of Object.entries(EXPIRED)) {
      await this.database
        .query(`DELETE FROM ${table} WHERE ${expired}`)
        .catch((err: unknown) => this.logger.error({ err, table }, 'clean-up failed'));
    }
  }
}
