import { CLOSE_TOO_FAST, CLOSE_UNAUTHENTICATED, COMPANION_LIMITS } from '@remanso/core/companion';
import type { ServerFrame } from '@remanso/core/contracts';
import type { WebSocket } from 'ws';
import type { Caller } from '../access/access';
import type { Turn } from './turn';

const MINUTE_MS = 60_000;
const PING_AFTER_MS = 40_000;
const DROP_AFTER_MS = 60_000;

/** One socket, with who is on it and what it is waiting for. */
export class Connection {
  member?: Pick<Caller, 'userId' | 'sessionId'>;
  /** Set by the first frame. Later frames wait for it. */
  signingIn?: Promise<void>;
  readonly turns = new Set<Turn>();
  private readonly openedAt = performance.now();
  private heardAt = this.openedAt;
  private minute = { start: this.openedAt, frames: 0 };

  constructor(private readonly socket: WebSocket) {
    for (const event of ['message', 'ping', 'pong']) socket.on(event, () => this.hear());
  }

  send(frame: ServerFrame) {
    if (this.socket.bufferedAmount > COMPANION_LIMITS.bufferedBytes) this.socket.terminate();
    else this.socket.send(JSON.stringify(frame));
  }

  /** Stops the model at once: the other side may never finish the closing handshake. */
  close(code?: number) {
    for (const turn of this.turns) turn.stop();
    this.socket.close(code);
  }

  get isOpen() {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Ends a socket that never signed in, or whose device has gone without a word. */
  checkPulse(now: number) {
    if (!this.signingIn && now - this.openedAt > COMPANION_LIMITS.signInSeconds * 1000)
      this.close(CLOSE_UNAUTHENTICATED);
    else if (now - this.heardAt > DROP_AFTER_MS) this.socket.terminate();
    else if (now - this.heardAt > PING_AFTER_MS) this.socket.ping();
  }

  private hear() {
    this.heardAt = performance.now();
    if (this.heardAt - this.minute.start > MINUTE_MS) this.minute = { start: this.heardAt, frames: 0 };
    if (++this.minute.frames > COMPANION_LIMITS.framesPerMinute) this.close(CLOSE_TOO_FAST);
  }
}
