import { Module, type DynamicModule } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessGuard } from './access/access.guard';
import { AuthModule } from './auth/auth.module';
import { CHAT_MODEL, type ChatModel } from './companion/chat-model';
import { CompanionModule } from './companion/companion.module';
import { databaseOptions } from './database/data-source';
import { LOGGER, type Logger } from './logging/logger';
import { OperationsModule } from './operations/operations.module';
import { RecordsModule } from './records/records.module';
import { SessionsModule } from './sessions/sessions.module';
import { SETTINGS, type Settings } from './settings/settings';

/** What an entry point hands to the server. */
export interface ServerParts {
  settings: Settings;
  logger: Logger;
  model: ChatModel;
}

@Module({
  imports: [AuthModule, CompanionModule, OperationsModule, RecordsModule, SessionsModule],
  providers: [{ provide: APP_GUARD, useClass: AccessGuard }],
})
export class AppModule {
  static with({ settings, logger, model }: ServerParts): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports: [
        TypeOrmModule.forRoot({ ...databaseOptions(settings), autoLoadEntities: true, retryAttempts: 0 }),
      ],
      providers: [
        { provide: SETTINGS, useValue: settings },
        { provide: LOGGER, useValue: logger },
        { provide: CHAT_MODEL, useValue: model },
      ],
      exports: [SETTINGS, LOGGER, CHAT_MODEL],
    };
  }
}
