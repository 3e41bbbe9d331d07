import { Controller, Get, Header, Param, Req, Res } from '@nestjs/common';
import { editionsTag, type OfflineKind } from '@remanso/core/content';
import { offlineKind } from '@remanso/core/contracts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Access } from '../access/access';
import { DeliveryService } from './delivery.service';

/** Open to all, because hotlines need no account. */
@Controller('content')
@Access('public')
export class DeliveryController {
  constructor(private readonly delivery: DeliveryService) {}

  @Get()
  async editions(@Req() request: FastifyRequest, @Res() reply: FastifyReply) {
    const editions = await this.delivery.editions();
    const etag = editionsTag(editions);
    reply.headers({ etag, 'cache-control': 'no-cache' });
    // A proxy may have marked the tag as weak, or added tags of its own.
    return request.headers['if-none-match']?.includes(etag) ? reply.status(304).send() : reply.send(editions);
  }

  @Get(':kind')
  @Header('content-type', 'application/json; charset=utf-8')
  @Header('cache-control', 'no-cache')
  list(@Param('kind', { schema: offlineKind }) kind: OfflineKind) {
    return this.delivery.list(kind);
  }
}
