import { Controller, Get, HttpCode, Param, Post } from '@nestjs/common';
import { deviceParams, type DeviceParams } from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { DevicesService } from './devices.service';

@Controller('devices')
@Access('member')
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Get()
  list(@CurrentCaller() caller: Caller) {
    return this.devices.list(caller);
  }

  @Post(':id/sign-out')
  @HttpCode(204)
  signOut(@CurrentCaller() caller: Caller, @Param({ schema: deviceParams }) { id }: DeviceParams) {
    return this.devices.signOut(caller, id);
  }

  @Post(':id/erase')
  @HttpCode(204)
  erase(@CurrentCaller() caller: Caller, @Param({ schema: deviceParams }) { id }: DeviceParams) {
    return this.devices.erase(caller, id);
  }
}
