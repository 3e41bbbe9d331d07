import { Injectable } from '@nestjs/common';
import type { RulingReason } from '@remanso/core/community';
import type { ActiveSuspension } from '@remanso/core/contracts';
import { hasRole } from '@remanso/core/roles';
import { EntityManager } from 'typeorm';
import type { Caller } from '../access/access';
import { isUntraceable } from '../community/change-post';
import { PostEntity } from '../community/post.entity';
import { ReportEntity } from '../community/ties.entity';
import { selectAs, type Columns } from '../database/columns';
import { insertOnce } from '../database/once';
import { readPageBy } from '../database/pages';
import { Refusal } from '../http/refusal';
import { aliasOf } from '../profiles/alias-column';
import { ProfileEntity } from '../profiles/profile.entity';
import { RulingEntity } from './ruling.entity';
import { SuspensionEntity } from './suspension.entity';

const SUSPENSION: Columns<ActiveSuspension> = {
  id: 's.id',
  alias: `CASE WHEN NOT s.is_about_sender THEN ${aliasOf('s.member_id')} END`,
  reason: 's.reason',
  createdAt: 's.created_at',
};

/** Locks the profile of someone whom the caller outranks, and gives its id. */
async function lockSubject(manager: EntityManager, caller: Caller, id: string | null) {
  const subject =
    id && (await manager.findOne(ProfileEntity, { where: { id }, lock: { mode: 'for_no_key_update' } }));
  if (!subject) throw new Refusal('not_found');
  if (hasRole(subject.role, caller.role)) throw new Refusal('forbidden');
  return subject.id;
}

@Injectable()
export class SuspensionsService {
  constructor(private readonly manager: EntityManager) {}

  list(after?: string) {
    const query = this.manager.createQueryBuilder(SuspensionEntity, 's').select(selectAs(SUSPENSION));
    return readPageBy<ActiveSuspension>(query, 's.seq', 'DESC', after);
  }

  async suspendAuthor(caller: Caller, postId: string, reason: RulingReason) {
    const post = await this.itemOfAnother(caller, postId);
    if (isUntraceable(post)) throw new Refusal('not_found');
    await this.suspend(caller, post.authorId, { postId, reason, isAboutSender: false });
  }

  async suspendSender(caller: Caller, reportId: string, reason: RulingReason) {
    const report = await this.manager.findOneBy(ReportEntity, { id: reportId });
    if (!report) throw new Refusal('not_found');
    const { id: postId } = await this.itemOfAnother(caller, report.postId);
    await this.suspend(caller, report.reporterId, { postId, reason, isAboutSender: true });
  }

  lift(caller: Caller, id: string, reason: RulingReason) {
    return this.manager.transaction(async (manager) => {
      const suspension = await manager.findOneBy(SuspensionEntity, { id });
      if (!suspension) throw new Refusal('already_lifted');
      const { memberId, isAboutSender } = suspension;
      await lockSubject(manager, caller, memberId);
      if (!(await manager.delete(SuspensionEntity, { id })).affected) throw new Refusal('already_lifted');

      const suspended = await manager.existsBy(SuspensionEntity, { memberId });
      await manager.update(ProfileEntity, { id: memberId }, { suspended });
      await manager.insert(RulingEntity, {
        moderatorId: caller.userId,
        memberId,
        isAboutSender,
        action: 'lift',
        reason,
      });
    });
  }

  private async itemOfAnother(caller: Caller, id: string) {
    const post = await this.manager.findOneBy(PostEntity, { id });
    if (!post) throw new Refusal('not_found');
    if (post.authorId === caller.userId) throw new Refusal('own_item');
    return post;
  }

  private suspend(
    caller: Caller,
    subjectId: string | null,
    ruling: Pick<RulingEntity, 'postId' | 'reason' | 'isAboutSender'>,
  ) {
    const { reason, isAboutSender } = ruling;
    return this.manager.transaction(async (manager) => {
      const memberId = await lockSubject(manager, caller, subjectId);
      if (!(await insertOnce(manager, SuspensionEntity, { memberId, isAboutSender, reason })))
        throw new Refusal('already_suspended');
      await manager.update(ProfileEntity, { id: memberId }, { suspended: true });
      const action = isAboutSender ? 'suspend_sender' : 'suspend';
      await manager.insert(RulingEntity, { ...ruling, moderatorId: caller.userId, memberId, action });
    });
  }
}
