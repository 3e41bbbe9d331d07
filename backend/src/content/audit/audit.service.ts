import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { AuditEntry, AuditPage, AuditQuery } from '@remanso/core/contracts';
import { LessThan, Repository } from 'typeorm';
import { cutPage } from '../../database/pages';
import { AuditEntryEntity } from './audit-entry.entity';

const PAGE_SIZE = 20;

const toEntry = (row: AuditEntryEntity): AuditEntry => ({
  id: row.id,
  subject: row.subject,
  action: row.action,
  itemId: row.itemId,
  title: row.memberAlias ? { en: row.memberAlias } : row.title,
  differences: row.differences,
  by: row.adminAlias,
  at: row.at.toISOString(),
});

@Injectable()
export class AuditService {
  constructor(@InjectRepository(AuditEntryEntity) private readonly entries: Repository<AuditEntryEntity>) {}

  async page({ before, ...about }: AuditQuery): Promise<AuditPage> {
    const found = await this.entries.find({
      where: { ...about, ...(before && { id: LessThan(before) }) },
      order: { id: 'DESC' },
      take: PAGE_SIZE + 1,
    });
    const { rows, next } = cutPage(found, PAGE_SIZE, ({ id }) => id);
    return { entries: rows.map(toEntry), next };
  }
}
