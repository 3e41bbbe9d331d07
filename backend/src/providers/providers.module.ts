import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuthModule } from '../auth/auth.module';
import { LimitsModule } from '../limits/limits.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { SessionsModule } from '../sessions/sessions.module';
import { FlowsService } from './flows.service';
import { GrantsService } from './grants.service';
import { IdentitiesService } from './identities.service';
import { FlowEntity, IdentityEntity, RevocationEntity, TicketEntity } from './provider.entities';
import { ProvidersController } from './providers.controller';
import { TicketsService } from './tickets.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([IdentityEntity, FlowEntity, TicketEntity, RevocationEntity]),
    AuthModule,
    LimitsModule,
    ProfilesModule,
    SessionsModule,
  ],
  controllers: [ProvidersController],
  providers: [FlowsService, GrantsService, IdentitiesService, TicketsService],
  exports: [GrantsService, IdentitiesService],
})
export class ProvidersModule {}
