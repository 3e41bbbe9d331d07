import { COMPANION_LIMITS, type Offer } from '@remanso/core/companion';
import type { PastMessage } from '@remanso/core/contracts';
import { newId } from '@/lib/ids';
import { keyOf } from '@/lib/records/record-table';
import type { Content, OpenRecord, RecordDraft } from '@/lib/records/record-types';
import { currentMember } from '@/store/session';
import { justAfter, momentAfter } from './order';

declare module '@/lib/records/record-types' {
  interface RecordContents {
    message: {
      text: string;
      /** On the member's messages. Sending it again makes a retry. */
      turnId?: string;
      isCutOff?: boolean;
      offer?: Offer;
      remindsOfAi?: boolean;
    };
  }
}

export type Message = OpenRecord<'message'>;
/** A message of the member's that can be sent. */
export type Question = RecordDraft<'message'> & { content: Content<'message'> };

export async function saveQuestion(conversationId: string, text: string, flaggedCrisis: boolean) {
  const { records } = currentMember();
  const [latest] = await records.heads('message', { group: conversationId, limit: 1 });
  const question: Question = {
    id: newId(),
    at: momentAfter(latest?.at),
    fields: { conversationId, role: 'user', flaggedCrisis },
    content: { text, turnId: newId() },
  };
  // Writing counts as an edit of the conversation, so that it outlives a deletion this device has not seen.
  const conversation = await records.get('conversation', conversationId);
  if (conversation)
    await records.save('conversation', { id: conversationId, at: conversation.at, fields: {} });
  await records.save('message', question);
  return question;
}

/** A conversation can be deleted, on any device, while its reply streams. Nothing may then bring it back. */
const isStillThere = async ({ id }: Question) => (await currentMember().records.get('message', id)) !== null;

export async function flagQuestion(question: Question) {
  const { id, at, fields } = question;
  if (fields.flaggedCrisis || !(await isStillThere(question))) return;
  await currentMember().records.save('message', { id, at, fields: { ...fields, flaggedCrisis: true } });
}

export async function saveReply(question: Question, content: Content<'message'>, replaced?: Message) {
  if (!(await isStillThere(question))) return;
  const { records } = currentMember();
  await records.save('message', {
    id: newId(),
    at: justAfter(question.at),
    fields: { ...question.fields, role: 'assistant', flaggedCrisis: false },
    content,
  });
  if (replaced) await records.remove([replaced.id]);
}

/** What was said before a question, oldest first. */
export async function historyBefore(question: Question): Promise<PastMessage[]> {
  const earlier = await currentMember().records.list('message', {
    group: question.fields.conversationId,
    before: keyOf(question),
    limit: COMPANION_LIMITS.history,
  });
  return earlier
    .reverse()
    .flatMap(({ fields, content }) => (content ? { role: fields.role, content: content.text } : []));
}
