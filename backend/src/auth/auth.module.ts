import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { KeysModule } from '../keys/keys.module';
import { LimitsModule } from '../limits/limits.module';
import { MailModule } from '../mail/mail.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { SessionsModule } from '../sessions/sessions.module';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { EmailCodeEntity } from './email-code.entity';
import { EmailCodesService } from './email-codes.service';
import { LoginEntity } from './login.entity';
import { NewPasswordService } from './new-password.service';
import { PasswordsModule } from './passwords.module';

@Module({
  imports: [
    TypeOrmModule.forFeature([LoginEntity, EmailCodeEntity]),
    KeysModule,
    LimitsModule,
    MailModule,
    PasswordsModule,
    ProfilesModule,
    SessionsModule,
  ],
  controllers: [AuthController],
  providers: [AuthService, EmailCodesService, NewPasswordService],
  exports: [AuthService, NewPasswordService],
})
export class AuthModule {}
