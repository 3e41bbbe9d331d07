import { Inject, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DataSource } from 'typeorm';
import { LOGGER, type Logger } from '../logging/logger';

/** When a row of each table is of no more use. */
const ENDS_AT = {
  email_codes: 'expires_at',
  sessions: 'expires_at',
  provider_flows: 'expires_at',
  provider_tickets: 'expires_at',
  revocations: 'expires_at',
  turn_locks: 'expires_at',
  counted_turns: 'expires_at',
  rate_counters: 'resets_at',
  // A change of zone is measured from the end of the day before.
  daily_counters: `resets_at + interval '1 day'`,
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
    for (const [table, end] of Object.entries(ENDS_AT)) {
      await this.database
        .query(`DELETE FROM ${table} WHERE ${end} < now()`)
        .catch((err: unknown) => this.logger.error({ err, table }, 'clean-up failed'));
    }
  }
}
