import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LimitsModule } from '../limits/limits.module';
import { Allowances } from './allowances';
import { BlocksService } from './blocks.service';
import { ExportService } from './export.service';
import { ItemsController } from './items.controller';
import { MemberController } from './member.controller';
import { PostEntity } from './post.entity';
import { PostingService } from './posting.service';
import { ReactionsService } from './reactions.service';
import { ReadingService } from './reading.service';
import { StandingService } from './standing.service';
import { StoriesController } from './stories.controller';
import { BlockEntity, ReportEntity, RuleAcceptanceEntity, SupportEntity, WorryEntity } from './ties.entity';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      PostEntity,
      SupportEntity,
      WorryEntity,
      ReportEntity,
      BlockEntity,
      RuleAcceptanceEntity,
    ]),
    LimitsModule,
  ],
  controllers: [StoriesController, ItemsController, MemberController],
  providers: [
    Allowances,
    BlocksService,
    ExportService,
    PostingService,
    ReactionsService,
    ReadingService,
    StandingService,
  ],
})
export class CommunityModule {}
