import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One signed-in device. Tokens are stored only as hashes. */
@Entity('sessions')
export class SessionEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  /** The part that all of a session's refresh tokens share, which is how a spent one is recognised. */
  @Column('text') familyHash!: string;
  @Column('text') accessHash!: string;
  @Column('text') refreshHash!: string;
  /** The refresh token before this one, kept until the device shows that it received its new tokens. */
  @Column('text', { nullable: true }) previousHash!: string | null;
  @Column('timestamptz') refreshedAt!: Date;
  @Column('timestamptz') createdAt!: Date;
}
