import type { MyPostsQuery } from '@remanso/core/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChipChoice } from '@/components/chip';
import { EndlessList } from '@/components/endless-list';
import { OfflineNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { CareOffer } from './notices';
import { PostCard } from './post-card';
import { useMyPosts } from './use-posts';

type Kind = MyPostsQuery['kind'];

export function MyStoriesScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<Kind>('stories');
  const posts = useMyPosts(kind);

  const header = (
    <>
      <ChipChoice<Kind>
        label={t('community.mine.show')}
        options={['stories', 'replies']}
        labelOf={(option) => t(`community.mine.${option}`)}
        value={kind}
        onChange={setKind}
      />
      <OfflineNotice />
      {posts.query.data?.some((post) => post.offersCare) && <CareOffer />}
    </>
  );
  const empty = (
    <EmptyState
      icon="create-outline"
      title={t(`community.mine.empty.${kind}`)}
      detail={t('community.mine.emptyDetail')}
    >
      {kind === 'stories' && (
        <Button label={t('community.feed.share')} onPress={() => router.push('/story/new')} />
      )}
    </EmptyState>
  );
  return (
    <Screen title={t('community.mine.title')} scrolls={false}>
      <EndlessList query={posts.query} onRefresh={posts.refresh} header={header} empty={empty}>
        {(post) => <PostCard isPreview post={post} />}
      </EndlessList>
    </Screen>
  );
}
