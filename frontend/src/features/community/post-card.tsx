import type { CommunityPost } from '@remanso/core/contracts';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { CARD } from '@/components/card';
import { Chip } from '@/components/chip';
import { FailureNotice } from '@/components/notice';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { joinFacts } from '@/lib/join-facts';
import { Byline } from './byline';
import { PostMenu } from './post-menu';
import { ReviewNotice } from './review-notice';
import { useAgo } from './use-ago';
import { rememberStory, useSupport } from './use-posts';

interface PostCardProps {
  post: CommunityPost;
  /** In a list of stories: the text is cut short, and leads to the thread. */
  isPreview?: boolean;
  isByStoryAuthor?: boolean;
}

function openThread(post: CommunityPost) {
  if (!post.storyId) rememberStory(post);
  router.push(`/story/${post.storyId ?? post.id}`);
}

function Reactions({ post, isPreview }: PostCardProps) {
  const { t } = useTranslation();
  const support = useSupport(post);
  const { isSupported, supportCount, replyCount, newReplyCount } = post;
  const replies = replyCount ? t('community.post.replies', { count: replyCount }) : t('community.post.reply');
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <Chip
          icon={isSupported ? 'heart' : 'heart-outline'}
          label={joinFacts(t('community.post.support'), supportCount)}
          isOn={isSupported}
          onPress={support.toggle}
        />
        {isPreview && !post.storyId && (
          <Chip
            icon="chatbubble-outline"
            label={replyCount ? String(replyCount) : replies}
            aria-label={replies}
            onPress={() => openThread(post)}
          />
        )}
        {isPreview && newReplyCount > 0 && (
          <Text variant="label" tone="calm">
            {t('community.post.newReplies', { count: newReplyCount })}
          </Text>
        )}
      </View>
      <FailureNotice error={support.error} />
    </>
  );
}

export const PostCard = memo(function PostCard({ post, isPreview, isByStoryAuthor }: PostCardProps) {
  const { t } = useTranslation();
  const ago = useAgo(post.createdAt);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { alias, body, topic, storyId, isMine } = post;

  if (post.status === 'deleted') {
    return (
      <View className="rounded-card border border-dashed border-line-card p-4">
        <Text tone="muted">{t(storyId ? 'community.post.deletedReply' : 'community.post.deletedStory')}</Text>
      </View>
    );
  }
  const who = isMine ? t('community.post.you') : isByStoryAuthor === true && t('community.post.author');
  return (
    <View role="article" className={`gap-3 ${storyId ? 'rounded-card bg-raised-1 p-4' : CARD}`}>
      <Byline alias={alias} details={[who, topic && t(`community.topics.${topic}`), ago]}>
        <IconButton
          icon={isMine ? 'trash-outline' : 'ellipsis-horizontal'}
          label={isMine ? t('common.delete') : t('community.post.options', { alias })}
          onPress={() => setIsMenuOpen(true)}
          className="-mr-2 ml-auto"
        />
      </Byline>
      {isPreview ? (
        <Touchable onPress={() => openThread(post)} className="-my-2 min-h-11 py-2">
          <Text numberOfLines={6}>{body}</Text>
        </Touchable>
      ) : (
        <Text selectable>{body}</Text>
      )}
      <ReviewNotice review={post.review} />
      {post.status === 'visible' && <Reactions post={post} isPreview={isPreview} />}
      {isMenuOpen && <PostMenu post={post} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
});
