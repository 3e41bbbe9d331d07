import type { AuditAction, AuditSubject } from '@remanso/core/contracts';
import type { Difference } from '@remanso/core/differences';
import type { Translatable } from '@remanso/core/languages';
import { Column, Entity, PrimaryColumn, VirtualColumn } from 'typeorm';
import { aliasIn } from '../../profiles/alias-column';

/** One change to an item or to a member's role. People appear only as foreign keys. */
@Entity('audit_entries')
export class AuditEntryEntity {
  @PrimaryColumn('bigint', { insert: false }) id!: number;
  @Column('text') subject!: AuditSubject;
  @Column('text') action!: AuditAction;
  @Column('text', { nullable: true }) itemId!: string | null;
  @Column('jsonb', { nullable: true }) title!: Translatable | null;
  @Column('uuid', { nullable: true }) memberId!: string | null;
  @Column('jsonb') differences!: Difference[];
  @Column('uuid', { nullable: true }) adminId!: string | null;
  @Column('timestamptz') at!: Date;
  @VirtualColumn('text', aliasIn('member_id')) memberAlias!: string | null;
  @VirtualColumn('text', aliasIn('admin_id')) adminAlias!: string | null;
}
