import { CLOSE_UNAUTHENTICATED, COMPANION_PATH } from '@remanso/core/companion';
import type { ClientFrame, ServerFrame, UserMessageFrame } from '@remanso/core/contracts';
import { renewAccess, tokensOf } from '@/lib/api/tokens';
import { services } from '@/lib/services';
import { currentMember } from '@/store/session';

type Ending = 'done' | 'limit' | 'error' | 'unauthenticated';

const attempt = (token: string, turn: UserMessageFrame, onText: (text: string) => void) =>
  new Promise<Ending>((resolve) => {
    const send = (frame: ClientFrame) => socket.send(JSON.stringify(frame));
    const socket = services().openSocket(services().apiUrl().replace(/^http/, 'ws') + COMPANION_PATH, {
      onOpen: () => send({ type: 'auth', token }),
      onMessage(data) {
        const frame = JSON.parse(data) as ServerFrame;
        if (frame.type === 'ready') return send(turn);
        if (frame.type === 'delta') return onText(frame.text);
        resolve(frame.type);
        socket.close();
      },
      onClose: (code) => resolve(code === CLOSE_UNAUTHENTICATED ? 'unauthenticated' : 'error'),
    });
  });

/** Plays one turn, and resolves with how it ended. */
export async function requestReply(turn: UserMessageFrame, onText: (text: string) => void) {
  const { userId } = currentMember();
  const { accessToken } = await tokensOf(userId);
  const ending = await attempt(accessToken, turn, onText);
  return ending === 'unauthenticated'
    ? attempt(await renewAccess(userId, accessToken), turn, onText)
    : ending;
}
