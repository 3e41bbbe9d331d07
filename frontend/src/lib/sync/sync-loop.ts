import { Mutex } from 'async-mutex';

const IDLE_MS = 60_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
/** Lets the screen finish answering a save before the network is touched. */
const SETTLE_MS = 250;

/** Repeats `work` for as long as a member is signed in: soon after a change, with backoff after a failure. */
export class SyncLoop {
  private readonly work: () => Promise<void>;
  private readonly oneAtATime = new Mutex();
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private isStopped = false;

  constructor(work: () => Promise<void>) {
    this.work = work;
  }

  soon() {
    this.schedule(SETTLE_MS);
  }

  /** Resolves with whether everything went through. It never rejects: a failure is retried quietly. */
  now(): Promise<boolean> {
    return this.oneAtATime.runExclusive(async () => {
      if (this.isStopped) return false;
      this.schedule(IDLE_MS);
      try {
        await this.work();
        this.failures = 0;
        return true;
      } catch {
        this.schedule(
          Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++) * (0.5 + Math.random() / 2),
        );
        return false;
      }
    });
  }

  stop() {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private schedule(delayMs: number) {
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => void this.now(), delayMs);
  }
}
