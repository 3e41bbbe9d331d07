import { ApiError } from '@/lib/api/api-error';
import { UnreadableError, WriteFailedError } from '@/lib/cache/sealed-cache';

/** The catalogue key that words a failure. Members never see a status code or an error's own message. */
export function failureKey(error: unknown) {
  if (error instanceof ApiError) return `problems.refusals.${error.code}` as const;
  if (error instanceof WriteFailedError) return 'problems.diskFull';
  if (error instanceof UnreadableError) return 'problems.unreadable';
  return 'problems.unexpected';
}
