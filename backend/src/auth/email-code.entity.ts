import { Column, Entity, PrimaryColumn } from 'typeorm';

export type CodePurpose = 'sign-up' | 'reset';

/** Each request for a code gets its own row, so a stranger's wrong guesses never spoil the member's code. */
@Entity('email_codes')
export class EmailCodeEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') email!: string;
  @Column('text') purpose!: CodePurpose;
  @Column('text') codeHash!: string;
  @Column('boolean') isLong!: boolean;
  @Column('integer') tries!: number;
  @Column('timestamptz') expiresAt!: Date;
}
