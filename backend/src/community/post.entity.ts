import type { PostStatus, RulingReason, Topic, Verdict } from '@remanso/core/community';
import type { Language } from '@remanso/core/languages';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A story, or a reply to one. Lock it with `lockPost` and change it with `changePost`. */
@Entity('posts')
export class PostEntity {
  @PrimaryColumn('uuid') id!: string;
  /** The order of arrival, which lists page by. */
  @Column({ type: 'bigint', insert: false, update: false }) seq!: number;
  @Column('uuid', { nullable: true }) storyId!: string | null;
  @Column('uuid', { nullable: true }) authorId!: string | null;
  @Column('text', { nullable: true }) topic!: Topic | null;
  @Column('text') language!: Language;
  @Column('text', { nullable: true }) body!: string | null;
  @Column('text') status!: PostStatus;
  @Column('timestamptz') createdAt!: Date;
  @Column('integer') supportCount!: number;
  /** Visible replies only. */
  @Column('integer') replyCount!: number;

  /** On a reply: the story's author, until they have seen it. */
  @Column('uuid', { nullable: true }) unreadBy!: string | null;
  @Column('boolean') showsRisk!: boolean;
  @Column('boolean') hasWorryNotice!: boolean;
  @Column('boolean') hasReviewNotice!: boolean;

  /** This and the next two say why the item waits for a moderator. A verdict clears them. */
  @Column('integer') reportCount!: number;
  @Column('integer') worryCount!: number;
  @Column('boolean') isScreened!: boolean;
  @Column('boolean') mayHideItself!: boolean;
  @Column('smallint', { nullable: true }) queueRank!: number | null;
  @Column('timestamptz', { nullable: true }) queuedAt!: Date | null;
  @Column('text', { nullable: true }) verdict!: Verdict | null;
  @Column('text', { nullable: true }) verdictReason!: RulingReason | null;
  /** Rises with whatever a moderator must see before ruling: a colleague's verdict, or a first worry. */
  @Column('integer') version!: number;
}
