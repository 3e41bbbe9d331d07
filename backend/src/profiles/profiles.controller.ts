import { Body, Controller, Get, Patch } from '@nestjs/common';
import { profileChanges, type ProfileChanges } from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { ProfilesService } from './profiles.service';

@Controller('profile')
@Access('member')
export class ProfilesController {
  constructor(private readonly profiles: ProfilesService) {}

  @Get()
  get(@CurrentCaller() caller: Caller) {
    return this.profiles.get(caller.userId);
  }

  @Patch()
  change(@CurrentCaller() caller: Caller, @Body({ schema: profileChanges }) changes: ProfileChanges) {
    return this.profiles.change(caller.userId, changes);
  }
}
