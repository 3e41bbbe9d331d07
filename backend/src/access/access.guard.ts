import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { hasRole } from '@remanso/core/roles';
import { Refusal } from '../http/refusal';
import { SessionsService } from '../sessions/sessions.service';
import { AUDIENCE, type Audience, type CallerRequest } from './access';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext) {
    // A socket has no headers to read. Its gateway checks the session on each turn.
    if (context.getType() === 'ws') return true;

    const audience = this.reflector.getAllAndOverride<Audience | undefined>(AUDIENCE, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (!audience) throw new Refusal('forbidden');
    if (audience === 'public') return true;

    const request = context.switchToHttp().getRequest<CallerRequest>();
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    request.caller = token ? await this.sessions.authenticate(token) : undefined;
    if (!request.caller) throw new Refusal('unauthenticated');
    if (!hasRole(request.caller.role, audience)) throw new Refusal('forbidden');
    return true;
  }
}
