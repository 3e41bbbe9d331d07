import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DevicesController } from './devices.controller';
import { DevicesService } from './devices.service';
import { ErasureEntity } from './erasure.entity';
import { SessionEntity } from './session.entity';
import { SessionsService } from './sessions.service';

@Module({
  imports: [TypeOrmModule.forFeature([SessionEntity, ErasureEntity])],
  controllers: [DevicesController],
  providers: [SessionsService, DevicesService],
  exports: [SessionsService, DevicesService],
})
export class SessionsModule {}
