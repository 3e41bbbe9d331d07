import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ContentModule } from '../content/content.module';
import { TherapistEntity } from '../content/entities/therapist.entity';
import { DirectoryController } from './directory.controller';
import { DirectoryService } from './directory.service';
import { VerificationController } from './verification.controller';
import { VerificationService } from './verification.service';

@Module({
  imports: [TypeOrmModule.forFeature([TherapistEntity]), ContentModule],
  controllers: [DirectoryController, VerificationController],
  providers: [DirectoryService, VerificationService],
})
export class TherapistsModule {}
