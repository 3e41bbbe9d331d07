import type { Profile } from './contracts/profile';
import type { RecordKind } from './contracts/records';

export const EXPORT_FORMAT = { format: 'remanso-export', version: 1 } as const;

/** A record's plain fields and its opened text, side by side. An entry has score, tags, localDate, localTime and note. */
export interface ExportedRecord {
  kind: RecordKind;
  id: string;
  at: string;
  /** Present when the text could not be opened on the exporting device, and so is missing. */
  textMissing?: 'locked' | 'unreadable';
  [field: string]: unknown;
}

export interface ExportFile {
  format: typeof EXPORT_FORMAT.format;
  version: number;
  exportedAt: string;
  profile: Profile;
  /** The member's stories, replies and blocks. Null in an export made offline. */
  community: unknown;
  records: ExportedRecord[];
}
