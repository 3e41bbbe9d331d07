import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { newId } from '@/lib/ids';
import type { OpenRecord } from '@/lib/records/record-types';
import { recordsKey } from '@/lib/records/use-records';
import { currentMember } from '@/store/session';
import { momentAfter } from './order';
import { titleFrom } from './title';

declare module '@/lib/records/record-types' {
  interface RecordContents {
    conversation: { title: string };
  }
}

export type Conversation = OpenRecord<'conversation'>;

const DELETED_AT_ONCE = 200;

export async function startConversation(firstMessage: string) {
  const { records } = currentMember();
  const [latest] = await records.heads('conversation', { limit: 1 });
  const id = newId();
  const content = { title: titleFrom(firstMessage) };
  await records.save('conversation', { id, at: momentAfter(latest?.at), fields: {}, content });
  return id;
}

export const renameConversation = ({ id, at }: Conversation, title: string) =>
  currentMember().records.save('conversation', { id, at, fields: {}, content: { title } });

/** The conversation itself goes last, so that an interrupted deletion can be seen and finished. */
export async function deleteConversation(id: string) {
  const { records } = currentMember();
  for (;;) {
    const messages = await records.heads('message', { group: id, limit: DELETED_AT_ONCE });
    if (messages.length === 0) return records.remove([id]);
    await records.remove(messages.map((message) => message.id));
  }
}

/** The id of the conversation on screen: the chosen one while it exists, else the newest. Null is a new one. */
export const useOpenConversation = (chosenId: string | null | undefined, enabled: boolean) =>
  useQuery({
    queryKey: recordsKey('conversation', 'open', { chosenId }),
    async queryFn() {
      const { records } = currentMember();
      if (chosenId === null || (chosenId && (await records.get('conversation', chosenId)))) return chosenId;
      const [newest] = await records.heads('conversation', { limit: 1 });
      return newest?.id ?? null;
    },
    enabled,
    placeholderData: keepPreviousData,
  });
