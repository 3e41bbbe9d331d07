import { Controller, Delete, Get, HttpCode, Put, Query } from '@nestjs/common';
import { myPostsQuery, type MyPostsQuery } from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { PathId } from '../http/path-id';
import { BlocksService } from './blocks.service';
import { ExportService } from './export.service';
import { ReadingService } from './reading.service';
import { StandingService } from './standing.service';

/** A member's own side of the community. All of it stays open during a suspension. */
@Controller('community')
@Access('member')
export class MemberController {
  constructor(
    private readonly standing: StandingService,
    private readonly reading: ReadingService,
    private readonly blocks: BlocksService,
    private readonly exports: ExportService,
  ) {}

  @Get('standing')
  getStanding(@CurrentCaller() caller: Caller) {
    return this.standing.of(caller);
  }

  @Put('rules-acceptance')
  @HttpCode(204)
  acceptRules(@CurrentCaller() caller: Caller) {
    return this.standing.acceptRules(caller.userId);
  }

  @Delete('notices/:id')
  @HttpCode(204)
  acknowledge(@CurrentCaller() caller: Caller, @PathId() id: string) {
    return this.standing.acknowledge(caller.userId, id);
  }

  @Get('mine')
  mine(@CurrentCaller() caller: Caller, @Query({ schema: myPostsQuery }) query: MyPostsQuery) {
    return this.reading.mine(caller.userId, query);
  }

  @Get('blocks')
  listBlocks(@CurrentCaller() caller: Caller) {
    return this.blocks.list(caller.userId);
  }

  @Delete('blocks/:id')
  @HttpCode(204)
  unblock(@CurrentCaller() caller: Caller, @PathId() id: string) {
    return this.blocks.undo(caller.userId, id);
  }

  @Get('export')
  export(@CurrentCaller() caller: Caller) {
    return this.exports.of(caller.userId);
  }
}
