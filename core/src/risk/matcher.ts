import { createPhraseGraph, type Junction, type Phrase } from './phrase-graph';
import { isChinese, PAUSE, STOP } from './words';

export interface Match<Label> {
  label: Label;
  /** Positions of the first and last word, not counting the ends of a clause. */
  first: number;
  last: number;
  crossesPause: boolean;
}

/**
 * Returns a function that finds every phrase in a list of words. From each word it follows all phrases at once.
 * Phrases have a greatest length, so the time is linear in the length of the text.
 * The loops count by index, because iterators cost several times as much without a JIT.
 */
export function createMatcher<Label>(phrases: Phrase<Label>[]) {
  const { start, junctionOf, buildAhead } = createPhraseGraph(phrases);
  // Every Chinese character opens phrases, so a long note would otherwise build too many junctions in one frame.
  start.exits.forEach((exit, word) => isChinese(word) && buildAhead(exit, 2));

  return (words: string[]) => {
    const matches: Match<Label>[] = [];
    let first = 0;

    function walk(
      { endings, exits, widestGap }: Junction<Label>,
      position: number,
      last: number,
      firstPause: number,
    ) {
      for (let nth = 0, ending; (ending = endings[nth]); nth++) {
        if (ending.unlessNext?.has(words[position] ?? STOP)) continue;
        matches.push({ label: ending.label, first, last, crossesPause: firstPause < last });
      }
      for (let skipped = 0, word; skipped <= widestGap && (word = words[position]); position++) {
        const endsClause = word === STOP || word === PAUSE;
        if (word === PAUSE && position < firstPause) firstPause = position;
        for (let exit = exits.get(endsClause ? STOP : word); exit; exit = exit.other) {
          if (exit.gap < skipped) continue;
          walk(
            (exit.junction ??= junctionOf(exit.places)),
            position + 1,
            endsClause ? last : position,
            firstPause,
          );
        }
        if (!endsClause) skipped++;
        else if (word === STOP) return;
      }
    }

    for (let position = 0, word; (word = words[position]); position++) {
      const opensClause = word === STOP || word === PAUSE;
      const entry = start.exits.get(opensClause ? STOP : word);
      if (!entry) continue;
      first = opensClause ? position + 1 : position;
      walk((entry.junction ??= junctionOf(entry.places)), position + 1, position, words.length);
    }
    return matches;
  };
}
