import type { QueuedItem } from '@remanso/core/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { Byline } from '@/features/community/byline';
import { useAgo } from '@/features/community/use-ago';
import { Evidence } from './evidence';
import { Quote } from './quote';
import { RulingButton } from './ruling';
import { VerdictButton } from './verdict-button';

const STATUS_ICONS = { visible: 'eye-outline', hidden: 'eye-off-outline', deleted: 'trash-outline' } as const;

function ParentStory({ body }: { body: string | null }) {
  const { t } = useTranslation();
  const [isWhole, setIsWhole] = useState(false);
  return (
    <Touchable aria-expanded={isWhole} onPress={() => setIsWhole(!isWhole)} className="min-h-11 gap-1">
      <Text variant="tiny" tone="muted">
        {t('moderation.item.inReplyTo')}
      </Text>
      <Quote text={body} lines={isWhole ? undefined : 3} />
    </Touchable>
  );
}

function Actions({ item }: { item: QueuedItem }) {
  const { t } = useTranslation();
  if (item.isMine) return <Notice message={t('moderation.item.mine')} />;
  const isOnlyWorry = item.status !== 'hidden' && item.reportCount === 0 && !item.isScreened;
  return (
    <View className="flex-row flex-wrap gap-2">
      <VerdictButton item={item} way="hide" />
      <VerdictButton item={item} way="restore" isSuggested={isOnlyWorry} />
      {item.alias !== null && !item.isAliasSuspended && (
        <RulingButton
          look="plain"
          label={t('moderation.actions.suspend')}
          action="suspend"
          path={`items/${item.id}/suspend`}
          about={item.alias}
          className="max-w-full grow border border-line-card"
        />
      )}
    </View>
  );
}

export function QueueCard({ item }: { item: QueuedItem }) {
  const { t } = useTranslation();
  const { alias, body, status, story, topic, worryCount } = item;
  const details = [
    t(story ? 'moderation.item.reply' : 'moderation.item.story'),
    topic && t(`community.topics.${topic}`),
    t('moderation.item.queued', { ago: useAgo(item.queuedAt) }),
  ];
  return (
    <Card role="article" className="gap-4 md:flex-row md:gap-8">
      <View className="gap-3 md:flex-[3]">
        <View className="flex-row flex-wrap gap-2">
          {worryCount > 0 && (
            <Badge tone="caution" icon="heart" label={t('moderation.item.worried', { count: worryCount })} />
          )}
          <Badge icon={STATUS_ICONS[status]} label={t(`moderation.item.status.${status}`)} />
          {item.isScreened && <Badge icon="funnel-outline" label={t('moderation.item.screened')} />}
          {item.isAliasSuspended && (
            <Badge icon="pause-circle-outline" label={t('moderation.done.suspend')} />
          )}
        </View>
        <Byline alias={alias} unnamed={t('moderation.item.deletedAccount')} details={details} />
        {story && <ParentStory body={story.body} />}
        <Text selectable tone={body ? 'ink' : 'muted'}>
          {body ?? t('moderation.item.deletedText')}
        </Text>
        {worryCount > 0 && alias !== null && (
          <Text variant="small" tone="muted">
            {t('moderation.item.careOffered')}
          </Text>
        )}
        <Actions item={item} />
      </View>
      <View className="gap-2 md:flex-[2]">
        <Evidence item={item} />
      </View>
    </Card>
  );
}
