import { Controller, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Access } from '../access/access';
import { Refusal } from '../http/refusal';

@Controller('health')
@Access('public')
export class HealthController {
  constructor(private readonly database: DataSource) {}

  @Get()
  async check() {
    await this.database.query('SELECT 1').catch(() => {
      throw new Refusal('unavailable');
    });
    return { status: 'ok' };
  }
}
