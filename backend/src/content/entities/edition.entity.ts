import type { OfflineKind } from '@remanso/core/content';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('content_editions')
export class EditionEntity {
  @PrimaryColumn('text') kind!: OfflineKind;
  @Column('text') edition!: string;
}
