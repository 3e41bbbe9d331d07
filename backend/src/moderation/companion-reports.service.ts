import { Injectable } from '@nestjs/common';
import { COMMUNITY_LIMITS, type RulingReason } from '@remanso/core/community';
import type { CompanionReport, CompanionReportRequest } from '@remanso/core/contracts';
import { EntityManager, IsNull, Not } from 'typeorm';
import { selectAs, type Columns } from '../database/columns';
import { insertOnce } from '../database/once';
import { readPageBy } from '../database/pages';
import { Refusal } from '../http/refusal';
import { RateLimits } from '../limits/rate-limits';
import { CompanionReportEntity } from './companion-report.entity';
import { RulingEntity } from './ruling.entity';

const RATE = { name: 'companion-report', most: COMMUNITY_LIMITS.companionReportsPerHour, minutes: 60 };
const WAITING = { text: Not(IsNull()) };

const REPORT: Columns<CompanionReport> = {
  id: 'c.id',
  text: 'c.text',
  language: 'c.language',
  reason: 'c.reason',
  reportedOn: `to_char(c.reported_on, 'YYYY-MM-DD')`,
};

@Injectable()
export class CompanionReportsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly rates: RateLimits,
  ) {}

  async add(userId: string, report: CompanionReportRequest) {
    if (await this.manager.existsBy(CompanionReportEntity, { id: report.id })) return;
    await this.rates.take(RATE, userId);
    await insertOnce(this.manager, CompanionReportEntity, report);
  }

  list(after?: string) {
    const query = this.manager.createQueryBuilder(CompanionReportEntity, 'c').select(selectAs(REPORT));
    return readPageBy<CompanionReport>(query.where(WAITING), 'c.seq', 'ASC', after);
  }

  review(moderatorId: string, id: string, reason: RulingReason) {
    return this.manager.transaction(async (manager) => {
      const { affected } = await manager.update(CompanionReportEntity, { id, ...WAITING }, { text: null });
      if (!affected) throw new Refusal('already_reviewed');
      await manager.insert(RulingEntity, { moderatorId, action: 'review', reason });
    });
  }
}
