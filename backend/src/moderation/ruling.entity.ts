import type { RulingAction, RulingReason } from '@remanso/core/community';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** The audit row of one ruling. It holds no text and no alias, only references that a deletion empties. */
@Entity('rulings')
export class RulingEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint', generatedIdentity: 'ALWAYS' }) seq!: number;
  @Column('uuid', { nullable: true }) moderatorId!: string | null;
  /** Whom it concerns: an item's author or, with `isAboutSender`, a report's sender. */
  @Column('uuid', { nullable: true }) memberId!: string | null;
  @Column('boolean') isAboutSender!: boolean;
  @Column('uuid', { nullable: true }) postId!: string | null;
  @Column('text') action!: RulingAction;
  @Column('text') reason!: RulingReason;
  @Column('timestamptz') createdAt!: Date;
}
