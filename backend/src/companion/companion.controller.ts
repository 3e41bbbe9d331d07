import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { cardsShownRequest, type CardsShownRequest, type CompanionStatus } from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { RateLimits, type Rate } from '../limits/rate-limits';
import { CardCounts } from './card-counts';
import { TurnAllowance } from './turn-allowance';

const CARD_REPORTS: Rate = { name: 'companion-cards', most: 30, minutes: 60 };

@Controller('companion')
export class CompanionController {
  constructor(
    private readonly allowance: TurnAllowance,
    private readonly cards: CardCounts,
    private readonly rates: RateLimits,
  ) {}

  @Get('status')
  @Access('member')
  async status(@CurrentCaller() caller: Caller): Promise<CompanionStatus> {
    return { state: await this.allowance.stateOf(caller) };
  }

  /** Counts cards shown for drafts that could not be sent, which the socket never sees. */
  @Post('crisis-cards')
  @Access('member')
  @HttpCode(204)
  async addCards(
    @CurrentCaller() caller: Caller,
    @Body({ schema: cardsShownRequest }) { count }: CardsShownRequest,
  ) {
    await this.rates.take(CARD_REPORTS, caller.userId);
    await this.cards.add(count);
  }

  @Get('crisis-cards')
  @Access('admin')
  listCards() {
    return this.cards.list();
  }
}
