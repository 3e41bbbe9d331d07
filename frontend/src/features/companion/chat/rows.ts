import type { Offer } from '@remanso/core/companion';
import { localDateOf } from '@/lib/dates';
import type { Message } from '../history/messages';
import type { LiveTurn } from '../use-turn';

export type Row = { key: string } & (
  | { kind: 'day'; at: string }
  | { kind: 'message'; message: Message }
  | { kind: 'streaming'; text: string }
  | { kind: 'offer'; offer: Offer }
  | { kind: 'card' | 'care' | 'reminder' }
  | { kind: 'retry'; ending: LiveTurn['ending'] }
);

const isQuestion = (message: Message | undefined) => message?.fields.role === 'user';
const isReply = (message: Message | undefined) => message?.fields.role === 'assistant';
const dayOf = ({ at }: Message) => localDateOf(new Date(at));

/** Lays a conversation out. Both the messages and the rows run from the newest to the oldest. */
export function rowsOf(stored: Message[], live?: LiveTurn): Row[] {
  const messages = stored.filter(({ id }) => id !== live?.replacedId);
  const isFlagged = (message?: Message) =>
    isQuestion(message) &&
    (message?.fields.flaggedCrisis || (message?.id === live?.questionId && live?.isAtRisk));

  return messages.flatMap((message, index) => {
    const [newer, older] = [messages[index - 1], messages[index + 1]];
    const { id, at, content } = message;
    const rows: Row[] = [];
    const add = (kind: 'card' | 'care' | 'reminder') => rows.push({ key: `${id}.${kind}`, kind });

    if (older && dayOf(older) !== dayOf(message)) rows.push({ key: `${id}.day`, kind: 'day', at });
    rows.push({ key: id, kind: 'message', message });
    if (isFlagged(message)) add('card');
    if (content?.offer) rows.push({ key: `${id}.offer`, kind: 'offer', offer: content.offer });
    if (content?.remindsOfAi) add('reminder');

    const isUnanswered = isQuestion(message) && !isReply(newer);
    const question = isUnanswered ? message : older;
    const turn = live?.questionId === question?.id ? live : undefined;
    // A finished reply stays as it streamed until the stored one has been read back.
    if (isUnanswered && turn && (!turn.ending || turn.text)) {
      rows.push({ key: `${id}.streaming`, kind: 'streaming', text: turn.text });
    } else if (isUnanswered || content?.isCutOff) {
      if (isFlagged(question)) add('care');
      if (!newer) rows.push({ key: `${id}.retry`, kind: 'retry', ending: turn?.ending });
    }
    return rows.reverse();
  });
}
