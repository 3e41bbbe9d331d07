import type { LoggerService } from '@nestjs/common';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from '../settings/settings';

export type { Logger };
export const LOGGER = Symbol('logger');

/** An error's message and properties can quote SQL parameters or a member's words, so neither is kept. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, status } = error as { code?: unknown; status?: unknown };
  const stack = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm);
  return { type: error.constructor.name, code, status, stack };
}

export const createLogger = (settings: Settings, destination?: DestinationStream): Logger =>
  pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } }, destination);

/** Sends Nest's own warnings and errors through the same filter. */
export const forNest = (logger: Logger): LoggerService => ({
  log: (message: string) => logger.debug(message),
  warn: (message: string) => logger.warn(message),
  error: (err: unknown) => logger.error({ err }, 'framework error'),
});
