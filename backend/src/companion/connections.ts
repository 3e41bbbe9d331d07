import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { CLOSE_REPLACED, CLOSE_UNAUTHENTICATED, COMPANION_LIMITS } from '@remanso/core/companion';
import { DataSource } from 'typeorm';
import type { WebSocket } from 'ws';
import type { Caller } from '../access/access';
import { LOGGER, type Logger } from '../logging/logger';
import { Connection } from './connection';

const SWEEP_MS = 3000;
/** How long the turns in flight may go on once the server has been told to stop. */
export const SHUTDOWN_GRACE_MS = 7000;

/** The sockets of this process. */
@Injectable()
export class Connections implements OnModuleInit, OnModuleDestroy {
  private readonly bySocket = new Map<WebSocket, Connection>();
  private readonly byMember = new Map<string, Connection[]>();
  private nextSweep?: NodeJS.Timeout;

  constructor(
    private readonly database: DataSource,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  onModuleInit() {
    this.nextSweep = setTimeout(async () => {
      await this.sweep().catch((err: unknown) => this.logger.warn({ err }, 'sessions were not checked'));
      this.nextSweep?.refresh();
    }, SWEEP_MS).unref();
  }

  onModuleDestroy() {
    clearTimeout(this.nextSweep);
    this.nextSweep = undefined;
    setTimeout(() => {
      for (const { turns } of this.bySocket.values()) for (const turn of turns) turn.abandon();
    }, SHUTDOWN_GRACE_MS).unref();
  }

  get count() {
    return this.bySocket.size;
  }

  add(socket: WebSocket) {
    this.bySocket.set(socket, new Connection(socket));
  }

  of(socket: WebSocket) {
    return this.bySocket.get(socket);
  }

  /** Past the cap the oldest socket goes, since the newest is the one in the member's hand. */
  admit(connection: Connection, { userId, sessionId }: Caller) {
    if (!connection.isOpen) return;
    connection.member = { userId, sessionId };
    const theirs = [...(this.byMember.get(userId) ?? []), connection];
    if (theirs.length > COMPANION_LIMITS.socketsPerMember) theirs.shift()?.close(CLOSE_REPLACED);
    this.byMember.set(userId, theirs);
  }

  remove(socket: WebSocket) {
    const connection = this.bySocket.get(socket);
    this.bySocket.delete(socket);
    connection?.close();
    if (!connection?.member) return;
    const { userId } = connection.member;
    const others = this.byMember.get(userId)?.filter((other) => other !== connection) ?? [];
    if (others.length > 0) this.byMember.set(userId, others);
    else this.byMember.delete(userId);
  }

  /** A session can end on any process, so one query asks which of ours are gone. */
  async sweep(now = performance.now()) {
    const connections = [...this.bySocket.values()];
    for (const connection of connections) connection.checkPulse(now);

    const sessionIds = connections.flatMap(({ member }) => member?.sessionId ?? []);
    if (sessionIds.length === 0) return;
    const rows = await this.database.query<{ id: string }[]>(
      `SELECT id FROM unnest($1::uuid[]) AS held (id)
       WHERE NOT EXISTS (SELECT FROM sessions WHERE id = held.id AND NOT is_ended)`,
      [sessionIds],
    );
    const ended = new Set(rows.map(({ id }) => id));
    for (const connection of connections) {
      if (connection.member && ended.has(connection.member.sessionId))
        connection.close(CLOSE_UNAUTHENTICATED);
    }
  }
}
