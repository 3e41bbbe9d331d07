import { COMPANION_LIMITS } from '@remanso/core/companion';
import type { TurnEnding, TurnProgress, UserMessageFrame } from '@remanso/core/contracts';
import type { Link } from './link';

const TURN_MS = (COMPANION_LIMITS.turnSeconds + 15) * 1000;
const BUSY_PAUSE_MS = 1000;
/** Enough to outlast the lock of a server process that died during our last turn. */
const BUSY_TRIES = COMPANION_LIMITS.lockSeconds + 2;

const DROPPED: TurnEnding = { type: 'error', code: 'unavailable' };
const STOPPED: TurnEnding = { type: 'done', isCutOff: true };

/** Plays one turn, and resolves with how it ended, whatever happens to the socket. Aborting stops the reply. */
export const requestReply = (
  link: Link,
  message: UserMessageFrame,
  signal: AbortSignal,
  onProgress: (progress: TurnProgress) => void,
) =>
  new Promise<TurnEnding>((resolve) => {
    if (signal.aborted) return resolve(STOPPED);
    const { turnId } = message;
    let tries = 0;
    const ask = () => {
      tries++;
      link.send(message);
    };

    const end = (ending: TurnEnding) => {
      stopListening();
      timers.forEach(clearTimeout);
      signal.removeEventListener('abort', stop);
      resolve(ending);
    };
    const giveUp = (ending: TurnEnding) => {
      if (link.isReady) link.send({ type: 'stop', turnId });
      end(ending);
    };
    const stop = () => giveUp(STOPPED);
    const timers = [setTimeout(() => giveUp(DROPPED), TURN_MS)];
    signal.addEventListener('abort', stop);

    const stopListening = link.listen((event) => {
      // A new socket knows nothing of a turn that was sent on the one before.
      if (event.type === 'ready') return tries === 0 ? ask() : end(DROPPED);
      if (event.type === 'lost' || event.type === 'displaced') return end(DROPPED);
      if (event.type === 'pong' || event.turnId !== turnId) return;

      if (event.type === 'delta' || event.type === 'crisis' || event.type === 'offer') onProgress(event);
      else if (event.type === 'error' && event.code === 'busy' && tries < BUSY_TRIES)
        timers.push(setTimeout(() => link.isReady && ask(), BUSY_PAUSE_MS));
      else end(event);
    });

    link.wake();
    if (link.isReady) ask();
  });
