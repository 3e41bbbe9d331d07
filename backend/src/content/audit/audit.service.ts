import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { AuditEntry, AuditPage, AuditQuery } from '@remanso/core/contracts';
import { LessThan, Repository } from 'typeorm';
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
    const rows = await this.entries.find({
      where: { ...about, ...(before && { id: LessThan(before) }) },
      order: { id: 'DESC' },
      take: PAGE_SIZE + 1,
    });
    const entries = rows.slice(0, PAGE_SIZE).map(toEntry);
    return { entries, next: rows.length > PAGE_SIZE ? (entries.at(-1)?.id ?? null) : null };
  }
}
