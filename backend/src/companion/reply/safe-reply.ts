import { ModelFailure } from '../chat-model';
import { withoutMarkers, type Mark } from './markers';
import { withoutMadeUpNumbers, type NumberRules } from './phone-numbers';
import { withoutReasoning } from './reasoning';
import { rewrite } from './rewrite';

// Markdown's bold, invisible characters that could hide a number, and what a later frame could not carry.
const NOISE = /\*{2,}|[\0\u00ad\u200b\u2060\ufeff\p{Surrogate}]/gu;
const UNFINISHED_NOISE = /(?:\*+|\p{Surrogate})$/u;

/** Turns what the model writes into what the member may read, piece by piece. */
export async function* safeReply(
  written: AsyncIterable<string>,
  numbers: NumberRules,
  onMark: (mark: Mark) => void,
) {
  const plain = rewrite(withoutReasoning(written), UNFINISHED_NOISE, (text) => text.replace(NOISE, ''));
  let hasBegun = false;
  // Numbers come last, since taking anything else out can join two runs of digits.
  for await (const piece of withoutMadeUpNumbers(withoutMarkers(plain, onMark), numbers)) {
    const text = hasBegun ? piece : piece.trimStart();
    if (!text) continue;
    hasBegun = true;
    yield text;
  }
  if (!hasBegun) throw new ModelFailure('empty');
}
