import { Body, Controller, Delete, HttpCode, Post, Put } from '@nestjs/common';
import { postReportRequest, type PostReportRequest } from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { NotSuspended } from '../access/not-suspended';
import { PathId } from '../http/path-id';
import { BlocksService } from './blocks.service';
import { PostingService } from './posting.service';
import { ReactionsService } from './reactions.service';

/** What works alike on a story and on a reply. */
@Controller('community/items/:id')
@Access('member')
export class ItemsController {
  constructor(
    private readonly posting: PostingService,
    private readonly reactions: ReactionsService,
    private readonly blocks: BlocksService,
  ) {}

  @Delete()
  @HttpCode(204)
  delete(@CurrentCaller() caller: Caller, @PathId() id: string) {
    return this.posting.delete(caller.userId, id);
  }

  @Put('support')
  @NotSuspended()
  support(@CurrentCaller() caller: Caller, @PathId() id: string) {
    return this.reactions.setSupport(caller.userId, id, true);
  }

  @Delete('support')
  withdrawSupport(@CurrentCaller() caller: Caller, @PathId() id: string) {
    return this.reactions.setSupport(caller.userId, id, false);
  }

  @Post('report')
  @HttpCode(204)
  @NotSuspended()
  report(
    @CurrentCaller() caller: Caller,
    @PathId() id: string,
    @Body({ schema: postReportRequest }) { reason }: PostReportRequest,
  ) {
    return this.reactions.report(caller, id, reason);
  }

  @Post('worry')
  @HttpCode(204)
  worry(@CurrentCaller() caller: Caller, @PathId() id: string) {
    return this.reactions.worry(caller, id);
  }

  @Post('block')
  @HttpCode(204)
  block(@CurrentCaller() caller: Caller, @PathId() id: string) {
    return this.blocks.blockAuthor(caller.userId, id);
  }
}
