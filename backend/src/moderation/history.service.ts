import { Injectable } from '@nestjs/common';
import type { PastRuling } from '@remanso/core/contracts';
import { EntityManager } from 'typeorm';
import { selectAs, type Columns } from '../database/columns';
import { readPageBy } from '../database/pages';
import { aliasOf } from '../profiles/alias-column';
import { MODERATED_ITEM } from './item-view';
import { RulingEntity } from './ruling.entity';

const RULING: Columns<PastRuling> = {
  id: 'CAST(r.seq AS text)',
  action: 'r.action',
  reason: 'r.reason',
  createdAt: 'r.created_at',
  moderatorAlias: aliasOf('r.moderator_id'),
  alias: `CASE WHEN NOT r.is_about_sender THEN ${aliasOf('r.member_id')} END`,
  isAboutSender: 'r.is_about_sender',
  item: `(SELECT to_json(item) FROM (SELECT ${selectAs(MODERATED_ITEM).join()} FROM posts p WHERE p.id = r.post_id) item)`,
};

@Injectable()
export class HistoryService {
  constructor(private readonly manager: EntityManager) {}

  list(viewerId: string, after?: string) {
    const query = this.manager.createQueryBuilder(RulingEntity, 'r').select(selectAs(RULING));
    return readPageBy<PastRuling>(query.setParameters({ viewerId }), 'r.seq', 'DESC', after);
  }
}
