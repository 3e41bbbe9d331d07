import type { CommunityPost, CommunityStanding } from '@remanso/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FailureNotice, Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { CrisisCard } from '@/features/crisis/crisis-card';
import { api } from '@/lib/api/client';
import { ReviewNotice } from './review-notice';
import { refreshCommunity } from './use-posts';

/** Gentle unless the member has just written a risk phrase. It never says that anyone was worried. */
export function CareOffer({ isUrgent }: { isUrgent?: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice icon="heart-outline" message={t('community.notice.care')} />
      <CrisisCard quiet={!isUrgent} />
    </>
  );
}

/** News about the member's own items, until they acknowledge it. */
export function AuthorNotices({ posts = [] }: { posts?: CommunityPost[] }) {
  const { t } = useTranslation();
  const acknowledge = useMutation({
    mutationFn: () => Promise.all(posts.map(({ id }) => api.delete(`/community/notices/${id}`))),
    onSuccess: refreshCommunity,
  });
  if (posts.length === 0) return null;
  return (
    <View className="gap-2">
      {posts.some((post) => post.offersCare) && <CareOffer />}
      {posts
        .filter((post) => post.review)
        .map(({ id, body, review }) => (
          <Card key={id} className="gap-2">
            <Text variant="eyebrow">{t('community.notice.title')}</Text>
            <Text numberOfLines={2} tone="soft">
              {body}
            </Text>
            <ReviewNotice review={review} />
          </Card>
        ))}
      <FailureNotice error={acknowledge.error} />
      <Button
        look="quiet"
        label={t('community.notice.dismiss')}
        isBusy={acknowledge.isPending}
        onPress={() => acknowledge.mutate()}
      />
    </View>
  );
}

export function SuspensionNotice({ standing }: { standing?: CommunityStanding }) {
  const { t } = useTranslation();
  if (!standing?.isSuspended) return null;
  const { contactEmail, suspensionReason } = standing;
  return (
    <Notice
      icon="pause-circle-outline"
      tone="caution"
      message={t('community.notice.suspended', { email: contactEmail })}
    >
      {suspensionReason && (
        <Text variant="label" tone="soft" className="pl-7">
          {t('community.notice.reason', { reason: t(`community.reasons.${suspensionReason}`) })}
        </Text>
      )}
    </Notice>
  );
}
