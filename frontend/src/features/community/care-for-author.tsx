import { lazyQuietly } from '@/components/lazy';
import { useStanding } from './use-standing';

const AuthorNotices = lazyQuietly(async () => (await import('@/features/community/screens')).AuthorNotices);

/** For Today: someone who posted on their worst day may not open the community again. */
export function CareForAuthor() {
  const posts = useStanding().data?.notices.filter((post) => post.offersCare);
  return posts?.length ? <AuthorNotices posts={posts} /> : null;
}
