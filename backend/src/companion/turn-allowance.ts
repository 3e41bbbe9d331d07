import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { COMPANION_LIMITS } from '@remanso/core/companion';
import type { CompanionStatus, UserMessageFrame } from '@remanso/core/contracts';
import { addDays } from 'date-fns';
import { MoreThan, Repository } from 'typeorm';
import type { Caller } from '../access/access';
import { DailyLimits, type Allowance } from '../limits/daily-limits';
import { hashToken } from '../sessions/secrets';
import { SETTINGS, type Settings } from '../settings/settings';
import { CountedTurnEntity } from './counted-turn.entity';

const MESSAGES: Allowance = { name: 'companion', perDay: COMPANION_LIMITS.messagesPerDay };

const keyOf = ({ userId }: Caller, { turnId, text }: UserMessageFrame) => ({
  userId,
  fingerprint: hashToken(turnId + text),
});

const freeRetryOf = (caller: Caller, message: UserMessageFrame) => ({
  ...keyOf(caller, message),
  retriesLeft: MoreThan(0),
  expiresAt: MoreThan(new Date()),
});

/**
 * Who may have a turn. A turn is counted when it ends, under the member's lock,
 * so one that fails or dies with its process leaves nothing to give back.
 */
@Injectable()
export class TurnAllowance {
  constructor(
    @InjectRepository(CountedTurnEntity) private readonly counted: Repository<CountedTurnEntity>,
    private readonly limits: DailyLimits,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async stateOf(caller: Caller): Promise<CompanionStatus['state']> {
    if (this.settings.COMPANION_OFF_COUNTRIES.includes(caller.country)) return 'off';
    return (await this.limits.isSpent(MESSAGES, caller)) ? 'limit' : 'open';
  }

  isFreeRetry(caller: Caller, message: UserMessageFrame) {
    return this.counted.existsBy(freeRetryOf(caller, message));
  }

  count(caller: Caller, message: UserMessageFrame) {
    return this.counted.manager.transaction(async (manager) => {
      const counted = manager.withRepository(this.counted);
      const retried = await counted.decrement(freeRetryOf(caller, message), 'retriesLeft', 1);
      if (retried.affected) return;

      const expiresAt = addDays(new Date(), 1);
      await this.limits.take(MESSAGES, caller, manager);
      await counted.upsert(
        { ...keyOf(caller, message), retriesLeft: COMPANION_LIMITS.freeRetries, expiresAt },
        ['userId', 'fingerprint'],
      );
    });
  }
}
