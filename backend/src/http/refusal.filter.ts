import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import { REFUSALS, type RefusalBody } from '@remanso/core/refusals';
import type { FastifyReply } from 'fastify';
import type { Logger } from '../logging/logger';
import { Refusal } from './refusal';

const FOREIGN_KEY_VIOLATION = '23503';

@Catch()
export class RefusalFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost) {
    const body = this.describe(error);
    void host.switchToHttp().getResponse<FastifyReply>().status(REFUSALS[body.code]).send(body);
  }

  private describe(error: unknown): RefusalBody {
    if (error instanceof Refusal) return { code: error.code, fields: error.fields };
    // Of the rows that others refer to, only profiles are ever deleted: the account went during this request.
    if ((error as { code?: unknown } | null)?.code === FOREIGN_KEY_VIOLATION)
      return { code: 'unauthenticated' };
    const status = error instanceof HttpException ? error.getStatus() : 500;
    if (status === 404) return { code: 'not_found' };
    if (status === 413) return { code: 'too_large' };
    if (status < 500) return { code: 'invalid' };
    this.logger.error({ err: error }, 'request failed');
    return { code: 'internal' };
  }
}
