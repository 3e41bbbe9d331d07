import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  communityPageQuery,
  queueQuery,
  verdictRequest,
  type CommunityPageQuery,
  type QueueQuery,
  type VerdictRequest,
} from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { NotSuspended } from '../access/not-suspended';
import { PathId } from '../http/path-id';
import { HistoryService } from './history.service';
import { QueueService } from './queue.service';
import { VerdictsService } from './verdicts.service';

@Controller('moderation')
@Access('moderator')
@NotSuspended()
export class QueueController {
  constructor(
    private readonly queue: QueueService,
    private readonly verdicts: VerdictsService,
    private readonly history: HistoryService,
  ) {}

  @Get('queue')
  list(@CurrentCaller() caller: Caller, @Query({ schema: queueQuery }) { after }: QueueQuery) {
    return this.queue.list(caller.userId, after);
  }

  @Get('waiting')
  waiting() {
    return this.queue.waiting();
  }

  @Post('items/:id/hide')
  @HttpCode(204)
  hide(
    @CurrentCaller() caller: Caller,
    @PathId() id: string,
    @Body({ schema: verdictRequest('hide') }) request: VerdictRequest,
  ) {
    return this.verdicts.rule(caller.userId, id, 'hidden', request);
  }

  /** Restores a hidden item, or keeps one that is still visible. */
  @Post('items/:id/restore')
  @HttpCode(204)
  restore(
    @CurrentCaller() caller: Caller,
    @PathId() id: string,
    @Body({ schema: verdictRequest('restore') }) request: VerdictRequest,
  ) {
    return this.verdicts.rule(caller.userId, id, 'visible', request);
  }

  @Get('history')
  listHistory(
    @CurrentCaller() caller: Caller,
    @Query({ schema: communityPageQuery }) { after }: CommunityPageQuery,
  ) {
    return this.history.list(caller.userId, after);
  }
}
