import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LimitsModule } from '../limits/limits.module';
import { SessionsModule } from '../sessions/sessions.module';
import { CardCountEntity } from './card-count.entity';
import { CardCounts } from './card-counts';
import { CompanionController } from './companion.controller';
import { CompanionGateway } from './companion.gateway';
import { Connections } from './connections';
import { CountedTurnEntity } from './counted-turn.entity';
import { Replies } from './replies';
import { TurnAllowance } from './turn-allowance';
import { TurnLockEntity } from './turn-lock.entity';
import { TurnLocks } from './turn-locks';
import { TurnsService } from './turns.service';

@Module({
  imports: [
    LimitsModule,
    SessionsModule,
    TypeOrmModule.forFeature([CardCountEntity, CountedTurnEntity, TurnLockEntity]),
  ],
  controllers: [CompanionController],
  providers: [CardCounts, CompanionGateway, Connections, Replies, TurnAllowance, TurnLocks, TurnsService],
  exports: [Connections],
})
export class CompanionModule {}
