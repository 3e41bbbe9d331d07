import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import {
  codeRequest,
  refreshRequest,
  resetRequest,
  signInRequest,
  signUpRequest,
  type CodeRequest,
  type RefreshRequest,
  type ResetRequest,
  type SignInRequest,
  type SignUpRequest,
} from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { SessionsService } from '../sessions/sessions.service';
import { AuthService } from './auth.service';
import { EmailCodesService } from './email-codes.service';
import { NewPasswordService } from './new-password.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly codes: EmailCodesService,
    private readonly newPassword: NewPasswordService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('sign-up/code')
  @Access('public')
  @HttpCode(202)
  sendSignUpCode(@Body({ schema: codeRequest }) request: CodeRequest, @Ip() ip: string) {
    return this.codes.send('sign-up', request, ip);
  }

  @Post('sign-up')
  @Access('public')
  signUp(@Body({ schema: signUpRequest }) request: SignUpRequest) {
    return this.auth.signUp(request);
  }

  @Post('sign-in')
  @Access('public')
  @HttpCode(200)
  signIn(@Body({ schema: signInRequest }) request: SignInRequest, @Ip() ip: string) {
    return this.auth.signIn(request, ip);
  }

  @Post('reset-password/code')
  @Access('public')
  @HttpCode(202)
  sendResetCode(@Body({ schema: codeRequest }) request: CodeRequest, @Ip() ip: string) {
    return this.codes.send('reset', request, ip);
  }

  @Post('reset-password')
  @Access('public')
  @HttpCode(200)
  resetPassword(@Body({ schema: resetRequest }) request: ResetRequest) {
    return this.newPassword.reset(request);
  }

  @Post('refresh')
  @Access('public')
  @HttpCode(200)
  refresh(@Body({ schema: refreshRequest }) request: RefreshRequest) {
    return this.sessions.refresh(request);
  }

  @Post('end')
  @Access('public')
  @HttpCode(204)
  end(@Body({ schema: refreshRequest }) { refreshToken }: RefreshRequest) {
    return this.sessions.end(refreshToken);
  }

  @Post('forget')
  @Access('public')
  @HttpCode(204)
  forget(@Body({ schema: refreshRequest }) { refreshToken }: RefreshRequest) {
    return this.sessions.forget(refreshToken);
  }

  @Post('sign-out')
  @Access('member')
  @HttpCode(204)
  signOut(@CurrentCaller() caller: Caller) {
    return this.sessions.close(caller.sessionId);
  }
}
