// What ties a member to an item, to another member or to the rules.
import type { ReportReason } from '@remanso/core/community';
import { Column, Entity, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';

export abstract class Mark {
  @PrimaryColumn('uuid') memberId!: string;
  @PrimaryColumn('uuid') postId!: string;
  @Column('timestamptz') createdAt!: Date;
}

@Entity('supports')
export class SupportEntity extends Mark {}

@Entity('worries')
export class WorryEntity extends Mark {}

@Entity('reports')
export class ReportEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') postId!: string;
  @Column('uuid', { nullable: true }) reporterId!: string | null;
  @Column('text') reason!: ReportReason;
  @Column('text') outcome!: 'open' | 'upheld' | 'dismissed';
  @Column('timestamptz') createdAt!: Date;
}

@Entity('blocks')
export class BlockEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') blockerId!: string;
  @Column('uuid') blockedId!: string;
  @Column('timestamptz') createdAt!: Date;
}

@Entity('rule_acceptances')
export class RuleAcceptanceEntity {
  @PrimaryColumn('uuid') memberId!: string;
  @Column('timestamptz') createdAt!: Date;
}
