import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put } from '@nestjs/common';
import {
  confirmation,
  deletionRequest,
  passwordChange,
  providerParams,
  providerTicket,
  type Confirmation,
  type DeletionRequest,
  type PasswordChange,
  type ProviderParams,
  type ProviderTicket,
} from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { NewPasswordService } from '../auth/new-password.service';
import { IdentitiesService } from '../providers/identities.service';
import { AccountService } from './account.service';

@Controller('account')
@Access('member')
export class AccountController {
  constructor(
    private readonly account: AccountService,
    private readonly newPassword: NewPasswordService,
    private readonly identities: IdentitiesService,
  ) {}

  @Post('confirm')
  @HttpCode(204)
  confirm(@CurrentCaller() caller: Caller, @Body({ schema: confirmation }) request: Confirmation) {
    return this.account.confirm(caller, request);
  }

  @Put('password')
  changePassword(@CurrentCaller() caller: Caller, @Body({ schema: passwordChange }) request: PasswordChange) {
    return this.newPassword.change(caller, request);
  }

  @Get('providers')
  linked(@CurrentCaller() caller: Caller) {
    return this.identities.list(caller.userId);
  }

  @Post('providers')
  @HttpCode(204)
  link(@CurrentCaller() caller: Caller, @Body({ schema: providerTicket }) ticket: ProviderTicket) {
    return this.identities.link(caller, ticket);
  }

  @Delete('providers/:provider')
  @HttpCode(204)
  unlink(@CurrentCaller() caller: Caller, @Param({ schema: providerParams }) { provider }: ProviderParams) {
    return this.identities.unlink(caller, provider);
  }

  @Delete()
  @HttpCode(204)
  delete(@CurrentCaller() caller: Caller, @Body({ schema: deletionRequest }) request: DeletionRequest) {
    return this.account.delete(caller, request);
  }
}
