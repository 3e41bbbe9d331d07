import { Injectable } from '@nestjs/common';
import { COMMUNITY_LIMITS } from '@remanso/core/community';
import type { EntityManager } from 'typeorm';
import type { Caller } from '../access/access';
import { Refusal } from '../http/refusal';
import { DailyLimits } from '../limits/daily-limits';

const PER_DAY = {
  story: COMMUNITY_LIMITS.storiesPerDay,
  reply: COMMUNITY_LIMITS.repliesPerDay,
  report: COMMUNITY_LIMITS.reportsPerDay,
  worry: COMMUNITY_LIMITS.worriesPerDay,
};

@Injectable()
export class Allowances {
  constructor(private readonly limits: DailyLimits) {}

  /** Counts one use with the transaction, or refuses and so undoes it. */
  async spend(manager: EntityManager, caller: Caller, name: keyof typeof PER_DAY) {
    const isAllowed = await this.limits.take({ name, perDay: PER_DAY[name] }, caller, manager);
    if (!isAllowed) throw new Refusal(`${name}_limit`);
  }
}
