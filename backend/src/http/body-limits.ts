import type { preValidationHookHandler } from 'fastify';
import { Refusal } from './refusal';

export const BODY_LIMITS = { bytes: 1024 * 1024, depth: 16, items: 1000 };

function fits(value: unknown, depthLeft: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  const items = Object.values(value);
  return (
    depthLeft > 0 && items.length <= BODY_LIMITS.items && items.every((item) => fits(item, depthLeft - 1))
  );
}

/** Validation walks a whole body and notes every fault, so one that is too deep or too wide is refused first. */
export const refuseSprawlingBodies: preValidationHookHandler = (request, _reply, done) =>
  done(fits(request.body, BODY_LIMITS.depth) ? undefined : new Refusal('too_large'));
