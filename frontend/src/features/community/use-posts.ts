import type { CommunityPost, FeedQuery, MyPostsQuery } from '@remanso/core/contracts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/lib/api/client';
import { queryClient } from '@/lib/query-client';
import { usePages, type Pages } from './use-pages';
import { STANDING_KEY } from './use-standing';

const FEED_STALE_MS = 5 * 60_000;
const LISTS = ['community', 'posts'];
const storyKey = (id: string) => ['community', 'story', id];
const repliesKey = (storyId: string) => [...LISTS, 'thread', storyId];
/** The id can come from a link, so it may be anything. */
export const storyPath = (id: string) => `/community/stories/${encodeURIComponent(id)}`;

export const refreshCommunity = () => queryClient.invalidateQueries({ queryKey: ['community'] });

export const useFeed = (params: FeedQuery) =>
  usePages<CommunityPost>({
    queryKey: [...LISTS, 'feed', params],
    path: '/community/stories',
    params,
    staleTime: FEED_STALE_MS,
  });

export const useMyPosts = (kind: MyPostsQuery['kind']) =>
  usePages<CommunityPost>({ queryKey: [...LISTS, 'mine', kind], path: '/community/mine', params: { kind } });

/** A story and its replies. For its author, the replies that have loaded stop being new. */
export function useThread(id: string) {
  const path = storyPath(id);
  const story = useQuery({
    queryKey: storyKey(id),
    queryFn: () => api.get<CommunityPost>(path),
    staleTime: 0,
  });
  const replies = usePages<CommunityPost>({ queryKey: repliesKey(id), path: `${path}/replies` });

  const lastReplyId = story.data?.newReplyCount ? replies.query.data?.at(-1)?.id : undefined;
  useEffect(() => {
    if (!lastReplyId) return;
    api
      .post(`${path}/seen`, { lastReplyId })
      .then(() => queryClient.invalidateQueries({ queryKey: STANDING_KEY }))
      // They simply stay new until the next visit.
      .catch(() => undefined);
  }, [path, lastReplyId]);
  return { story, replies };
}

/** Lets a thread open on the story that the member already has. */
export const rememberStory = (story: CommunityPost) => queryClient.setQueryData(storyKey(story.id), story);

/** Shows a member's reply at once, before or after those that have loaded. */
export function addReply(storyId: string, reply: CommunityPost, place: 'first' | 'last') {
  queryClient.setQueryData<Pages<CommunityPost>>(repliesKey(storyId), (data) => {
    const target = data?.pages.at(place === 'first' ? 0 : -1);
    if (!data || !target) return data;
    const others = target.items.filter(({ id }) => id !== reply.id);
    const items = place === 'first' ? [reply, ...others] : [...others, reply];
    return { ...data, pages: data.pages.map((page) => (page === target ? { ...page, items } : page)) };
  });
  void queryClient.invalidateQueries({
    queryKey: ['community'],
    predicate: ({ queryKey }) => !queryKey.includes('thread'),
  });
}

export function patchPost(id: string, changes: Partial<CommunityPost>) {
  const patch = (post: CommunityPost) => (post.id === id ? { ...post, ...changes } : post);
  queryClient.setQueryData<CommunityPost>(storyKey(id), (story) => story && patch(story));
  queryClient.setQueriesData<Pages<CommunityPost>>(
    { queryKey: LISTS },
    (data) =>
      data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(patch) })) },
  );
}

/** Answers the tap at once, and takes it back if the server says no. Quick taps are sent in order. */
export function useSupport({ id, isSupported, supportCount }: CommunityPost) {
  const { mutate, error } = useMutation({
    scope: { id },
    mutationFn: (before: Pick<CommunityPost, 'isSupported' | 'supportCount'>) =>
      api[before.isSupported ? 'delete' : 'put'](`/community/items/${id}/support`),
    onError: (_error, before) => patchPost(id, before),
  });
  const toggle = () => {
    patchPost(id, { isSupported: !isSupported, supportCount: supportCount + (isSupported ? -1 : 1) });
    mutate({ isSupported, supportCount });
  };
  return { toggle, error };
}
