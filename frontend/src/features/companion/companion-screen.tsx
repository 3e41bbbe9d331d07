import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { FailureNotice, Notice } from '@/components/notice';
import { Pool, type PoolState } from '@/components/pool';
import { Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { CrisisCard } from '@/features/crisis/crisis-card';
import { ClosedNotice } from './chat/closed-notice';
import { Composer } from './chat/composer';
import { Opening } from './chat/opening';
import { SpokenReply } from './chat/spoken-reply';
import { Thread } from './chat/thread';
import { TopBar } from './chat/top-bar';
import { ConsentSheet } from './sheets/consent-sheet';
import { ConversationsSheet } from './sheets/conversations-sheet';
import { OptionsSheet } from './sheets/options-sheet';
import { useChat } from './use-chat';

function presenceOf({ turn, draft, hasDraftCard }: ReturnType<typeof useChat>): PoolState {
  if (hasDraftCard || turn.live?.isAtRisk) return 'holding';
  if (turn.isRunning) return 'answering';
  return draft ? 'listening' : 'resting';
}

export function CompanionScreen() {
  const { t } = useTranslation();
  const chat = useChat();
  const { turn, draft, setDraft, choices, choose, availability, hasDraftCard } = chat;
  const [sheet, setSheet] = useState<'conversations' | 'options'>();
  const closeSheet = () => setSheet(undefined);
  const addToDraft = (text: string) => setDraft(`${draft} ${text}`.trim());
  const presence = presenceOf(chat);

  // The keyboard would push the card's call button out of view.
  const isAtRisk = turn.live?.isAtRisk;
  useEffect(() => {
    if (isAtRisk) Keyboard.dismiss();
  }, [isAtRisk]);

  const isClosed = availability === 'limit' || availability === 'off';
  const below =
    hasDraftCard || isClosed ? (
      <View className="gap-2 pt-2">
        {isClosed && <ClosedNotice reason={availability} />}
        {hasDraftCard && <CrisisCard />}
      </View>
    ) : null;

  const footer = (
    <>
      {availability === 'offline' && <Notice icon="cloud-offline-outline" message={t('common.offline')} />}
      <FailureNotice error={turn.failure} />
      <Composer
        draft={draft}
        onDraft={setDraft}
        canSend={chat.canSend}
        onSend={chat.send}
        onStop={turn.isRunning ? turn.stop : undefined}
      />
    </>
  );
  return (
    <Screen
      title={t('shell.tabs.companion')}
      mark={<Pool size={40} state={presence} />}
      scrolls={false}
      footer={footer}
    >
      <TopBar onConversations={() => setSheet('conversations')} onOptions={() => setSheet('options')} />
      <Loaded query={chat.conversation}>
        {(id) =>
          id ? (
            <Thread
              key={id}
              conversationId={id}
              live={turn.live}
              isActive={turn.isRunning || hasDraftCard}
              below={below}
              onRetry={chat.retry}
            />
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-end">
              {!hasDraftCard && <Opening presence={presence} onStarter={isClosed ? undefined : addToDraft} />}
              {below}
            </ScrollView>
          )
        }
      </Loaded>
      <SpokenReply text={turn.live?.ending ? turn.live.text : ''} />

      {chat.isAskingConsent && <ConsentSheet onAnswer={chat.answerConsent} />}
      {sheet === 'options' && choices && (
        <OptionsSheet choices={choices} onChoose={choose} onClose={closeSheet} />
      )}
      {sheet === 'conversations' && (
        <ConversationsSheet
          openId={chat.conversation.data}
          onOpen={(conversationId) => choose({ conversationId })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
