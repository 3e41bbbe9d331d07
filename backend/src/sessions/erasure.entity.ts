import { Entity, PrimaryColumn } from 'typeorm';

/** A device that must erase itself. It names nobody, and never expires: a phone can lie in a drawer for years. */
@Entity('erasures')
export class ErasureEntity {
  @PrimaryColumn('text') familyHash!: string;
}
