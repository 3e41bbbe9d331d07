import { Column, Entity, PrimaryColumn } from 'typeorm';

/** How many Crisis cards the chat showed on one UTC day, to anyone. */
@Entity('crisis_card_counts')
export class CardCountEntity {
  @PrimaryColumn('date') day!: string;
  @Column('integer') shown!: number;
}
