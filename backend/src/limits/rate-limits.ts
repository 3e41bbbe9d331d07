import { Inject, Injectable } from '@nestjs/common';
import ipaddr from 'ipaddr.js';
import { DataSource } from 'typeorm';
import { Refusal } from '../http/refusal';
import { keyedHash } from '../sessions/secrets';
import { SETTINGS, type Settings } from '../settings/settings';

export interface Rate {
  name: string;
  most: number;
  minutes: number;
}

/** What one subscriber holds: an IPv4 address, or a /56 of IPv6. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 7).join('.');
}

/** Fixed windows counted in PostgreSQL, so they hold across server processes. */
@Injectable()
export class RateLimits {
  constructor(
    private readonly database: DataSource,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Counts one use by `who` (addresses are stored only as a keyed hash), or refuses. */
  async take(rate: Rate, ...who: string[]) {
    if (!(await this.allows(rate, ...who))) throw new Refusal('rate_limited');
  }

  /** Counts one use, and says whether it was within the rate. */
  async allows({ name, most, minutes }: Rate, ...who: string[]): Promise<boolean> {
    const taken = await this.database.query<unknown[]>(
      `INSERT INTO rate_counters AS c VALUES ($1, 1, now() + make_interval(mins => $2))
       ON CONFLICT (key_hash) DO UPDATE SET
         used = CASE WHEN c.resets_at <= now() THEN 1 ELSE c.used + 1 END,
         resets_at = CASE WHEN c.resets_at <= now() THEN EXCLUDED.resets_at ELSE c.resets_at END
       WHERE c.resets_at <= now() OR c.used < $3
       RETURNING 1`,
      [this.keyOf(name, who), minutes, most],
    );
    return taken.length > 0;
  }

  /** Returns a use that turned out to be harmless. */
  async giveBack({ name }: Rate, ...who: string[]) {
    await this.database.query('UPDATE rate_counters SET used = used - 1 WHERE key_hash = $1 AND used > 0', [
      this.keyOf(name, who),
    ]);
  }

  private keyOf(name: string, who: string[]) {
    return keyedHash(this.settings.SERVER_SECRET, name, ...who);
  }
}
