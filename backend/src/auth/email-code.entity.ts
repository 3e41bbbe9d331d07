import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Each request for a code gets its own row, so a stranger's wrong guesses never spoil the member's code. */
@Entity('email_codes')
export class EmailCodeEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') email!: string;
  @Column('text') codeHash!: string;
  @Column('integer') tries!: number;
  @Column('timestamptz') expiresAt!: Date;
}
