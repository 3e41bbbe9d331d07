import { Controller, Get, Headers, Inject, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Access } from '../access/access';
import { Refusal } from '../http/refusal';
import { hashToken } from '../sessions/secrets';
import { SETTINGS, type Settings } from '../settings/settings';
import { Metrics } from './metrics';

@Controller('metrics')
export class MetricsController {
  constructor(
    private readonly metrics: Metrics,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Prometheus has no account. It shows the operator's token, and without one set the route stays closed. */
  @Get()
  @Access('public')
  read(
    @Headers() { authorization = '' }: Record<string, string>,
    @Res({ passthrough: true }) reply: FastifyReply,
  ) {
    const token = this.settings.METRICS_TOKEN;
    if (!token || hashToken(authorization) !== hashToken(`Bearer ${token}`)) throw new Refusal('not_found');
    reply.type(this.metrics.registry.contentType);
    return this.metrics.registry.metrics();
  }
}
