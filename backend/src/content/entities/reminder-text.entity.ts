import type { ReminderTone } from '@remanso/core/content';
import type { ReminderText } from '@remanso/core/contracts';
import type { Language } from '@remanso/core/languages';
import { Column, Entity } from 'typeorm';
import { ItemEntity } from './item.entity';

@Entity('reminder_texts')
export class ReminderTextEntity extends ItemEntity implements ReminderText {
  @Column('text') language!: Language;
  @Column('text') tone!: ReminderTone;
  @Column('text') text!: string;
}
