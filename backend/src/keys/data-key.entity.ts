import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A member's data key, wrapped on their device. The server cannot open it. */
@Entity('data_keys')
export class DataKeyEntity {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') keyId!: string;
  @Column('text') passwordWrap!: string;
  @Column('timestamptz') createdAt!: Date;
}
