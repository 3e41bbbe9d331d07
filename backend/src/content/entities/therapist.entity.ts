import type { Therapist } from '@remanso/core/contracts';
import type { Translatable } from '@remanso/core/languages';
import type { Modality, Specialty, SpokenLanguage } from '@remanso/core/therapists';
import { Column, Entity, VirtualColumn } from 'typeorm';
import { aliasIn } from '../../profiles/alias-column';
import { ItemEntity } from './item.entity';

// The driver reads `numeric` as a string.
const AMOUNT = { transformer: { from: Number, to: (amount: number) => amount } };

@Entity('therapists')
export class TherapistEntity extends ItemEntity implements Therapist {
  @Column('text') name!: string;
  @Column('jsonb') credentials!: Translatable;
  @Column('jsonb', { nullable: true }) about!: Translatable | null;
  @Column('text') licenseNumber!: string;
  @Column('text') licenseRegion!: string;
  @Column('text', { array: true }) countries!: string[];
  @Column('text', { array: true }) languages!: SpokenLanguage[];
  @Column('text', { array: true }) specialties!: Specialty[];
  @Column('text') modality!: Modality;
  @Column('numeric', AMOUNT) feeMin!: number;
  @Column('numeric', AMOUNT) feeMax!: number;
  @Column('text') currency!: string;
  @Column('text', { nullable: true }) contactUrl!: string | null;
  @Column('text', { nullable: true }) messagingUrl!: string | null;
  @Column('text', { nullable: true }) phone!: string | null;
  @Column({ type: 'boolean', insert: false, update: false }) verified!: boolean;
  @Column('timestamptz', { nullable: true }) verifiedAt!: Date | null;
  @Column('uuid', { nullable: true }) verifiedBy!: string | null;
  @VirtualColumn('text', aliasIn('verified_by')) verifierAlias!: string | null;
}
