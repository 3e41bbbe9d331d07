import type { CommunityPost, PostedItem, StoryReplyRequest } from '@remanso/core/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type FlatList } from 'react-native';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState, Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { ApiError } from '@/lib/api/api-error';
import { EndlessList } from './endless-list';
import { CareOffer } from './notices';
import { PostCard } from './post-card';
import { ReplyBox } from './reply-box';
import { useDraft } from './use-draft';
import { appendReply, useThread } from './use-posts';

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
  const draft = useDraft<StoryReplyRequest>(`reply.${id}`).data;
  const list = useRef<FlatList<CommunityPost>>(null);
  const hasJustReplied = useRef(false);
  const [showsRisk, setShowsRisk] = useState(false);
  const onRisk = useCallback(() => setShowsRisk(true), []);

  const isUnavailable = storyQuery.error instanceof ApiError && storyQuery.error.isFinal;
  const offersCare =
    showsRisk || [storyQuery.data, ...(replies.query.data ?? [])].some((post) => post?.offersCare);
  const showCare = () => list.current?.scrollToOffset({ offset: 0 });

  const onPosted = (reply: PostedItem) => {
    Keyboard.dismiss();
    if (reply.showsRisk) showCare();
    else hasJustReplied.current = true;
    appendReply(id, reply);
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
            onRisk={onRisk}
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
              source={replies}
              onContentSizeChange={showOwnReply}
              onRefresh={storyQuery.refetch}
              empty={<NoReplies story={story} />}
              header={
                <>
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
                </>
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
