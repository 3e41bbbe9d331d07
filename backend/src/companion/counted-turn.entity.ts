import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A message that has been counted, kept for a day so that its retries are not. */
@Entity('counted_turns')
export class CountedTurnEntity {
  @PrimaryColumn('uuid') userId!: string;
  /** A hash of the turn's id and text. The id is random and stored only sealed, so no guess can be tested. */
  @PrimaryColumn('text') fingerprint!: string;
  @Column('integer') retriesLeft!: number;
  @Column('timestamptz') expiresAt!: Date;
}
