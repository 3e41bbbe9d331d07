import type { CommunityPost, PostedItem, StoryReplyRequest } from '@remanso/core/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type FlatList } from 'react-native';
import { Button } from '@/components/button';
import { ALWAYS_DRAWN, EndlessList } from '@/components/endless-list';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { isFinalRefusal } from '@/lib/api/api-error';
import { useKept } from '@/lib/kept-values';
import { CareOffer } from './notices';
import { PostCard } from './post-card';
import { ReplyBox } from './reply-box';
import { addReply, useThread } from './use-posts';

/** Keeps the count of replies in view above the first of them. */
const HEADING_PX = 24;

function Unavailable() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={t('community.thread.goneTitle')}
      detail={t('community.thread.goneDetail')}
    >
      <Button
        look="quiet"
        label={t('community.thread.toFeed')}
        onPress={() => router.dismissTo('/community')}
      />
    </EmptyState>
  );
}

function NoReplies({ story }: { story: CommunityPost }) {
  const { t } = useTranslation();
  return story.status === 'visible' ? (
    <Text tone="muted" className="p-6 text-center">
      {t(story.isMine ? 'community.thread.noRepliesMine' : 'community.thread.noReplies')}
    </Text>
  ) : null;
}

export function ThreadScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { story: storyQuery, replies } = useThread(id);
  const draft = useKept<StoryReplyRequest>(`community-draft.reply.${id}`);
  const list = useRef<FlatList<CommunityPost>>(null);
  const hasJustReplied = useRef(false);
  const headerHeight = useRef(0);
  const [showsRisk, setShowsRisk] = useState(false);

  const isUnavailable = isFinalRefusal(storyQuery.error);
  const offersCare =
    showsRisk || [storyQuery.data, ...(replies.query.data ?? [])].some((post) => post?.offersCare);
  const showCare = () => list.current?.scrollToOffset({ offset: 0 });

  const onPosted = (reply: PostedItem) => {
    Keyboard.dismiss();
    // The end of a long thread may be neither loaded nor drawn, so there the reply goes right under the story.
    const isLong = (replies.query.data?.length ?? 0) >= ALWAYS_DRAWN;
    if (reply.showsRisk) showCare();
    else if (isLong)
      list.current?.scrollToOffset({ offset: headerHeight.current - HEADING_PX, animated: false });
    else hasJustReplied.current = true;
    addReply(id, reply, isLong ? 'first' : 'last');
    showToast(t(reply.review ? 'community.thread.held' : 'community.thread.sent'));
  };
  const showOwnReply = (_width: number, height: number) => {
    if (hasJustReplied.current) list.current?.scrollToOffset({ offset: height });
    hasJustReplied.current = false;
  };

  const takesReplies = !isUnavailable && storyQuery.data?.status === 'visible';
  return (
    <Screen
      title={t('community.thread.title')}
      scrolls={false}
      footer={
        draft &&
        (storyQuery.data || isUnavailable) && (
          <ReplyBox
            storyId={id}
            takesReplies={takesReplies}
            draft={draft}
            onPosted={onPosted}
            onRisk={() => setShowsRisk(true)}
          />
        )
      }
    >
      {isUnavailable ? (
        <Unavailable />
      ) : (
        <Loaded query={storyQuery}>
          {(story) => (
            <EndlessList
              ref={list}
              query={replies.query}
              onContentSizeChange={showOwnReply}
              onRefresh={() => Promise.all([replies.refresh(), storyQuery.refetch()])}
              empty={<NoReplies story={story} />}
              header={
                <View
                  className="gap-3"
                  onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}
                >
                  {offersCare && (
                    <View className="gap-2" onLayout={showCare}>
                      <CareOffer isUrgent={showsRisk} />
                    </View>
                  )}
                  <PostCard post={story} />
                  {story.replyCount > 0 && (
                    <Text role="heading" aria-level={2} variant="eyebrow">
                      {t('community.post.replies', { count: story.replyCount })}
                    </Text>
                  )}
                </View>
              }
            >
              {(reply) => <PostCard post={reply} isByStoryAuthor={reply.alias === story.alias} />}
            </EndlessList>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
