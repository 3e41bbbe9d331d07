import { COMPANION_LIMITS } from '@remanso/core/companion';
import type { TurnProgress, UserMessageFrame } from '@remanso/core/contracts';
import { ReplyTooLong } from './chat-model';
import type { Mark } from './reply/markers';

const BY_MEMBER = new DOMException('Stopped by the member', 'AbortError');

/** One message being answered: what the member has been sent of it, and whether it should go on. */
export class Turn {
  isAtRisk = false;
  reply = '';
  private room: number = COMPANION_LIMITS.reply;
  private hasOffer = false;
  private readonly running = new AbortController();
  readonly signal = this.running.signal;

  constructor(
    readonly message: UserMessageFrame,
    private readonly send: (progress: TurnProgress) => void,
  ) {}

  /** Stops at the length that the history in a later frame can carry. */
  say(piece: string) {
    const characters = Array.from(piece);
    const text = characters.slice(0, this.room).join('');
    this.reply += text;
    this.room -= characters.length;
    if (text) this.send({ type: 'delta', text });
    if (this.room < 0) throw new ReplyTooLong();
  }

  /** A turn shows at most one Crisis card and one offer. */
  mark(mark: Mark) {
    if (mark === 'risk') {
      if (!this.isAtRisk) this.send({ type: 'crisis' });
      this.isAtRisk = true;
    } else {
      if (!this.hasOffer) this.send({ type: 'offer', offer: mark });
      this.hasOffer = true;
    }
  }

  /** The member pressed Stop, or their socket closed. */
  stop() {
    this.running.abort(BY_MEMBER);
  }

  /** The server gives up on it. */
  abandon() {
    this.running.abort();
  }

  get wasStopped() {
    return this.signal.reason === BY_MEMBER;
  }
}
