import type { Offer } from '@remanso/core/companion';
import type { TurnEnding, UserMessageFrame } from '@remanso/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { newId } from '@/lib/ids';
import { currentMember } from '@/store/session';
import { useLanguage } from '@/store/settings';
import { flagQuestion, historyBefore, saveReply, type Message, type Question } from './history/messages';
import { sharedMoods } from './history/shared-moods';
import { isAiReminderDue } from './history/talk-clock';
import type { Link } from './socket/link';
import { requestReply } from './socket/request-reply';
import { recheckStatus } from './socket/use-link';

/** The latest turn, as far as it has come. */
export interface LiveTurn {
  questionId: string;
  /** The earlier reply that this one is taking the place of. */
  replacedId?: string;
  text: string;
  isAtRisk: boolean;
  offer?: Offer;
  ending?: TurnEnding;
}

export interface TurnRequest {
  /** Resolves once the member's message is on disk. */
  prepare(): Promise<Question>;
  isRetry?: boolean;
  replaced?: Message;
}

export function useTurn(link: Link, sharesMoods: boolean) {
  const language = useLanguage();
  const [live, setLive] = useState<LiveTurn>();
  const running = useRef<AbortController>(null);

  const frameOf = async (question: Question, isRetry?: boolean): Promise<UserMessageFrame> => ({
    type: 'user_message',
    turnId: question.content.turnId ?? newId(),
    conversationId: question.fields.conversationId,
    text: question.content.text,
    history: await historyBefore(question),
    language,
    moods: sharesMoods ? await sharedMoods() : undefined,
    isRetry,
  });

  async function play({ prepare, isRetry, replaced, signal }: TurnRequest & { signal: AbortSignal }) {
    setLive(undefined);
    const question = await prepare();
    let turn: LiveTurn = { questionId: question.id, text: '', isAtRisk: question.fields.flaggedCrisis };
    const show = (changes: Partial<LiveTurn>) => setLive((turn = { ...turn, ...changes }));
    show({ replacedId: replaced?.id });

    const ending = await requestReply(link, await frameOf(question, isRetry), signal, (progress) => {
      if (progress.type === 'delta') return show({ text: turn.text + progress.text });
      if (progress.type === 'offer') return show({ offer: progress.offer });
      show({ isAtRisk: true });
      // The card is on screen already, even if the disk refuses the flag.
      flagQuestion(question).catch(() => undefined);
    });
    recheckStatus();

    const isCutOff = ending.type !== 'done' || ending.isCutOff;
    const text = turn.text.trim();
    // A retry that breaks off never costs the member a whole reply.
    if (!text || (isCutOff && replaced && !replaced.content?.isCutOff))
      return show({ ending, text: '', replacedId: undefined });

    show({ ending });
    const remindsOfAi = await isAiReminderDue(currentMember().cache).catch(() => false);
    await saveReply(question, { text, isCutOff, offer: turn.offer, remindsOfAi }, replaced);
  }

  const mutation = useMutation({ mutationFn: play, onSettled: () => void (running.current = null) });
  function start(request: TurnRequest) {
    if (running.current) return;
    running.current = new AbortController();
    mutation.mutate({ ...request, signal: running.current.signal });
  }

  return {
    live,
    start,
    stop: () => running.current?.abort(),
    isRunning: mutation.isPending,
    failure: mutation.error,
  };
}
