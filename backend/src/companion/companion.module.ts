import { Module } from '@nestjs/common';
import { LimitsModule } from '../limits/limits.module';
import { SessionsModule } from '../sessions/sessions.module';
import { CompanionGateway } from './companion.gateway';

@Module({ imports: [LimitsModule, SessionsModule], providers: [CompanionGateway] })
export class CompanionModule {}
