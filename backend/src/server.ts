import 'reflect-metadata';
import helmet from '@fastify/helmet';
import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { toFieldProblems } from '@remanso/core/refusals';
import { AppModule, type ServerParts } from './app.module';
import { createSocketAdapter } from './companion/socket-adapter';
import { BODY_LIMITS, refuseSprawlingBodies } from './http/body-limits';
import { Refusal } from './http/refusal';
import { RefusalFilter } from './http/refusal.filter';
import { forNest } from './logging/logger';
import { Metrics } from './operations/metrics';

/** Builds the whole server, ready to listen. Production, development and tests differ only in `parts`. */
export async function createServer(parts: ServerParts): Promise<NestFastifyApplication> {
  const { settings, logger } = parts;
  const http = new FastifyAdapter({
    bodyLimit: BODY_LIMITS.bytes,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
  });

  const app = await NestFactory.create<NestFastifyApplication>(AppModule.with(parts), http, {
    logger: forNest(logger),
    abortOnError: false,
  });
  const { requests } = app.get(Metrics);
  http
    .getInstance()
    .addHook('onRequest', (_request, reply, done) => {
      // Browsers and phones would otherwise keep answers on disk, outside the sealed cache.
      reply.header('cache-control', 'no-store');
      done();
    })
    .addHook('preValidation', refuseSprawlingBodies)
    .addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
      // The route's pattern, never its URL: paths and queries can name a member's records.
      const request = { method, route: routeOptions.url ?? 'unknown', status: statusCode };
      requests.observe(request, elapsedTime / 1000);
      logger.info({ ...request, ms: Math.round(elapsedTime) });
      done();
    });
  await app.register(helmet);
  app.enableCors({
    origin: settings.WEB_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['ETag'],
    maxAge: 7200,
  });
  app.useGlobalFilters(new RefusalFilter(logger));
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: (issues) => new Refusal('invalid', toFieldProblems(issues)),
    }),
  );
  app.useWebSocketAdapter(createSocketAdapter(app));

  const about = new DocumentBuilder().setTitle('Remanso API').setVersion('1').addBearerAuth().build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, about), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
  return app;
}
