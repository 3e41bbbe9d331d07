import { Inject, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Refusal } from '../http/refusal';
import { keyedHash } from '../sessions/secrets';
import { SETTINGS, type Settings } from '../settings/settings';

export interface Rate {
  name: string;
  most: number;
  minutes: number;
}

/** Fixed windows counted in PostgreSQL, so they hold across server processes. */
@Injectable()
export class RateLimits {
  constructor(
    private readonly database: DataSource,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Counts one use by `who` (addresses are stored only as a keyed hash), or refuses. */
  async take({ name, most, minutes }: Rate, ...who: string[]) {
    const taken = await this.database.query<unknown[]>(
      `INSERT INTO rate_counters AS c VALUES ($1, 1, now() + make_interval(mins => $2))
       ON CONFLICT (key_hash) DO UPDATE SET
         used = CASE WHEN c.resets_at <= now() THEN 1 ELSE c.used + 1 END,
         resets_at = CASE WHEN c.resets_at <= now() THEN EXCLUDED.resets_at ELSE c.resets_at END
       WHERE c.resets_at <= now() OR c.used < $3
       RETURNING 1`,
      [keyedHash(this.settings.SERVER_SECRET, name, ...who), minutes, most],
    );
    if (taken.length === 0) throw new Refusal('rate_limited');
  }
}
