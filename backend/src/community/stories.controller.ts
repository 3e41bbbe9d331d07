import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  communityPageQuery,
  feedQuery,
  repliesSeenRequest,
  storyReplyRequest,
  storyRequest,
  type CommunityPageQuery,
  type FeedQuery,
  type RepliesSeenRequest,
  type StoryReplyRequest,
  type StoryRequest,
} from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { NotSuspended } from '../access/not-suspended';
import { PathId } from '../http/path-id';
import { PostingService } from './posting.service';
import { ReadingService } from './reading.service';
import { StandingService } from './standing.service';

@Controller('community/stories')
@Access('member')
export class StoriesController {
  constructor(
    private readonly reading: ReadingService,
    private readonly posting: PostingService,
    private readonly standing: StandingService,
  ) {}

  @Get()
  feed(@CurrentCaller() caller: Caller, @Query({ schema: feedQuery }) query: FeedQuery) {
    return this.reading.feed(caller.userId, query);
  }

  @Post()
  @NotSuspended()
  tell(@CurrentCaller() caller: Caller, @Body({ schema: storyRequest }) story: StoryRequest) {
    return this.posting.tell(caller, story);
  }

  @Get(':id')
  story(@CurrentCaller() caller: Caller, @PathId() id: string) {
    return this.reading.story(caller.userId, id);
  }

  @Get(':id/replies')
  replies(
    @CurrentCaller() caller: Caller,
    @PathId() id: string,
    @Query({ schema: communityPageQuery }) { after }: CommunityPageQuery,
  ) {
    return this.reading.replies(caller.userId, id, after);
  }

  @Post(':id/replies')
  @NotSuspended()
  reply(
    @CurrentCaller() caller: Caller,
    @PathId() id: string,
    @Body({ schema: storyReplyRequest }) reply: StoryReplyRequest,
  ) {
    return this.posting.reply(caller, id, reply);
  }

  @Post(':id/seen')
  @HttpCode(204)
  markSeen(
    @CurrentCaller() caller: Caller,
    @PathId() id: string,
    @Body({ schema: repliesSeenRequest }) { lastReplyId }: RepliesSeenRequest,
  ) {
    return this.standing.markSeen(caller.userId, id, lastReplyId);
  }
}
