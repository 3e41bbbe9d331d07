import type { CompanionReportReason } from '@remanso/core/community';
import type { Language } from '@remanso/core/languages';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One reply of the companion that a member reported. Nothing here leads back to the member. */
@Entity('companion_reports')
export class CompanionReportEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column({ type: 'bigint', insert: false, update: false }) seq!: number;
  /** Null once reviewed. */
  @Column('text', { nullable: true }) text!: string | null;
  @Column('text') language!: Language;
  @Column('text') reason!: CompanionReportReason;
  @Column('date') reportedOn!: string;
}
