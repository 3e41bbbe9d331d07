import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A member's turn in flight. Its process keeps renewing it, so it lapses soon after a crash. */
@Entity('turn_locks')
export class TurnLockEntity {
  @PrimaryColumn('uuid') userId!: string;
  @Column('uuid') holder!: string;
  @Column('timestamptz') expiresAt!: Date;
}
