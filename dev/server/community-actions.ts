import { randomUUID } from 'node:crypto';
import type { ReportReason } from '@remanso/core/community';
import type { PostedItem, StoryRequest } from '@remanso/core/contracts';
import type { apiCaller } from '../api-caller';

type Item = { id: string };

/** What a member can do in the community, over the API, once they have accepted its rules. */
export async function joinCommunity(api: ReturnType<typeof apiCaller>) {
  await api.put('/community/rules-acceptance');
  return {
    tell: (body = `A long day, and its number is ${randomUUID()}`, details: Partial<StoryRequest> = {}) =>
      api.post<PostedItem>('/community/stories', {
        id: randomUUID(),
        topic: 'work',
        language: 'en',
        body,
        ...details,
      }),
    reply: (story: Item, body = 'I am listening.', id: string = randomUUID()) =>
      api.post<PostedItem>(`/community/stories/${story.id}/replies`, { id, body }),
    support: (item: Item) => api.put(`/community/items/${item.id}/support`),
    report: (item: Item, reason: ReportReason = 'harassment') =>
      api.post(`/community/items/${item.id}/report`, { reason }),
    worry: (item: Item) => api.post(`/community/items/${item.id}/worry`),
    block: (item: Item) => api.post(`/community/items/${item.id}/block`),
    remove: (item: Item) => api.delete(`/community/items/${item.id}`),
  };
}
