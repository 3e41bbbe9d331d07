import { Inject, Injectable } from '@nestjs/common';
import { COMPANION_LIMITS } from '@remanso/core/companion';
import type { TurnEnding } from '@remanso/core/contracts';
import { showsRisk } from '@remanso/core/risk/detect';
import type { Caller } from '../access/access';
import { Refusal } from '../http/refusal';
import { RateLimits, type Rate } from '../limits/rate-limits';
import { LOGGER, type Logger } from '../logging/logger';
import { CardCounts } from './card-counts';
import { ReplyTooLong } from './chat-model';
import { Replies } from './replies';
import type { Turn } from './turn';
import { TurnAllowance } from './turn-allowance';
import { TurnLocks } from './turn-locks';

/** Bounds the turns that the daily limit does not count: refused, failed, or stopped before their first word. */
const ATTEMPTS: Rate = { name: 'companion-attempts', most: 300, minutes: 60 };

@Injectable()
export class TurnsService {
  constructor(
    private readonly allowance: TurnAllowance,
    private readonly locks: TurnLocks,
    private readonly rates: RateLimits,
    private readonly replies: Replies,
    private readonly cards: CardCounts,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /** Never rejects. By the time it resolves, the member is free to start another turn. */
  async play(caller: Caller, turn: Turn): Promise<TurnEnding> {
    if (showsRisk(turn.message.text)) turn.mark('risk');
    const deadline = setTimeout(() => turn.abandon(), COMPANION_LIMITS.turnSeconds * 1000);
    try {
      await this.rates.take(ATTEMPTS, caller.userId);
      return await this.admit(caller, turn);
    } catch (err) {
      if (err instanceof Refusal) return { type: 'error', code: 'rate_limited' };
      this.logger.error({ err }, 'a turn failed');
      return { type: 'error', code: 'unavailable' };
    } finally {
      clearTimeout(deadline);
    }
  }

  private async admit(caller: Caller, turn: Turn): Promise<TurnEnding> {
    const release = await this.locks.acquire(caller.userId, () => turn.abandon());
    if (!release) return { type: 'error', code: 'busy' };
    try {
      const state = await this.allowance.stateOf(caller);
      if (state === 'off') return { type: 'error', code: 'turned_off' };
      if (state === 'limit' && !(await this.allowance.isFreeRetry(caller, turn.message)))
        return { type: 'limit' };

      const ending = await this.answer(caller, turn);
      if (turn.reply) await this.allowance.count(caller, turn.message).catch(this.uncounted);
      return ending;
    } finally {
      await Promise.all([release(), this.countCard(turn)]);
    }
  }

  private async answer({ country }: Caller, turn: Turn): Promise<TurnEnding> {
    try {
      await this.replies.write(turn, country);
      return { type: 'done' };
    } catch (error) {
      if (turn.wasStopped || (error instanceof ReplyTooLong && turn.reply))
        return { type: 'done', isCutOff: true };
      throw error;
    }
  }

  private async countCard({ isAtRisk, message }: Turn) {
    if (isAtRisk && !message.isRetry) await this.cards.add(1).catch(this.uncounted);
  }

  /** The member already has their answer, so a count that fails does not fail the turn. */
  private readonly uncounted = (err: unknown) => this.logger.warn({ err }, 'a count was not stored');
}
