import type { InfiniteData } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { readOn } from '@/components/paging';
import { Loaded } from '@/components/states';
import { queryClient } from '@/lib/query-client';
import { recordsKey, useRecordPages } from '@/lib/records/use-records';
import type { Message, Question } from '../history/messages';
import { ReplySheet } from '../sheets/reply-sheet';
import type { LiveTurn } from '../use-turn';
import { MessageList } from './message-list';
import { rowsOf } from './rows';

/** Each save opens every loaded page again, so the pages that were scrolled through are let go before a turn. */
export const forgetOlderPages = () =>
  queryClient.setQueriesData<InfiniteData<Message[]>>(
    { queryKey: recordsKey('message', 'pages'), type: 'active' },
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );

/** The last question and the reply that it got, which is the only one that can be tried again. */
function lastTurnOf([newest, before]: Message[]) {
  const reply = newest?.fields.role === 'assistant' ? newest : undefined;
  const question = reply ? before : newest;
  return question?.state === 'open' && question.fields.role === 'user' ? { question, reply } : undefined;
}

interface ThreadProps {
  conversationId: string;
  live?: LiveTurn;
  isActive: boolean;
  below: ReactElement | null;
  /** Left out while nothing can be sent. */
  onRetry?(question: Question, replaced?: Message): void;
}

export function Thread({ conversationId, live, isActive, below, onRetry }: ThreadProps) {
  const pages = useRecordPages('message', conversationId);
  const rows = useMemo(() => rowsOf(pages.data ?? [], live), [pages.data, live]);
  const [chosen, setChosen] = useState<Message>();
  const last = lastTurnOf(pages.data ?? []);
  const retry = onRetry && last && (() => onRetry(last.question, last.reply));

  return (
    <>
      <Loaded query={pages}>
        {() => (
          <MessageList
            rows={rows}
            below={below}
            isActive={isActive}
            onOlder={() => void readOn(pages)}
            onOptions={setChosen}
            onRetry={retry}
          />
        )}
      </Loaded>
      {chosen?.content && (
        <ReplySheet
          text={chosen.content.text}
          onRetry={chosen.id === last?.reply?.id ? retry : undefined}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
