import type { RecordKind, SyncRecord } from '@remanso/core/contracts';
import type { Version } from '@remanso/core/sync';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A private record of any kind: a journal entry, a conversation, a message, and so on. */
@Entity('records')
export class RecordEntity {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('uuid') id!: string;
  @Column('text') kind!: RecordKind;
  /** Its place in the member's own sequence of changes: the pull cursor. */
  @Column('bigint') revision!: number;
  @Column('jsonb') version!: Version;
  @Column('timestamptz') at!: Date;
  /** Null once deleted. The row stays, so that other devices learn of the deletion. */
  @Column('jsonb', { nullable: true }) fields!: SyncRecord['fields'];
  @Column('text', { nullable: true }) sealed!: string | null;
}
