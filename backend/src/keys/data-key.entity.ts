import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A member's data key, wrapped on their device. The server cannot open it. */
@Entity('data_keys')
export class DataKeyEntity {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') keyId!: string;
  /** Recognises a device that holds the key. */
  @Column('text') proofHash!: string;
  @Column('text') recoveryWrap!: string;
  @Column('jsonb') ringWraps!: Record<string, string>;
  @Column('text', { nullable: true }) passwordWrap!: string | null;
  @Column('boolean') isPasswordCurrent!: boolean;
  @Column('boolean') isCodeSaved!: boolean;
  /** Added with the password or right after a sign-in, so not by someone who only has a stolen session. */
  @Column('boolean') isVouched!: boolean;
  @Column('timestamptz') createdAt!: Date;
}
