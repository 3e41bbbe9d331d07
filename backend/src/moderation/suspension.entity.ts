import type { RulingReason } from '@remanso/core/community';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/**
 * A suspension in force. A member can have one by alias and one as the sender of reports. The two never show
 * through each other: if they did, suspending a sender would tell a moderator which alias had reported.
 */
@Entity('suspensions')
export class SuspensionEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column({ type: 'bigint', insert: false, update: false }) seq!: number;
  @Column('uuid') memberId!: string;
  @Column('boolean') isAboutSender!: boolean;
  @Column('text') reason!: RulingReason;
  @Column('timestamptz') createdAt!: Date;
}
