import type { INestApplication } from '@nestjs/common';
import { WsAdapter } from '@nestjs/platform-ws';
import { COMPANION_LIMITS } from '@remanso/core/companion';
import { aboutTurn, clientFrame, type ClientFrame } from '@remanso/core/contracts';
import { SHUTDOWN_GRACE_MS } from './connections';

export const FRAME_EVENT = 'frame';
export type ReceivedFrame = ClientFrame | { type: 'invalid'; turnId?: string };

/** Time for an abandoned turn to release its lock and tell its member. */
const FAREWELL_MS = 2000;

function readFrame(data: unknown): ReceivedFrame {
  try {
    const json: unknown = typeof data === 'string' ? JSON.parse(data) : null;
    return clientFrame.safeParse(json).data ?? { type: 'invalid', ...aboutTurn.safeParse(json).data };
  } catch {
    return { type: 'invalid' };
  }
}

/** Nest drops frames that name no `event`. Ours all go to one handler, so that even a bad one is answered. */
export const createSocketAdapter = (app: INestApplication) =>
  new WsAdapter(app, {
    messageParser: (data) => ({ event: FRAME_EVENT, data: readFrame(data) }),
    maxPayload: COMPANION_LIMITS.frameBytes,
    maxSendBufferSize: COMPANION_LIMITS.bufferedBytes,
    maxConcurrentMessages: 8,
    gracefulShutdown: true,
    gracePeriod: SHUTDOWN_GRACE_MS + FAREWELL_MS,
  });
