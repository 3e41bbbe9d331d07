import { rewrite } from './rewrite';

const TAG = /(<\/?think>)/;
const UNFINISHED_TAG = /<\/?[think]{0,5}$/;

/** Drops what a reasoning model writes between `<think>` tags. */
export function withoutReasoning(pieces: AsyncIterable<string>) {
  let isThinking = false;
  const isSpoken = (part: string) => {
    if (!TAG.test(part)) return !isThinking;
    isThinking = part === '<think>';
    return false;
  };
  return rewrite(pieces, UNFINISHED_TAG, (text) => text.split(TAG).filter(isSpoken).join(''));
}
