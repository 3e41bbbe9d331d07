import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  pullQuery,
  pushRequest,
  recentQuery,
  type PullQuery,
  type PushRequest,
  type RecentQuery,
} from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { RecordsService } from './records.service';

@Controller('records')
@Access('member')
export class RecordsController {
  constructor(private readonly records: RecordsService) {}

  @Post()
  @HttpCode(200)
  push(@CurrentCaller() caller: Caller, @Body({ schema: pushRequest }) { records }: PushRequest) {
    return this.records.push(caller.userId, records);
  }

  @Get()
  pull(@CurrentCaller() caller: Caller, @Query({ schema: pullQuery }) query: PullQuery) {
    return this.records.pull(caller.userId, query);
  }

  /** Lets a new device show the latest records while the rest of the history is still arriving. */
  @Get('recent')
  recent(@CurrentCaller() caller: Caller, @Query({ schema: recentQuery }) query: RecentQuery) {
    return this.records.recent(caller.userId, query);
  }
}
