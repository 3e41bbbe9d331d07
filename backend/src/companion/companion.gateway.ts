import { Inject } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  SubscribeMessage,
  WebSocketGateway,
  type OnGatewayConnection,
  type OnGatewayDisconnect,
} from '@nestjs/websockets';
import { CLOSE_UNAUTHENTICATED, COMPANION_PATH } from '@remanso/core/companion';
import type { UserMessageFrame } from '@remanso/core/contracts';
import type { WebSocket } from 'ws';
import { LOGGER, type Logger } from '../logging/logger';
import { SessionsService } from '../sessions/sessions.service';
import type { Connection } from './connection';
import { Connections } from './connections';
import { FRAME_EVENT, type ReceivedFrame } from './socket-adapter';
import { Turn } from './turn';
import { TurnsService } from './turns.service';

const CLOSE_SERVER_ERROR = 1011;

@WebSocketGateway({ path: COMPANION_PATH })
export class CompanionGateway implements OnGatewayConnection, OnGatewayDisconnect {
  constructor(
    private readonly connections: Connections,
    private readonly sessions: SessionsService,
    private readonly turns: TurnsService,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  handleConnection(socket: WebSocket) {
    this.connections.add(socket);
  }

  handleDisconnect(socket: WebSocket) {
    this.connections.remove(socket);
  }

  @SubscribeMessage(FRAME_EVENT)
  async receive(@ConnectedSocket() socket: WebSocket, @MessageBody() frame: ReceivedFrame) {
    const connection = this.connections.of(socket);
    if (!connection) return;
    // Nothing may reach Nest's own handler of errors, whose reply repeats the frame.
    await this.handle(connection, frame).catch((err: unknown) => {
      this.logger.error({ err }, 'a frame failed');
      if ('turnId' in frame) connection.send({ type: 'error', code: 'unavailable', turnId: frame.turnId });
      else connection.close(CLOSE_SERVER_ERROR);
    });
  }

  private async handle(connection: Connection, frame: ReceivedFrame) {
    if (frame.type === 'auth' && !connection.signingIn)
      return (connection.signingIn = this.signIn(connection, frame.token));
    await connection.signingIn;
    if (!connection.member) return connection.close(CLOSE_UNAUTHENTICATED);
    if (!connection.isOpen) return;

    switch (frame.type) {
      case 'user_message':
        return this.answer(connection, connection.member.sessionId, frame);
      case 'stop':
        return connection.turns.forEach((turn) => turn.message.turnId === frame.turnId && turn.stop());
      case 'ping':
        return connection.send({ type: 'pong' });
      case 'auth':
        return connection.send({ type: 'error', code: 'invalid' });
      case 'invalid':
        return connection.send({ type: 'error', code: 'invalid', turnId: frame.turnId });
    }
  }

  private async signIn(connection: Connection, token: string) {
    const caller = await this.sessions.authenticate(token);
    if (!caller) return connection.close(CLOSE_UNAUTHENTICATED);
    this.connections.admit(connection, caller);
    connection.send({ type: 'ready' });
  }

  private async answer(connection: Connection, sessionId: string, message: UserMessageFrame) {
    const { turnId } = message;
    const turn = new Turn(message, (progress) => connection.send({ ...progress, turnId }));
    connection.turns.add(turn);
    try {
      const caller = await this.sessions.callerOf(sessionId);
      if (caller) connection.send({ ...(await this.turns.play(caller, turn)), turnId });
      else connection.close(CLOSE_UNAUTHENTICATED);
    } finally {
      connection.turns.delete(turn);
    }
  }
}
