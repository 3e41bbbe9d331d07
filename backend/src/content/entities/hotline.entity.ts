import type { Hotline } from '@remanso/core/contracts';
import type { Translatable } from '@remanso/core/languages';
import { Column, Entity } from 'typeorm';
import { ItemEntity } from './item.entity';

@Entity('hotlines')
export class HotlineEntity extends ItemEntity implements Hotline {
  @Column('text') country!: string;
  @Column('jsonb') name!: Translatable;
  @Column('text') phone!: string;
  @Column('text') dial!: string;
  @Column('text') channel!: Hotline['channel'];
  @Column('text', { nullable: true }) menuOption!: string | null;
  @Column('text', { nullable: true }) smsKeyword!: string | null;
  @Column('jsonb', { nullable: true }) hours!: Translatable | null;
  @Column('text', { array: true }) languages!: string[];
  @Column('jsonb', { nullable: true }) region!: Translatable | null;
  @Column('boolean') isEmergency!: boolean;
  @Column('integer') priority!: number;
  @Column('text', { array: true }) sources!: string[];
  @Column('date', { nullable: true }) confirmedOn!: string | null;
}
