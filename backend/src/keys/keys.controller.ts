import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { keysRequest, type KeysRequest } from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { KeysService } from './keys.service';

@Controller('keys')
@Access('member')
export class KeysController {
  constructor(private readonly keys: KeysService) {}

  @Get()
  list(@CurrentCaller() caller: Caller) {
    return this.keys.list(caller.userId);
  }

  @Post()
  @HttpCode(200)
  deposit(@CurrentCaller() caller: Caller, @Body({ schema: keysRequest }) request: KeysRequest) {
    return this.keys.deposit(caller, request);
  }
}
