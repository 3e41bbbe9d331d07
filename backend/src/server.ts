import 'reflect-metadata';
import helmet from '@fastify/helmet';
import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { toFieldProblems } from '@remanso/core/refusals';
import { AppModule, type ServerParts } from './app.module';
import { createSocketAdapter } from './companion/socket-adapter';
import { Refusal } from './http/refusal';
import { RefusalFilter } from './http/refusal.filter';
import { forNest } from './logging/logger';

const BODY_LIMIT_BYTES = 1024 * 1024;

/** Builds the whole server, ready to listen. Production, development and tests differ only in `parts`. */
export async function createServer(parts: ServerParts): Promise<NestFastifyApplication> {
  const { settings, logger } = parts;
  const http = new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
  });
  // The route's pattern, never its URL: paths and queries can name a member's records.
  http.getInstance().addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    logger.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });

  const app = await NestFactory.create<NestFastifyApplication>(AppModule.with(parts), http, {
    logger: forNest(logger),
    abortOnError: false,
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
