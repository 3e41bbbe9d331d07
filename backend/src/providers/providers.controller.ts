import {
  applyDecorators,
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  Ip,
  Param,
  Post,
  Query,
  Redirect,
} from '@nestjs/common';
import {
  browserAnswer,
  browserStart,
  nativeAnswer,
  nativeStart,
  providerParams,
  providerSignIn,
  providerSignUp,
  type BrowserAnswer,
  type BrowserStart,
  type NativeAnswer,
  type NativeStart,
  type ProviderParams,
  type ProviderSignIn,
  type ProviderSignUp,
} from '@remanso/core/contracts';
import { Access } from '../access/access';
import { FlowsService } from './flows.service';
import { IdentitiesService } from './identities.service';

/** The web app runs the flow in a pop-up, which the server's usual opener policy would cut off from it. */
const SendsBrowserOn = () =>
  applyDecorators(Redirect('', 303), Header('Cross-Origin-Opener-Policy', 'unsafe-none'));

@Controller('auth/providers')
@Access('public')
export class ProvidersController {
  constructor(
    private readonly flows: FlowsService,
    private readonly identities: IdentitiesService,
  ) {}

  @Get()
  configured() {
    return this.flows.configured();
  }

  @Get(':provider/start')
  @SendsBrowserOn()
  async start(
    @Param({ schema: providerParams }) { provider }: ProviderParams,
    @Query({ schema: browserStart }) request: BrowserStart,
    @Ip() ip: string,
  ) {
    return { url: await this.flows.startInBrowser(provider, request, ip) };
  }

  @Get('google/callback')
  @SendsBrowserOn()
  async googleCallback(@Query({ schema: browserAnswer }) answer: BrowserAnswer) {
    return { url: await this.flows.finishInBrowser('google', answer) };
  }

  @Post('apple/callback')
  @SendsBrowserOn()
  async appleCallback(@Body({ schema: browserAnswer }) answer: BrowserAnswer) {
    return { url: await this.flows.finishInBrowser('apple', answer) };
  }

  @Post('apple/native/start')
  startNative(@Body({ schema: nativeStart }) { challenge }: NativeStart, @Ip() ip: string) {
    return this.flows.startNative(challenge, ip);
  }

  @Post('apple/native/finish')
  finishNative(@Body({ schema: nativeAnswer }) answer: NativeAnswer) {
    return this.flows.finishNative(answer);
  }

  @Post('sign-in')
  @HttpCode(200)
  signIn(@Body({ schema: providerSignIn }) request: ProviderSignIn) {
    return this.identities.signIn(request);
  }

  @Post('sign-up')
  signUp(@Body({ schema: providerSignUp }) request: ProviderSignUp) {
    return this.identities.signUp(request);
  }
}
