import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import type { Language } from '@remanso/core/languages';
import type { Role } from '@remanso/core/roles';
import type { FastifyRequest } from 'fastify';

export type Audience = Role | 'public';
export const AUDIENCE = Symbol('audience');

/** Declares who may call a route or controller. A route that declares nothing is closed to everyone. */
export const Access = (audience: Audience) =>
  applyDecorators(
    SetMetadata(AUDIENCE, audience),
    ApiExtension('x-access', audience),
    ...(audience === 'public' ? [] : [ApiBearerAuth()]),
  );

/** Who is calling, as the database has it at this moment. */
export interface Caller {
  userId: string;
  sessionId: string;
  role: Role;
  suspended: boolean;
  language: Language;
  country: string;
  timeZone: string;
}

export type CallerRequest = FastifyRequest & { caller?: Caller };

export const CurrentCaller = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<CallerRequest>().caller,
);
