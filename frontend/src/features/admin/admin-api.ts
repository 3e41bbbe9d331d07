import type { ContentKind } from '@remanso/core/content';
import type {
  AuditPage,
  AuditQuery,
  ContentItem,
  KeptItem,
  RoleChange,
  StaffMember,
} from '@remanso/core/contracts';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { checkForContent } from '@/lib/content/updates';
import { queryClient } from '@/lib/query-client';

const pathOf = (kind: ContentKind, id: string) => `/admin/${kind}/${encodeURIComponent(id)}`;

export const fetchItem = (kind: ContentKind, id: string) => api.get<KeptItem>(pathOf(kind, id));

export const useItems = (kind: ContentKind) =>
  useQuery({ queryKey: ['admin', kind], queryFn: () => api.get<KeptItem[]>(`/admin/${kind}`) });

/** Fetched anew each time a form opens, and never while it is open. */
export const useItemToEdit = (kind: ContentKind, id: string) =>
  useQuery({
    queryKey: ['editing', kind, id],
    queryFn: () => fetchItem(kind, id),
    staleTime: Infinity,
    gcTime: 0,
  });

export const useHistory = (about: Omit<AuditQuery, 'before'>) =>
  useInfiniteQuery({
    queryKey: ['admin', 'history', about],
    queryFn: ({ pageParam }) => api.get<AuditPage>('/admin/history', { ...about, before: pageParam }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
    staleTime: 0,
  });

export const useStaff = () =>
  useQuery({
    queryKey: ['admin', 'staff'],
    queryFn: () => api.get<StaffMember[]>('/admin/staff'),
    staleTime: 0,
  });

/** After a change, the admin's lists and their own copy of the content show it. */
function refresh<Result>(result: Result) {
  void queryClient.invalidateQueries({ queryKey: ['admin'] });
  void checkForContent();
  return result;
}

export const saveItem = (kind: ContentKind, item: ContentItem, version?: number) =>
  (version
    ? api.put<KeptItem>(`${pathOf(kind, item.id)}?version=${version}`, item)
    : api.post<KeptItem>(`/admin/${kind}`, item)
  ).then(refresh);

export const removeItem = (kind: ContentKind, { item, version }: KeptItem) =>
  api.delete(`${pathOf(kind, item.id)}?version=${version}`).then(refresh);

export const restoreItem = (kind: ContentKind, id: string) =>
  api.post(`${pathOf(kind, id)}/restore`).then(refresh);

const verificationOf = ({ item, version }: KeptItem) =>
  `${pathOf('therapists', item.id)}/verification?version=${version}`;

export const verify = (listing: KeptItem) => api.put<KeptItem>(verificationOf(listing)).then(refresh);

export const withdrawVerification = (listing: KeptItem) =>
  api.delete<KeptItem>(verificationOf(listing)).then(refresh);

export const changeRole = (change: RoleChange) => api.put<StaffMember>('/admin/staff', change).then(refresh);
