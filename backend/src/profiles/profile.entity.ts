import type { Language } from '@remanso/core/languages';
import type { Role } from '@remanso/core/roles';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('profiles')
export class ProfileEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') alias!: string;
  @Column('text') language!: Language;
  @Column('text') country!: string;
  @Column('text') timeZone!: string;
  @Column('text') role!: Role;
  @Column('boolean') suspended!: boolean;
  @Column('boolean') reminderOn!: boolean;
  @Column('text') reminderTime!: string;
  /** The wording of "18 or over" and of the health-data consent that was agreed at `createdAt`. */
  @Column('integer') consentVersion!: number;
  @Column('timestamptz') createdAt!: Date;
}
