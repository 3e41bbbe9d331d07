import * as z from 'zod';
import { CONTENT_KINDS, type ContentKind } from '../content';
import type { Difference } from '../differences';
import type { Translatable } from '../languages';
import { ROLES, type Role } from '../roles';
import { offlineContent } from './content';
import { contentId, text } from './fields';
import { therapist } from './therapist';

/** The one schema of each kind, for its form and its routes. */
export const editableContent = { therapists: therapist, ...offlineContent };
export type ContentItem<Kind extends ContentKind = ContentKind> = z.infer<(typeof editableContent)[Kind]>;

/** An item as admins get it. */
export interface KeptItem<Kind extends ContentKind = ContentKind> {
  item: ContentItem<Kind>;
  version: number;
  /** Only a verified therapist has one. `by` is the admin's alias, or null once that account is deleted. */
  verification?: { at: string; by: string | null };
}

const serial = z.coerce.number().int().min(1);

/** Every change names the version that the admin was looking at. */
export const versionQuery = z.object({ version: serial });
export type VersionQuery = z.infer<typeof versionQuery>;

const auditSubject = z.enum([...CONTENT_KINDS, 'staff']);
export type AuditSubject = z.infer<typeof auditSubject>;

export const auditQuery = z.object({ subject: auditSubject, itemId: contentId, before: serial }).partial();
export type AuditQuery = z.infer<typeof auditQuery>;

export type AuditAction =
  | 'created'
  | 'edited'
  | 'removed'
  | 'restored'
  | 'verified'
  | 'withdrawn'
  | 'verificationCleared'
  | 'roleChanged'
  | 'promotedByOperator';

export interface AuditEntry {
  id: number;
  subject: AuditSubject;
  action: AuditAction;
  itemId: string | null;
  /** What the item was called then, or the alias of the member whose role changed while that account exists. */
  title: Translatable | null;
  differences: Difference[];
  /** The admin's alias, or null once that account is deleted. */
  by: string | null;
  at: string;
}

export interface AuditPage {
  entries: AuditEntry[];
  /** The `before` of the next page. */
  next: number | null;
}

export const roleChange = z.object({ alias: text(1, 60), role: z.enum(ROLES) });
export type RoleChange = z.infer<typeof roleChange>;

export interface StaffMember {
  alias: string;
  role: Role;
}
