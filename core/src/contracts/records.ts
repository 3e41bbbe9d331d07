import * as z from 'zod';
import { JOURNAL_LIMITS, MOOD_SCORES, TAGS } from '../journal';
import { SYNC_LIMITS, type Version } from '../sync';
import { calendarDate, clockTime, contentId, id, instant } from './fields';

/** The part of each kind of private record that the server can read. All text is in the sealed part. */
const plainFields = {
  entry: z.object({
    score: z.literal(MOOD_SCORES, 'required'),
    tags: z.array(z.enum(TAGS)).max(JOURNAL_LIMITS.tags, 'too_many'),
    localDate: calendarDate,
    localTime: clockTime,
  }),
  conversation: z.object({}),
  message: z.object({ conversationId: id, role: z.enum(['user', 'assistant']), flaggedCrisis: z.boolean() }),
  exerciseSession: z.object({
    exerciseId: contentId,
    durationSec: z.int().min(0).max(86_400),
    localDate: calendarDate,
  }),
  planStart: z.object({ planId: contentId, localDate: calendarDate }),
  mealCheck: z.object({
    planId: contentId,
    day: z.int().min(1).max(31),
    slot: contentId,
    localDate: calendarDate,
    done: z.boolean(),
  }),
  safetyPlan: z.object({}),
};

export type RecordKind = keyof typeof plainFields;
export type RecordFields<Kind extends RecordKind> = z.infer<(typeof plainFields)[Kind]>;

/** A private record as it travels and as the server keeps it. A deleted one has neither fields nor text. */
export interface SyncRecord<Kind extends RecordKind = RecordKind> {
  id: string;
  kind: Kind;
  version: Version;
  at: string;
  fields: RecordFields<Kind> | null;
  sealed: string | null;
}

const kinds = Object.keys(plainFields) as [RecordKind, ...RecordKind[]];

const version = z
  .record(z.string().regex(/^[0-9a-f]{12}$/), z.int32().positive())
  .refine((edits) => Object.keys(edits).length > 0, 'required')
  .refine((edits) => Object.keys(edits).length <= SYNC_LIMITS.writersPerRecord, 'too_many');

// Only an envelope is accepted, so a faulty client cannot store readable text by mistake.
const envelope = z
  .string()
  .max(SYNC_LIMITS.sealedCharacters, 'too_long')
  .regex(/^\d{1,2}\.[0-9a-f]{16}\.[A-Za-z0-9+/]{53}[A-Za-z0-9+/]+={0,2}$/);

const recordOf = (kind: RecordKind) =>
  z.object({
    id,
    kind: z.literal(kind),
    version,
    at: instant,
    fields: plainFields[kind].nullable(),
    sealed: envelope.nullable(),
  });

const [firstKind, ...otherKinds] = kinds;
const syncRecord = z
  .discriminatedUnion('kind', [recordOf(firstKind), ...otherKinds.map(recordOf)])
  .refine((record) => record.fields !== null || record.sealed === null, 'invalid');

export const pushRequest = z.object({
  records: z
    .array(syncRecord)
    .min(1, 'required')
    .max(SYNC_LIMITS.writesPerPush, 'too_many')
    .refine((records) => new Set(records.map((record) => record.id)).size === records.length, 'invalid'),
});
export interface PushRequest {
  records: SyncRecord[];
}
export interface PushResult {
  /** The server's copy of each record that it did not replace, because it had edits the write lacked. */
  current: SyncRecord[];
}

export const pullQuery = z.object({
  after: z.coerce.number().int().min(0).default(0),
  lastId: id.optional(),
});
export type PullQuery = z.infer<typeof pullQuery>;
export interface PullPage {
  records: SyncRecord[];
  cursor: number;
  more: boolean;
  /** The server no longer has the change that the last pull ended on, so it was restored from a backup. */
  wasRewound: boolean;
}

export const recentQuery = z.object({
  kind: z.enum(kinds),
  limit: z.coerce.number().int().min(1).max(SYNC_LIMITS.recordsPerPull).default(50),
});
export type RecentQuery = z.infer<typeof recentQuery>;
