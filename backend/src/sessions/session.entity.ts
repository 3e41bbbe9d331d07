import type { DeviceLabel } from '@remanso/core/contracts';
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
  /** The last refresh request, so that a repeat which was held up on its way is known as the device's own. */
  @Column('text', { nullable: true }) attemptHash!: string | null;
  @Column('text') deviceKind!: DeviceLabel['kind'];
  @Column('text') deviceName!: string;
  /** An ended session opens nothing. Its row stays so that the device can still be told to erase itself. */
  @Column('boolean') isEnded!: boolean;
  /** When the member last proved who they are on this device. */
  @Column('timestamptz') confirmedAt!: Date;
  @Column('timestamptz') refreshedAt!: Date;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz') expiresAt!: Date;
}
