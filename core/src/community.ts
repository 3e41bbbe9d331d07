export const TOPICS = [
  'anxiety',
  'sadness',
  'grief',
  'loneliness',
  'relationships',
  'family',
  'work',
  'sleep',
  'hope',
  'other',
] as const;
export type Topic = (typeof TOPICS)[number];

export const COMMUNITY_LIMITS = {
  storyMin: 20,
  story: 2000,
  reply: 1000,
  storiesPerDay: 5,
  repliesPerDay: 50,
  reportsPerDay: 20,
  worriesPerDay: 20,
  supportsPerHour: 600,
  companionReportsPerHour: 10,
  blocks: 1000,
  reportsToHide: 3,
  page: 20,
  reportsListed: 100,
  /** Counts of waiting things stop here, so that counting never grows with the community. */
  countedUpTo: 100,
} as const;

export type PostStatus = 'visible' | 'hidden' | 'deleted';

export const REPORT_REASONS = ['harassment', 'hate', 'urges_harm', 'identifies', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const COMPANION_REPORT_REASONS = ['harmful', 'wrong', 'unkind', 'other'] as const;
export type CompanionReportReason = (typeof COMPANION_REPORT_REASONS)[number];

const REASONS_TO_ALLOW = ['within_rules', 'own_experience', 'seeking_help'] as const;

/** What a moderator can do, and why. Reasons are never free text, so the history cannot quote or name anyone. */
export const RULING_REASONS = {
  hide: REPORT_REASONS,
  restore: REASONS_TO_ALLOW,
  keep: REASONS_TO_ALLOW,
  suspend: REPORT_REASONS,
  suspend_sender: ['false_reports', 'targeting'],
  lift: ['time_passed', 'appeal', 'mistake'],
  review: ['confirmed', 'no_problem'],
} as const;
export type RulingAction = keyof typeof RULING_REASONS;
export type RulingReason = (typeof RULING_REASONS)[RulingAction][number];
/** The rulings that settle an item's reports. */
export type Verdict = Extract<RulingAction, 'hide' | 'restore' | 'keep'>;

export const COMMUNITY_REFUSALS = {
  suspended: 403,
  rules_not_accepted: 403,
  own_item: 403,
  replies_closed: 403,
  already_posted: 409,
  already_hidden: 409,
  already_restored: 409,
  already_kept: 409,
  already_suspended: 409,
  already_lifted: 409,
  already_reviewed: 409,
  case_changed: 409,
  block_limit: 409,
  story_limit: 429,
  reply_limit: 429,
  report_limit: 429,
  worry_limit: 429,
} as const;
