import { Controller, Delete, Put, Query } from '@nestjs/common';
import { versionQuery, type VersionQuery } from '@remanso/core/contracts';
import { Access, CurrentCaller, type Caller } from '../access/access';
import { PathContentId } from '../http/path-id';
import { VerificationService } from './verification.service';

@Controller('admin/therapists/:id/verification')
@Access('admin')
export class VerificationController {
  constructor(private readonly verification: VerificationService) {}

  @Put()
  verify(
    @CurrentCaller() caller: Caller,
    @PathContentId() id: string,
    @Query({ schema: versionQuery }) { version }: VersionQuery,
  ) {
    return this.verification.verify({ id, version, adminId: caller.userId });
  }

  @Delete()
  withdraw(
    @CurrentCaller() caller: Caller,
    @PathContentId() id: string,
    @Query({ schema: versionQuery }) { version }: VersionQuery,
  ) {
    return this.verification.withdraw({ id, version, adminId: caller.userId });
  }
}
