import * as z from 'zod';
import {
  COMPANION_REPORT_REASONS,
  RULING_REASONS,
  type ReportReason,
  type RulingAction,
  type RulingReason,
} from '../community';
import { COMPANION_LIMITS } from '../companion';
import type { CommunityPost } from './community';
import { id, language, text } from './fields';

export const queueQuery = z.object({
  after: z
    .string()
    .regex(/^\d-\d{1,13}-\d{1,15}$/)
    .optional(),
});
export type QueueQuery = z.infer<typeof queueQuery>;

export const rulingRequest = (action: RulingAction) =>
  z.object({ reason: z.enum(RULING_REASONS[action], 'required') });
export type RulingRequest = z.infer<ReturnType<typeof rulingRequest>>;

/** `version` is the item's as the moderator saw it, so that nobody overrules a colleague unawares. */
export const verdictRequest = (action: 'hide' | 'restore') =>
  rulingRequest(action).extend({ version: z.int32().min(0) });
export type VerdictRequest = z.infer<ReturnType<typeof verdictRequest>>;

/** `id` is made for the report, so that a retry counts once. It must not be the message's id. */
export const companionReportRequest = z.object({
  id,
  text: text(1, COMPANION_LIMITS.reply),
  language,
  reason: z.enum(COMPANION_REPORT_REASONS, 'required'),
});
export type CompanionReportRequest = z.infer<typeof companionReportRequest>;

export interface CompanionReport extends CompanionReportRequest {
  /** Only the day: a time could be matched with a member's messages. */
  reportedOn: string;
}

export interface ModeratedItem extends Pick<CommunityPost, 'id' | 'status' | 'body' | 'isMine'> {
  version: number;
}

export interface QueuedReport {
  id: string;
  reason: ReportReason;
  /** How many of this sender's earlier reports were dismissed. */
  senderDismissed: number;
  sender: 'active' | 'suspended' | 'gone';
}

export interface QueuedItem extends ModeratedItem, Pick<CommunityPost, 'topic' | 'language'> {
  /** Null once the account is deleted. */
  alias: string | null;
  isAliasSuspended: boolean;
  /** The story that a reply answers. */
  story: Pick<CommunityPost, 'body'> | null;
  queuedAt: string;
  worryCount: number;
  /** The word check put it here. */
  isScreened: boolean;
  reportCount: number;
  reasons: Partial<Record<ReportReason, number>>;
  reports: QueuedReport[];
  earlierRulings: { action: RulingAction; reason: RulingReason; count: number }[];
}

export interface WaitingCounts {
  queue: number;
  companion: number;
}

export interface ActiveSuspension {
  id: string;
  /** Null for the sender of a report. */
  alias: string | null;
  reason: RulingReason;
  createdAt: string;
}

export interface PastRuling {
  id: string;
  action: RulingAction;
  reason: RulingReason;
  createdAt: string;
  /** Aliases are null once their accounts are deleted. A report's sender never has one. */
  moderatorAlias: string | null;
  alias: string | null;
  isAboutSender: boolean;
  /** The item as it is now. */
  item: ModeratedItem | null;
}
