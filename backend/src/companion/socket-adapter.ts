import type { INestApplication } from '@nestjs/common';
import { WsAdapter } from '@nestjs/platform-ws';

/** Nest routes frames on `event`; ours name themselves with `type`. */
export const createSocketAdapter = (app: INestApplication) =>
  new WsAdapter(app, {
    messageParser(raw) {
      const frame = JSON.parse((raw as Buffer).toString()) as { type: string };
      return { event: frame.type, data: frame };
    },
  });
