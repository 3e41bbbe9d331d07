import type { RecordFields, RecordKind } from '@remanso/core/contracts';
import type { Version } from '@remanso/core/sync';
import type { Opened } from '../vault/vault';

/** The sealed part of each kind of record. A feature adds its own kinds by augmenting this interface. */
export interface RecordContents {
  entry: { note: string };
}

export type Content<Kind extends RecordKind> = Kind extends keyof RecordContents
  ? RecordContents[Kind]
  : undefined;

/** What a list knows of a record without opening it: enough for charts, counts and filters. */
export interface RecordHead<Kind extends RecordKind> {
  /** Its place in its list. It starts with `at`, so an instant works as a range's bound too. */
  key: string;
  id: string;
  at: string;
  fields: RecordFields<Kind>;
}

export type OpenRecord<Kind extends RecordKind> = RecordHead<Kind> & { version: Version } & Opened<
    Content<Kind>
  >;

export interface RecordDraft<Kind extends RecordKind> {
  id: string;
  at: string;
  fields: RecordFields<Kind>;
  /** Left out, the stored text stays as it is, which is how a locked record's fields are edited. */
  content?: Content<Kind>;
  /** The version that the member was looking at. Text that has arrived since then is kept beside theirs. */
  basedOn?: Version;
}
