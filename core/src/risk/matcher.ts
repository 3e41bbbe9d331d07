import { ANY_WORD } from './notation';
import { createPhraseGraph, type Junction, type Phrase } from './phrase-graph';
import { PAUSE, STOP } from './words';

export interface Match<Label> {
  label: Label;
  /** Positions of the first and last word, not counting the ends of a clause. */
  first: number;
  last: number;
  crossesPause: boolean;
}

/**
 * Returns a function that finds every phrase in a list of words. From each word it follows all phrases at once and
 * never steps back. Phrases have a greatest length, so the time is linear in the length of the text.
 * The loops count by index, because iterators cost several times as much without a JIT.
 */
export function createMatcher<Label>(phrases: Phrase<Label>[]) {
  const { start, follow } = createPhraseGraph(phrases);

  function step(junctions: Junction<Label>[], word: string) {
    const reached: Junction<Label>[] = [];
    for (let index = 0, junction; (junction = junctions[index]); index++) {
      const byWord = follow(junction, word);
      if (byWord && !reached.includes(byWord)) reached.push(byWord);
      const byGap = junction.takesAnyWord && word !== STOP && follow(junction, ANY_WORD);
      if (byGap && !reached.includes(byGap)) reached.push(byGap);
    }
    return reached;
  }

  return (words: string[]) => {
    const matches: Match<Label>[] = [];
    words.forEach((opening, position) => {
      const opensClause = opening === STOP || opening === PAUSE;
      const entry = follow(start, opensClause ? STOP : opening);
      if (!entry) return;
      const first = opensClause ? position + 1 : position;
      let junctions = [entry];
      let last = position;
      let firstPause = words.length;
      while (junctions.length > 0) {
        const word = words[++position];
        for (let index = 0, junction; (junction = junctions[index]); index++) {
          for (let nth = 0, ending; (ending = junction.endings[nth]); nth++) {
            if (ending.unlessNext?.has(word ?? STOP)) continue;
            matches.push({ label: ending.label, first, last, crossesPause: firstPause < last });
          }
        }
        if (word === undefined) break;
        if (word === PAUSE) {
          firstPause = Math.min(firstPause, position);
          junctions = junctions.concat(step(junctions, STOP));
        } else {
          junctions = step(junctions, word);
          if (word !== STOP) last = position;
        }
      }
    });
    return matches;
  };
}
