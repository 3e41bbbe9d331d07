import { tz } from '@date-fns/tz';
import { Injectable } from '@nestjs/common';
import { addDays, startOfDay } from 'date-fns';
import { DataSource } from 'typeorm';
import type { Caller } from '../access/access';

export interface Allowance {
  name: string;
  perDay: number;
}

/** Allowances per calendar day in the member's zone. They have their own counters, so deleting wins nothing. */
@Injectable()
export class DailyLimits {
  constructor(private readonly database: DataSource) {}

  /** Counts one use and says whether it was allowed. Pass a transaction's manager to count only if it commits. */
  async take({ name, perDay }: Allowance, caller: Caller, manager = this.database.manager): Promise<boolean> {
    const nextMidnight = startOfDay(addDays(new Date(), 1, { in: tz(caller.timeZone) }));
    // A running day keeps its end, and the first day in a new zone lasts 24 hours or more.
    const taken = await manager.query<unknown[]>(
      `INSERT INTO daily_counters AS c VALUES ($1, $2, 1, $3, $4)
       ON CONFLICT (user_id, name) DO UPDATE SET
         used = CASE WHEN c.resets_at > now() THEN c.used + 1 ELSE 1 END,
         time_zone = CASE WHEN c.resets_at > now() THEN c.time_zone ELSE EXCLUDED.time_zone END,
         resets_at = CASE
           WHEN c.resets_at > now() THEN c.resets_at
           WHEN c.time_zone = EXCLUDED.time_zone THEN EXCLUDED.resets_at
           ELSE greatest(EXCLUDED.resets_at, c.resets_at + interval '24 hours') END
       WHERE c.resets_at <= now() OR c.used < $5
       RETURNING 1`,
      [caller.userId, name, caller.timeZone, new Date(nextMidnight.getTime()), perDay],
    );
    return taken.length > 0;
  }

  async isSpent({ name, perDay }: Allowance, caller: Caller): Promise<boolean> {
    const spent = await this.database.query<unknown[]>(
      'SELECT FROM daily_counters WHERE user_id = $1 AND name = $2 AND used >= $3 AND resets_at > now()',
      [caller.userId, name, perDay],
    );
    return spent.length > 0;
  }
}
