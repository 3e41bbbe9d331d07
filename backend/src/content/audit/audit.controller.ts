import { Controller, Get, Query } from '@nestjs/common';
import { auditQuery, type AuditQuery } from '@remanso/core/contracts';
import { Access } from '../../access/access';
import { AuditService } from './audit.service';

@Controller('admin/history')
@Access('admin')
export class AuditController {
  constructor(private readonly audit: AuditService) {}

  @Get()
  page(@Query({ schema: auditQuery }) query: AuditQuery) {
    return this.audit.page(query);
  }
}
