import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  communityPageQuery,
  companionReportRequest,
  rulingRequest,
  type CommunityPageQuery,
  type CompanionReportRequest,
  type RulingRequest,
} from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { NotSuspended } from '../access/not-suspended';
import { PathId } from '../http/path-id';
import { CompanionReportsService } from './companion-reports.service';

@Controller('moderation/companion-reports')
export class CompanionReportsController {
  constructor(private readonly reports: CompanionReportsService) {}

  @Post()
  @HttpCode(204)
  @Access('member')
  add(
    @CurrentCaller() caller: Caller,
    @Body({ schema: companionReportRequest }) report: CompanionReportRequest,
  ) {
    return this.reports.add(caller.userId, report);
  }

  @Get()
  @Access('moderator')
  @NotSuspended()
  list(@Query({ schema: communityPageQuery }) { after }: CommunityPageQuery) {
    return this.reports.list(after);
  }

  @Post(':id/review')
  @HttpCode(204)
  @Access('moderator')
  @NotSuspended()
  review(
    @CurrentCaller() caller: Caller,
    @PathId() id: string,
    @Body({ schema: rulingRequest('review') }) { reason }: RulingRequest,
  ) {
    return this.reports.review(caller.userId, id, reason);
  }
}
