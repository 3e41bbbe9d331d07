import { TOPICS, type Topic } from '@remanso/core/community';
import { LANGUAGES, type Language } from '@remanso/core/languages';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { Chip, ChipChoice } from '@/components/chip';
import { EndlessList } from '@/components/endless-list';
import { FilterChip } from '@/components/filter-chip';
import { Icon } from '@/components/icon';
import { LANGUAGE_NAMES } from '@/components/language-choice';
import { OfflineNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useLanguage } from '@/store/settings';
import { AuthorNotices, SuspensionNotice } from './notices';
import { PostCard } from './post-card';
import { RulesButton } from './rules';
import { useFeed } from './use-posts';
import { useStanding } from './use-standing';

const DESK_WIDTH = 768;

function MyStoriesChip({ count = 0 }: { count?: number }) {
  const { t } = useTranslation();
  const title = t('community.mine.title');
  return (
    <View className="max-w-full">
      <Chip
        label={title}
        aria-label={count ? `${title}: ${t('community.post.newReplies', { count })}` : title}
        onPress={() => router.push('/my-stories')}
      />
      {count > 0 && <View className="absolute right-0 top-0 h-3 w-3 rounded-full bg-calm" />}
    </View>
  );
}

export function FeedScreen() {
  const { t } = useTranslation();
  const ownLanguage = useLanguage();
  const [topic, setTopic] = useState<Topic | null>(null);
  // Until the member chooses, the feed follows the app's language.
  const [language = ownLanguage, setLanguage] = useState<Language | null>();
  const feed = useFeed({ topic: topic ?? undefined, language: language ?? undefined });
  const standing = useStanding();
  const refresh = () => Promise.all([feed.refresh(), standing.refetch()]);
  // A mouse cannot swipe, so at a desk the topics wrap.
  const isNarrow = useWindowDimensions().width < DESK_WIDTH;

  const header = (
    <>
      <SuspensionNotice standing={standing.data} />
      <AuthorNotices posts={standing.data?.notices} />
      <View className="flex-row items-center gap-2">
        <Touchable
          onPress={() => router.push({ pathname: '/story/new', params: topic ? { topic } : {} })}
          className="min-h-12 flex-1 flex-row items-center gap-3 rounded-control border border-line-input bg-raised-1 px-4 py-2"
        >
          <Icon name="create-outline" />
          <Text tone="soft" className="flex-1">
            {t('community.feed.share')}
          </Text>
        </Touchable>
        <RulesButton />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <MyStoriesChip count={standing.data?.newReplyCount} />
        <FilterChip<Language | null>
          icon="language-outline"
          label={t('community.feed.language')}
          options={[...LANGUAGES, null]}
          labelOf={(option) => (option ? LANGUAGE_NAMES[option] : t('community.feed.allLanguages'))}
          value={language}
          onChange={setLanguage}
        />
        {/* A mouse or a screen reader cannot pull. */}
        <IconButton
          icon="refresh"
          label={t('community.feed.refresh')}
          disabled={feed.query.isRefetching}
          onPress={() => void refresh()}
          className="ml-auto"
        />
      </View>
    </>
  );
  const showAll = () => {
    setTopic(null);
    setLanguage(null);
  };
  const empty = (
    <EmptyState
      icon="people-outline"
      title={t('community.feed.emptyTitle')}
      detail={t('community.feed.emptyDetail')}
    >
      {(topic ?? language) && <Button look="plain" label={t('community.feed.showAll')} onPress={showAll} />}
    </EmptyState>
  );

  return (
    <Screen title={t('shell.tabs.community')} scrolls={false}>
      <View className="gap-3 pb-3">
        <ChipChoice
          scrolls={isNarrow}
          label={t('community.topic')}
          options={[null, ...TOPICS]}
          labelOf={(option) => (option ? t(`community.topics.${option}`) : t('community.allTopics'))}
          value={topic}
          onChange={(option) => setTopic(option)}
        />
        <OfflineNotice />
      </View>
      <EndlessList key={topic} query={feed.query} header={header} empty={empty} onRefresh={refresh}>
        {(story) => <PostCard isPreview post={story} />}
      </EndlessList>
    </Screen>
  );
}
