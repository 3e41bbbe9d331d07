import { Body, Controller, Get, Put } from '@nestjs/common';
import { roleChange, type RoleChange } from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { StaffService } from './staff.service';

@Controller('admin/staff')
@Access('admin')
export class StaffController {
  constructor(private readonly staff: StaffService) {}

  @Get()
  list() {
    return this.staff.list();
  }

  @Put()
  changeRole(@CurrentCaller() caller: Caller, @Body({ schema: roleChange }) change: RoleChange) {
    return this.staff.changeRole(caller.userId, change);
  }
}
