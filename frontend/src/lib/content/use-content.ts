import type { OfflineItem, OfflineKind } from '@remanso/core/contracts';
import { useQuery } from '@tanstack/react-query';
import { contentKey, loadContent } from './device-content';

/** The newest copy on this device. It never waits for the server. */
export const useContent = <Kind extends OfflineKind>(kind: Kind) =>
  useQuery<OfflineItem<Kind>[]>({
    queryKey: contentKey(kind),
    queryFn: () => loadContent(kind),
    staleTime: Infinity,
  });
