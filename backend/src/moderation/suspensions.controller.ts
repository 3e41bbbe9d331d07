import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  communityPageQuery,
  rulingRequest,
  type CommunityPageQuery,
  type RulingRequest,
} from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { NotSuspended } from '../access/not-suspended';
import { PathId } from '../http/path-id';
import { SuspensionsService } from './suspensions.service';

@Controller('moderation')
@Access('moderator')
@NotSuspended()
export class SuspensionsController {
  constructor(private readonly suspensions: SuspensionsService) {}

  @Get('suspensions')
  list(@Query({ schema: communityPageQuery }) { after }: CommunityPageQuery) {
    return this.suspensions.list(after);
  }

  @Post('items/:id/suspend')
  @HttpCode(204)
  suspendAuthor(
    @CurrentCaller() caller: Caller,
    @PathId() id: string,
    @Body({ schema: rulingRequest('suspend') }) { reason }: RulingRequest,
  ) {
    return this.suspensions.suspendAuthor(caller, id, reason);
  }

  @Post('reports/:id/suspend')
  @HttpCode(204)
  suspendSender(
    @CurrentCaller() caller: Caller,
    @PathId() id: string,
    @Body({ schema: rulingRequest('suspend_sender') }) { reason }: RulingRequest,
  ) {
    return this.suspensions.suspendSender(caller, id, reason);
  }

  @Post('suspensions/:id/lift')
  @HttpCode(204)
  lift(
    @CurrentCaller() caller: Caller,
    @PathId() id: string,
    @Body({ schema: rulingRequest('lift') }) { reason }: RulingRequest,
  ) {
    return this.suspensions.lift(caller, id, reason);
  }
}
