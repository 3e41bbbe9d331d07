import { useState } from 'react';
import { checkRisk } from '@/lib/risk';
import { isTooLong } from './chat/composer';
import { forgetOlderPages } from './chat/thread';
import { startConversation, useOpenConversation } from './history/conversations';
import { saveQuestion, type Message, type Question } from './history/messages';
import { useLink } from './socket/use-link';
import { useChoices } from './use-choices';
import { useDeviceValue } from './use-device-value';
import { useDraftCard } from './use-draft-card';
import { useTurn, type TurnRequest } from './use-turn';

/** Everything that the chat screen shows and does. */
export function useChat() {
  const { link, availability } = useLink();
  const { choices, choose } = useChoices();
  const conversation = useOpenConversation(choices?.conversationId, choices !== undefined);
  const [draft = '', updateDraft] = useDeviceValue<string>('companion.draft', '');
  const [awaitingConsent, setAwaitingConsent] = useState<TurnRequest>();
  const [hasDeclined, setHasDeclined] = useState(false);
  const turn = useTurn(link, choices?.sharesMoods ?? false);

  const conversationId = conversation.data;
  const isFree = availability === 'open' && !turn.isRunning && conversationId !== undefined;
  const isStuck = availability !== 'open' || isTooLong(draft) || hasDeclined || turn.failure !== null;
  const hasDraftCard = useDraftCard(isStuck ? draft : '');

  function request(next: TurnRequest) {
    forgetOlderPages();
    if (choices?.hasConsented) turn.start(next);
    else setAwaitingConsent(next);
  }

  async function keepDraft() {
    const text = draft.trim();
    // If the phrase lists never loaded, the server's own check is the member's only way to the card.
    const showsRisk = await checkRisk(text).catch(() => false);
    const id = conversationId ?? (await startConversation(text));
    choose({ conversationId: id });
    const question = await saveQuestion(id, text, showsRisk);
    // Whatever was typed in the meantime stays.
    updateDraft((current) => (current.startsWith(draft) ? current.slice(draft.length) : current));
    return question;
  }

  return {
    availability,
    choices,
    choose,
    conversation,
    draft,
    setDraft: (text: string) => updateDraft(() => text),
    hasDraftCard,
    turn,
    canSend: isFree && draft.trim() !== '' && !isTooLong(draft),
    send: () => request({ prepare: keepDraft }),
    retry: isFree
      ? (question: Question, replaced?: Message) =>
          request({ prepare: async () => question, isRetry: true, replaced })
      : undefined,
    isAskingConsent: awaitingConsent !== undefined,
    answerConsent(hasConsented: boolean) {
      choose({ hasConsented });
      setHasDeclined(!hasConsented);
      setAwaitingConsent(undefined);
      if (hasConsented && awaitingConsent) turn.start(awaitingConsent);
    },
  };
}
