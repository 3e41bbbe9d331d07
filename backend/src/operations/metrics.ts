import { Injectable } from '@nestjs/common';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { Connections } from '../companion/connections';

/** What the operator's Prometheus reads. Labels hold route patterns, never anything of a member's. */
@Injectable()
export class Metrics {
  readonly registry = new Registry();

  readonly requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer an HTTP request.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5],
    registers: [this.registry],
  });

  constructor(connections: Connections) {
    new Gauge({
      name: 'companion_sockets',
      help: 'Open chat sockets.',
      registers: [this.registry],
      collect() {
        this.set(connections.count);
      },
    });
    collectDefaultMetrics({ register: this.registry });
  }
}
