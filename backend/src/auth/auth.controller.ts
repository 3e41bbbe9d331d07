import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import {
  codeRequest,
  refreshRequest,
  signInRequest,
  signUpRequest,
  type CodeRequest,
  type RefreshRequest,
  type SignInRequest,
  type SignUpRequest,
} from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { SessionsService } from '../sessions/sessions.service';
import { AuthService } from './auth.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('sign-up/code')
  @Access('public')
  @HttpCode(202)
  sendSignUpCode(@Body({ schema: codeRequest }) request: CodeRequest, @Ip() ip: string) {
    return this.auth.sendSignUpCode(request, ip);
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

  @Post('refresh')
  @Access('public')
  @HttpCode(200)
  refresh(@Body({ schema: refreshRequest }) { refreshToken }: RefreshRequest) {
    return this.sessions.refresh(refreshToken);
  }

  @Post('sign-out')
  @Access('member')
  @HttpCode(204)
  signOut(@CurrentCaller() caller: Caller) {
    return this.sessions.close(caller.sessionId);
  }
}
