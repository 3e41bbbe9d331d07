import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { CardsOfDay } from '@remanso/core/contracts';
import { Repository } from 'typeorm';
import { CardCountEntity } from './card-count.entity';

const DAYS_LISTED = 731;

@Injectable()
export class CardCounts {
  constructor(@InjectRepository(CardCountEntity) private readonly counts: Repository<CardCountEntity>) {}

  async add(count: number) {
    await this.counts.query(
      `INSERT INTO crisis_card_counts AS c VALUES ((now() AT TIME ZONE 'UTC')::date, $1)
       ON CONFLICT (day) DO UPDATE SET shown = c.shown + $1`,
      [count],
    );
  }

  async list(): Promise<CardsOfDay[]> {
    const rows = await this.counts.find({ order: { day: 'DESC' }, take: DAYS_LISTED });
    return rows.map(({ day, shown }) => ({ day, shown }));
  }
}
