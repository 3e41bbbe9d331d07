import { useQuery } from '@tanstack/react-query';
import { KEY_STATUS } from '@/lib/vault/held-keys';
import { storedKeyStatus } from '@/lib/vault/stored-keys';
import { currentMember } from '@/store/session';

/** Read from the device, so it is there offline too. */
export const useKeyStatus = () =>
  useQuery({ queryKey: KEY_STATUS, queryFn: () => storedKeyStatus(currentMember().userId).read() });
