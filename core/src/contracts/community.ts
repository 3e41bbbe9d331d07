import * as z from 'zod';
import {
  COMMUNITY_LIMITS,
  REPORT_REASONS,
  TOPICS,
  type PostStatus,
  type ReportReason,
  type RulingReason,
  type Topic,
} from '../community';
import type { Language } from '../languages';
import { id, language, text } from './fields';

export const communityPageQuery = z.object({
  after: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});
export type CommunityPageQuery = z.infer<typeof communityPageQuery>;

export const feedQuery = communityPageQuery.extend({
  topic: z.enum(TOPICS).optional(),
  language: language.optional(),
});
export type FeedQuery = z.infer<typeof feedQuery>;

export const myPostsQuery = communityPageQuery.extend({
  kind: z.enum(['stories', 'replies']).default('stories'),
});
export type MyPostsQuery = z.infer<typeof myPostsQuery>;

/** The device makes `id`, so that sending twice posts once. */
export const storyRequest = z.object({
  id,
  topic: z.enum(TOPICS, 'required'),
  language,
  body: text(COMMUNITY_LIMITS.storyMin, COMMUNITY_LIMITS.story),
});
export type StoryRequest = z.infer<typeof storyRequest>;

export const storyReplyRequest = z.object({ id, body: text(1, COMMUNITY_LIMITS.reply) });
export type StoryReplyRequest = z.infer<typeof storyReplyRequest>;

export const repliesSeenRequest = z.object({ lastReplyId: id });
export type RepliesSeenRequest = z.infer<typeof repliesSeenRequest>;

export const postReportRequest = z.object({ reason: z.enum(REPORT_REASONS, 'required') });
export type PostReportRequest = z.infer<typeof postReportRequest>;

export interface CommunityPage<Item> {
  items: Item[];
  /** Pass it as `after` for the next page. Null on the last one. */
  next: string | null;
}

/** A story or a reply, as one member may see it. */
export interface CommunityPost {
  id: string;
  /** Null for a story. */
  storyId: string | null;
  /** Null for a reply. */
  topic: Topic | null;
  language: Language;
  status: PostStatus;
  /** Null once deleted, like `body`. */
  alias: string | null;
  body: string | null;
  createdAt: string;
  supportCount: number;
  replyCount: number;
  isSupported: boolean;
  isMine: boolean;
  /** This and what follows are told only to the author. */
  newReplyCount: number;
  review: { state: 'pending' } | { state: 'hidden' | 'restored'; reason: RulingReason } | null;
  /** Someone is worried, or the item is hidden and holds a risk phrase: show the Crisis card. */
  offersCare: boolean;
}

export interface PostedItem extends CommunityPost {
  showsRisk: boolean;
}

export interface CommunityStanding {
  hasAcceptedRules: boolean;
  contactEmail: string;
  isSuspended: boolean;
  suspensionReason: RulingReason | null;
  newReplyCount: number;
  /** The member's own items with news that they have not acknowledged. */
  notices: CommunityPost[];
}

export interface BlockedAlias {
  /** The block's own id. */
  id: string;
  alias: string;
  createdAt: string;
}

type ExportedPost = Pick<
  CommunityPost,
  'id' | 'storyId' | 'topic' | 'language' | 'status' | 'body' | 'createdAt'
>;
interface ExportedMark {
  postId: string;
  createdAt: string;
}

export interface CommunityExport {
  stories: ExportedPost[];
  replies: ExportedPost[];
  supports: ExportedMark[];
  reports: (ExportedMark & { reason: ReportReason })[];
  worries: ExportedMark[];
  blocks: BlockedAlias[];
}
