import { Controller, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Access } from '../access/access';
import { Refusal } from '../http/refusal';

@Controller('health')
@Access('public')
export class HealthController {
  constructor(private readonly database: DataSource) {}

  /** Readiness: whether this process can serve members now. */
  @Get()
  async ready() {
    await this.database.query('SELECT 1').catch(() => {
      throw new Refusal('unavailable');
    });
    return { status: 'ok' };
  }

  /** Liveness. It ignores the database, since a restart would not bring that back. */
  @Get('live')
  live() {
    return { status: 'ok' };
  }
}
