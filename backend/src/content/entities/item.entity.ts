import { Column, PrimaryColumn } from 'typeorm';

/** What every kind of content has. */
export abstract class ItemEntity {
  @PrimaryColumn('text') id!: string;
  /** Lists keep the order in which items were added. */
  @Column({ type: 'integer', insert: false, update: false }) ordinal!: number;
  /** Rises with each change, which is how two admins' edits are told apart. */
  @Column('integer') version!: number;
  /** A removed item keeps its row, so that it can be restored and its id is never used again. */
  @Column('boolean') removed!: boolean;
}
