import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LimitsModule } from '../limits/limits.module';
import { CompanionReportEntity } from './companion-report.entity';
import { CompanionReportsController } from './companion-reports.controller';
import { CompanionReportsService } from './companion-reports.service';
import { HistoryService } from './history.service';
import { QueueController } from './queue.controller';
import { QueueService } from './queue.service';
import { RulingEntity } from './ruling.entity';
import { SuspensionEntity } from './suspension.entity';
import { SuspensionsController } from './suspensions.controller';
import { SuspensionsService } from './suspensions.service';
import { VerdictsService } from './verdicts.service';

@Module({
  imports: [TypeOrmModule.forFeature([CompanionReportEntity, RulingEntity, SuspensionEntity]), LimitsModule],
  controllers: [QueueController, SuspensionsController, CompanionReportsController],
  providers: [CompanionReportsService, HistoryService, QueueService, SuspensionsService, VerdictsService],
})
export class ModerationModule {}
