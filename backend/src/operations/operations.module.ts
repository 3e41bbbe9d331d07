import { Module, type OnModuleInit } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { DataSource, MigrationExecutor } from 'typeorm';
import { CompanionModule } from '../companion/companion.module';
import { SetupError } from '../settings/settings';
import { CleanUp } from './clean-up';
import { HealthController } from './health.controller';
import { Metrics } from './metrics';
import { MetricsController } from './metrics.controller';

@Module({
  imports: [ScheduleModule.forRoot(), CompanionModule],
  controllers: [HealthController, MetricsController],
  providers: [CleanUp, Metrics],
})
export class OperationsModule implements OnModuleInit {
  constructor(private readonly database: DataSource) {}

  async onModuleInit() {
    const pending = await new MigrationExecutor(this.database).getPendingMigrations();
    if (pending.length > 0)
      throw new SetupError('The database is behind this version: run `npm run migrate` first.');
  }
}
