import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { COMPANION_PATH } from '@remanso/core/companion';
import type { ServerFrame, UserMessageFrame } from '@remanso/core/contracts';
import { WebSocket } from 'ws';

/** A closed socket reads as one last frame, so that nothing waits for ever. */
type Received = (ServerFrame | { type: 'closed'; code: number }) & { turnId?: string };

/** The companion's socket before any frame has been sent. */
export async function openChatSocket(serverUrl: string) {
  const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + COMPANION_PATH);
  const frames: Received[] = [];
  const receive = (frame: Received) => {
    frames.push(frame);
    socket.emit('frame', frame);
  };
  socket.on('message', (data: Buffer) => receive(JSON.parse(data.toString()) as ServerFrame));
  socket.on('close', (code) => receive({ type: 'closed', code }));
  // Every error is followed by a close.
  socket.on('error', () => undefined);
  await once(socket, 'open');

  const send = (frame: object) => socket.send(JSON.stringify(frame));

  /** The next frame that `matches`, or the close. */
  const next = (matches: (frame: Received) => boolean = () => true) =>
    new Promise<Received>((resolve) => {
      const last = frames.at(-1);
      if (last?.type === 'closed') return resolve(last);
      socket.on('frame', function check(frame: Received) {
        if (frame.type !== 'closed' && !matches(frame)) return;
        socket.off('frame', check);
        resolve(frame);
      });
    });

  /** Plays one turn to its ending: `done`, `limit`, `error` or `closed`. */
  async function say(text: string, details: Partial<UserMessageFrame> = {}) {
    const { turnId = randomUUID() } = details;
    const start = frames.length;
    const usual = { type: 'user_message', conversationId: randomUUID(), history: [], language: 'en' };
    send({ ...usual, turnId, text, ...details });
    const ending = await next(
      (frame) => frame.turnId === turnId && ['done', 'limit', 'error'].includes(frame.type),
    );
    const own = frames.slice(start).filter((frame) => frame.turnId === turnId);
    const reply = own.map((frame) => (frame.type === 'delta' ? frame.text : '')).join('');
    return { turnId, ending, reply, frames: own };
  }

  return { socket, frames, send, next, say, closed: () => next(() => false), close: () => socket.close() };
}

/** A signed-in socket. Rejects if the token is refused. */
export async function connectChat(serverUrl: string, token: string) {
  const chat = await openChatSocket(serverUrl);
  chat.send({ type: 'auth', token });
  const first = await chat.next();
  if (first.type !== 'ready') throw new Error(`The socket was refused: ${JSON.stringify(first)}`);
  return chat;
}
export type Chat = Awaited<ReturnType<typeof connectChat>>;
