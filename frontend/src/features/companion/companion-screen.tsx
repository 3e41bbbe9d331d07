import { COMPANION_LIMITS } from '@remanso/core/companion';
import { countCharacters } from '@remanso/core/text';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { IconButton } from '@/components/button';
import { Counter, Input } from '@/components/field';
import { openCrisis } from '@/components/help-now';
import { FailureNotice, Notice, OfflineNotice } from '@/components/notice';
import { Pool } from '@/components/pool';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { CrisisCard } from '@/features/crisis/crisis-card';
import { newId } from '@/lib/ids';
import { useRecordPages, useRecordQuery } from '@/lib/records/use-records';
import { prepareRiskCheck } from '@/lib/risk';
import { useIsOnline } from '@/store/connection';
import { useTurn } from './use-turn';

function Bubble({ text, isMine }: { text: string; isMine?: boolean }) {
  return (
    <View
      className={`max-w-[85%] rounded-control px-4 py-3 ${isMine ? 'self-end bg-bubble' : 'self-start bg-raised-2'}`}
    >
      <Text tone={isMine ? 'page' : 'ink'}>{text}</Text>
    </View>
  );
}

export function CompanionScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [firstId] = useState(newId);
  const latest = useRecordQuery('conversation', ['latest'], (records) =>
    records.heads('conversation', { limit: 1 }),
  );
  const conversationId = latest.data?.[0]?.id ?? firstId;
  const pages = useRecordPages('message', conversationId);
  const [draft, setDraft] = useState('');
  const { streamed, turn } = useTurn(conversationId, () => setDraft(''));
  const isTooLong = countCharacters(draft) > COMPANION_LIMITS.message;
  useEffect(prepareRiskCheck, []);

  const composer = (
    <>
      <OfflineNotice />
      <FailureNotice error={turn.error} />
      {turn.data && turn.data !== 'done' && (
        <Notice message={t(turn.data === 'limit' ? 'companion.limit' : 'companion.failed')} />
      )}
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          numberOfLines={1}
          aria-label={t('companion.placeholder')}
          placeholder={t('companion.placeholder')}
          value={draft}
          onChangeText={setDraft}
          className="flex-1"
        />
        <IconButton
          look="action"
          icon="arrow-up"
          label={t('common.send')}
          disabled={!draft.trim() || isTooLong || !isOnline || turn.isPending}
          onPress={() => turn.mutate(draft.trim())}
        />
      </View>
      {isTooLong && <Counter text={draft} limit={COMPANION_LIMITS.message} />}
    </>
  );
  return (
    <Screen
      title={t('shell.tabs.companion')}
      mark={<Pool size={40} state={turn.isPending ? 'answering' : 'resting'} />}
      scrolls={false}
      footer={composer}
    >
      <Touchable onPress={openCrisis} className="min-h-11 justify-center rounded-control bg-raised-1 px-3">
        <Text variant="small" tone="soft" className="text-center">
          {t('companion.banner')}
        </Text>
      </Touchable>
      <Loaded query={pages}>
        {(messages) =>
          messages.length === 0 ? (
            <EmptyState icon="chatbubble-ellipses-outline" title={t('companion.empty')} />
          ) : (
            <FlatList
              inverted
              data={messages}
              contentContainerClassName="gap-3"
              onEndReached={() => void (pages.hasNextPage && !pages.isFetching && pages.fetchNextPage())}
              ListHeaderComponent={streamed ? <Bubble text={streamed} /> : null}
              renderItem={({ item }) => (
                <View className="gap-3">
                  <Bubble
                    isMine={item.fields.role === 'user'}
                    text={item.state === 'open' ? item.content.text : t(`common.sealed.${item.state}`)}
                  />
                  {item.fields.flaggedCrisis && <CrisisCard />}
                </View>
              )}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
