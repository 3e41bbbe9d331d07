import { UseGuards, type ExecutionContext } from '@nestjs/common';
import { Refusal } from '../http/refusal';
import type { CallerRequest } from './access';

/** Closes a route or controller to a suspended alias. It runs after the access guard has read the caller. */
export const NotSuspended = () =>
  UseGuards({
    canActivate(context: ExecutionContext) {
      if (context.switchToHttp().getRequest<CallerRequest>().caller?.suspended)
        throw new Refusal('suspended');
      return true;
    },
  });
