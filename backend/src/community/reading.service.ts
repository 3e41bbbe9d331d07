import { Injectable } from '@nestjs/common';
import type { CommunityPost, FeedQuery, MyPostsQuery } from '@remanso/core/contracts';
import { EntityManager } from 'typeorm';
import { readPageBy } from '../database/pages';
import { Refusal } from '../http/refusal';
import { postsFor } from './post-view';

@Injectable()
export class ReadingService {
  constructor(private readonly manager: EntityManager) {}

  feed(viewerId: string, { topic, language, after }: FeedQuery) {
    const query = postsFor(this.manager, viewerId).andWhere(`p.story_id IS NULL AND p.status = 'visible'`);
    if (topic) query.andWhere('p.topic = :topic', { topic });
    if (language) query.andWhere('p.language = :language', { language });
    return readPageBy<CommunityPost>(query, 'p.seq', 'DESC', after);
  }

  async story(viewerId: string, id: string) {
    const story = await postsFor(this.manager, viewerId)
      .andWhere('p.id = :id AND p.story_id IS NULL', { id })
      .getRawOne<CommunityPost>();
    if (!story) throw new Refusal('not_found');
    return story;
  }

  async replies(viewerId: string, storyId: string, after?: string) {
    await this.story(viewerId, storyId);
    const query = postsFor(this.manager, viewerId).andWhere('p.story_id = :storyId', { storyId });
    return readPageBy<CommunityPost>(query, 'p.seq', 'ASC', after);
  }

  mine(viewerId: string, { kind, after }: MyPostsQuery) {
    const query = postsFor(this.manager, viewerId)
      .andWhere(`p.author_id = :viewerId AND p.status <> 'deleted'`)
      .andWhere(kind === 'stories' ? 'p.story_id IS NULL' : 'p.story_id IS NOT NULL');
    return readPageBy<CommunityPost>(query, 'p.seq', 'DESC', after);
  }
}
