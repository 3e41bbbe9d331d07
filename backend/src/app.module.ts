import { Module, type DynamicModule } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessGuard } from './access/access.guard';
import { AccountModule } from './account/account.module';
import { AuthModule } from './auth/auth.module';
import { CommunityModule } from './community/community.module';
import { CHAT_MODEL, type ChatModel } from './companion/chat-model';
import { CompanionModule } from './companion/companion.module';
import { ContentModule } from './content/content.module';
import { databaseOptions } from './database/data-source';
import { LOGGER, type Logger } from './logging/logger';
import { ModerationModule } from './moderation/moderation.module';
import { OperationsModule } from './operations/operations.module';
import { OIDC_PROVIDERS, type OidcProviders } from './providers/oidc-provider';
import { ProvidersModule } from './providers/providers.module';
import { RecordsModule } from './records/records.module';
import { SessionsModule } from './sessions/sessions.module';
import { SETTINGS, type Settings } from './settings/settings';
import { StaffModule } from './staff/staff.module';
import { TherapistsModule } from './therapists/therapists.module';

/** What an entry point hands to the server. */
export interface ServerParts {
  settings: Settings;
  logger: Logger;
  model: ChatModel;
  providers: OidcProviders;
}

@Module({
  imports: [
    AccountModule,
    AuthModule,
    CommunityModule,
    CompanionModule,
    ContentModule,
    ModerationModule,
    OperationsModule,
    ProvidersModule,
    RecordsModule,
    SessionsModule,
    StaffModule,
    TherapistsModule,
  ],
  providers: [{ provide: APP_GUARD, useClass: AccessGuard }],
})
export class AppModule {
  static with({ settings, logger, model, providers }: ServerParts): DynamicModule {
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
        { provide: OIDC_PROVIDERS, useValue: providers },
      ],
      exports: [SETTINGS, LOGGER, CHAT_MODEL, OIDC_PROVIDERS],
    };
  }
}
