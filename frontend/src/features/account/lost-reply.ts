import { isFinalRefusal } from '@/lib/api/api-error';

/**
 * For a step that spends its proof, such as a code. After a try that got no answer, a refusal may only mean
 * that the step has already happened, which `recover` finds out.
 */
export function survivingLostReplies() {
  let mayHaveHappened = false;
  return async <Result>(send: () => Promise<Result>, recover: () => Promise<Result>) => {
    const result = await send().catch((error: unknown) => {
      if (!isFinalRefusal(error)) mayHaveHappened = true;
      else if (mayHaveHappened) return recover().catch(() => Promise.reject(error));
      throw error;
    });
    mayHaveHappened = false;
    return result;
  };
}
