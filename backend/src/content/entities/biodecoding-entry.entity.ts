import type { BodyArea } from '@remanso/core/content';
import type { BiodecodingEntry } from '@remanso/core/contracts';
import type { Translatable } from '@remanso/core/languages';
import { Column, Entity } from 'typeorm';
import { ItemEntity } from './item.entity';

@Entity('biodecoding_entries')
export class BiodecodingEntryEntity extends ItemEntity implements BiodecodingEntry {
  @Column('text') bodyArea!: BodyArea;
  @Column('jsonb') signal!: Translatable;
  @Column('jsonb') theme!: Translatable;
  @Column('jsonb') questions!: Translatable[];
}
