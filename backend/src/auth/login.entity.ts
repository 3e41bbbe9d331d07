import { Column, Entity, PrimaryColumn } from 'typeorm';

/** How a member signs in with e-mail and password. */
@Entity('logins')
export class LoginEntity {
  @PrimaryColumn('uuid') userId!: string;
  @Column('text') email!: string;
  /** Argon2id of the credential that the device derives from the password. */
  @Column('text') credentialHash!: string;
}
