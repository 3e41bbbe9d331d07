import { Injectable } from '@nestjs/common';
import { COMMUNITY_LIMITS } from '@remanso/core/community';
import type { BlockedAlias } from '@remanso/core/contracts';
import { EntityManager } from 'typeorm';
import { selectAs, type Columns } from '../database/columns';
import { insertOnce } from '../database/once';
import { Refusal } from '../http/refusal';
import { aliasOf } from '../profiles/alias-column';
import { lockPost } from './locks';
import { BlockEntity } from './ties.entity';

const BLOCK: Columns<BlockedAlias> = {
  id: 'b.id',
  alias: aliasOf('b.blocked_id'),
  createdAt: 'b.created_at',
};

@Injectable()
export class BlocksService {
  constructor(private readonly manager: EntityManager) {}

  blockAuthor(blockerId: string, postId: string) {
    return this.manager.transaction(async (manager) => {
      const { post } = await lockPost(manager, blockerId, postId);
      // The list of blocks would otherwise tell who wrote a deleted item.
      if (!post.authorId || post.status === 'deleted') throw new Refusal('not_found');
      if (post.authorId === blockerId) throw new Refusal('own_item');
      await insertOnce(manager, BlockEntity, { blockerId, blockedId: post.authorId });
      if ((await manager.countBy(BlockEntity, { blockerId })) > COMMUNITY_LIMITS.blocks)
        throw new Refusal('block_limit');
    });
  }

  list(blockerId: string) {
    return this.manager
      .createQueryBuilder(BlockEntity, 'b')
      .select(selectAs(BLOCK))
      .where({ blockerId })
      .orderBy('b.created_at', 'DESC')
      .getRawMany<BlockedAlias>();
  }

  async undo(blockerId: string, id: string) {
    await this.manager.delete(BlockEntity, { id, blockerId });
  }
}
