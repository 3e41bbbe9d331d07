import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LimitsModule } from '../limits/limits.module';
import { Attempts } from './attempts';
import { LoginEntity } from './login.entity';
import { PasswordsService } from './passwords.service';

@Module({
  imports: [TypeOrmModule.forFeature([LoginEntity]), LimitsModule],
  providers: [Attempts, PasswordsService],
  exports: [Attempts, PasswordsService],
})
export class PasswordsModule {}
