import { Inject } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  SubscribeMessage,
  WebSocketGateway,
  type OnGatewayDisconnect,
} from '@nestjs/websockets';
import { CLOSE_UNAUTHENTICATED, COMPANION_LIMITS, COMPANION_PATH } from '@remanso/core/companion';
import { authFrame, userMessageFrame, type ServerFrame } from '@remanso/core/contracts';
import type { WebSocket } from 'ws';
import { DailyLimits, type Allowance } from '../limits/daily-limits';
import { LOGGER, type Logger } from '../logging/logger';
import { SessionsService } from '../sessions/sessions.service';
import { CHAT_MODEL, type ChatModel, type ModelMessage } from './chat-model';
import { SYSTEM_PROMPTS } from './prompt';

const MESSAGES: Allowance = { name: 'companion', perDay: COMPANION_LIMITS.messagesPerDay };

const send = (socket: WebSocket, frame: ServerFrame) => socket.send(JSON.stringify(frame));

@WebSocketGateway({ path: COMPANION_PATH, maxPayload: COMPANION_LIMITS.frameBytes })
export class CompanionGateway implements OnGatewayDisconnect {
  private readonly connections = new WeakMap<WebSocket, { sessionId: string; closed: AbortController }>();

  constructor(
    private readonly sessions: SessionsService,
    private readonly limits: DailyLimits,
    @Inject(CHAT_MODEL) private readonly model: ChatModel,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  @SubscribeMessage('auth')
  async authenticate(@ConnectedSocket() socket: WebSocket, @MessageBody() frame: unknown) {
    const token = authFrame.safeParse(frame).data?.token;
    const caller = token && (await this.sessions.authenticate(token));
    if (!caller) return socket.close(CLOSE_UNAUTHENTICATED);
    this.connections.set(socket, { sessionId: caller.sessionId, closed: new AbortController() });
    send(socket, { type: 'ready' });
  }

  @SubscribeMessage('user_message')
  async answer(@ConnectedSocket() socket: WebSocket, @MessageBody() frame: unknown) {
    const connection = this.connections.get(socket);
    const caller = connection && (await this.sessions.callerOf(connection.sessionId));
    if (!caller) return socket.close(CLOSE_UNAUTHENTICATED);
    const turn = userMessageFrame.safeParse(frame).data;
    if (!turn) return send(socket, { type: 'error', code: 'invalid' });
    const { turnId } = turn;
    if (!(await this.limits.take(MESSAGES, caller))) return send(socket, { type: 'limit', turnId });

    const messages: ModelMessage[] = [
      { role: 'system', content: SYSTEM_PROMPTS[turn.language] },
      ...turn.history,
      { role: 'user', content: turn.text },
    ];
    try {
      for await (const text of this.model.reply(messages, connection.closed.signal)) {
        send(socket, { type: 'delta', turnId, text });
      }
      send(socket, { type: 'done', turnId });
    } catch (err) {
      this.logger.error({ err }, 'the model failed');
      send(socket, { type: 'error', turnId, code: 'unavailable' });
      await this.limits.giveBack(MESSAGES, caller);
    }
  }

  handleDisconnect(socket: WebSocket) {
    this.connections.get(socket)?.closed.abort();
  }
}
