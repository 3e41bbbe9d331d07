import { Injectable } from '@nestjs/common';
import type { CommunityExport } from '@remanso/core/contracts';
import { EntityManager, Not } from 'typeorm';
import { BlocksService } from './blocks.service';
import { PostEntity } from './post.entity';
import { ReportEntity, SupportEntity, WorryEntity, type Mark } from './ties.entity';

const order = { createdAt: 'ASC' } as const;

const toPost = ({ id, storyId, topic, language, status, body, createdAt }: PostEntity) => ({
  id,
  storyId,
  topic,
  language,
  status,
  body,
  createdAt: createdAt.toISOString(),
});
const toMark = ({ postId, createdAt }: Mark | ReportEntity) => ({
  postId,
  createdAt: createdAt.toISOString(),
});

@Injectable()
export class ExportService {
  constructor(
    private readonly manager: EntityManager,
    private readonly blocks: BlocksService,
  ) {}

  async of(memberId: string): Promise<CommunityExport> {
    const { manager } = this;
    const posts = await manager.find(PostEntity, {
      where: { authorId: memberId, status: Not('deleted') },
      order,
    });
    const reports = await manager.find(ReportEntity, { where: { reporterId: memberId }, order });
    return {
      stories: posts.filter((post) => !post.storyId).map(toPost),
      replies: posts.filter((post) => post.storyId).map(toPost),
      supports: (await manager.find(SupportEntity, { where: { memberId }, order })).map(toMark),
      reports: reports.map((report) => ({ ...toMark(report), reason: report.reason })),
      worries: (await manager.find(WorryEntity, { where: { memberId }, order })).map(toMark),
      blocks: await this.blocks.list(memberId),
    };
  }
}
