import { CLOSE_REPLACED, CLOSE_UNAUTHENTICATED } from '@remanso/core/companion';
import type { ClientFrame, ServerFrame } from '@remanso/core/contracts';
import type { Socket, SocketEvents } from '@/lib/ports/socket';

const QUIET_MS = 20_000;
const ANSWER_MS = 10_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

interface LinkParts {
  open(events: SocketEvents): Socket;
  /** The access token, renewed first if it is the one that was rejected. */
  token(rejected?: string): Promise<string>;
}

/** `lost` means that the server is out of reach. `displaced` means that it keeps too many sockets of ours. */
type LinkEvent = ServerFrame | { type: 'lost' } | { type: 'displaced' };

/** A signed-in socket that stays up: it watches its own pulse, renews its token and comes back after a drop. */
export class Link {
  isReady = false;
  private readonly parts: LinkParts;
  private readonly listeners = new Set<(event: LinkEvent) => void>();
  /** Events from any other attempt come too late, and are ignored. */
  private attempt?: { socket?: Socket };
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;

  constructor(parts: LinkParts) {
    this.parts = parts;
  }

  listen(listener: (event: LinkEvent) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  send(frame: ClientFrame) {
    this.attempt?.socket?.send(JSON.stringify(frame));
  }

  /** Connects now, or checks that the socket that seems open still is. */
  wake() {
    if (this.isReady) this.ping();
    else if (!this.attempt) this.connect();
  }

  close() {
    this.hangUp();
    this.emit({ type: 'lost' });
  }

  private connect(rejected?: string) {
    const attempt: { socket?: Socket } = (this.attempt = {});
    const isCurrent = () => this.attempt === attempt;
    this.after(ANSWER_MS, () => this.retry());

    const open = (token: string) => {
      const onClose = (code: number) => {
        const mayRenew = code === CLOSE_UNAUTHENTICATED && (!rejected || this.isReady);
        if (!mayRenew && code !== CLOSE_REPLACED) return this.retry();
        this.hangUp();
        if (mayRenew) this.connect(token);
        else this.emit({ type: 'displaced' });
      };
      attempt.socket = this.parts.open({
        onOpen: () => isCurrent() && this.send({ type: 'auth', token }),
        onMessage: (data) => isCurrent() && this.receive(JSON.parse(data) as ServerFrame),
        onClose: (code) => isCurrent() && onClose(code),
      });
    };
    this.parts
      .token(rejected)
      .then((token) => isCurrent() && open(token))
      .catch(() => isCurrent() && this.retry());
  }

  private receive(frame: ServerFrame) {
    this.isReady = true;
    this.failures = 0;
    this.after(QUIET_MS, () => this.ping());
    this.emit(frame);
  }

  private ping() {
    this.after(ANSWER_MS, () => this.retry());
    this.send({ type: 'ping' });
  }

  private retry() {
    this.close();
    const delay = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++);
    this.after(delay * (0.5 + Math.random() / 2), () => this.connect());
  }

  private hangUp() {
    const socket = this.attempt?.socket;
    this.attempt = undefined;
    this.isReady = false;
    clearTimeout(this.timer);
    socket?.close();
  }

  private emit(event: LinkEvent) {
    for (const listener of [...this.listeners]) listener(event);
  }

  private after(delayMs: number, next: () => void) {
    clearTimeout(this.timer);
    this.timer = setTimeout(next, delayMs);
  }
}
