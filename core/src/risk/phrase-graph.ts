import type { Pattern } from './notation';

export interface Phrase<Label> {
  pattern: Pattern;
  label: Label;
}

/** A place in a phrase: before `sequence[index]`, with `outer` to follow the sequence. The last place holds the label. */
interface Place<Label> {
  id: number;
  sequence: Pattern[];
  index: number;
  outer: Place<Label> | undefined;
  next: Place<Label> | undefined;
  /** For a choice, where each branch starts: past its first word, if it opens with one. */
  branches: Place<Label>[] | undefined;
  label?: Label;
}

interface Exit<Label> {
  /** How many other words may come first. */
  gap: number;
  places: Place<Label>[];
  /** Built when a text first takes the exit, which keeps the set-up short. */
  junction: Junction<Label> | undefined;
  /** An exit by the same word with another gap. */
  other: Exit<Label> | undefined;
}

/** All the places that the same words lead to, so phrases that begin alike are followed as one. */
export interface Junction<Label> {
  exits: Map<string, Exit<Label>>;
  widestGap: number;
  endings: { label: Label; unlessNext: Set<Pattern> | undefined }[];
}

export function createPhraseGraph<Label>(phrases: Phrase<Label>[]) {
  const junctions = new Map<string | number | undefined, Junction<Label>>();
  let placeCount = 0;

  const placeAt = (sequence: Pattern[], index: number, outer: Place<Label>): Place<Label> =>
    index < sequence.length
      ? { id: placeCount++, sequence, index, outer, next: undefined, branches: undefined }
      : outer;

  function addExits(junction: Junction<Label>, place: Place<Label>, gap: number, unlessNext?: Set<Pattern>) {
    const { sequence, index, outer, label } = place;
    if (label) junction.endings.push({ label, unlessNext });
    if (!outer) return;
    const pattern = sequence[index];
    const next = (place.next ??= placeAt(sequence, index + 1, outer));
    if (typeof pattern === 'string') addExit(junction, pattern, gap, next);
    else if (typeof pattern === 'number') addExits(junction, next, gap + pattern);
    else if (!Array.isArray(pattern)) addExits(junction, next, gap, pattern);
    else {
      const branches = (place.branches ??= new Array<Place<Label>>(pattern.length));
      for (let nth = 0, branch; (branch = pattern[nth]); nth++) {
        const word = branch[0];
        if (typeof word === 'string')
          addExit(junction, word, gap, (branches[nth] ??= placeAt(branch, 1, next)));
        else addExits(junction, (branches[nth] ??= placeAt(branch, 0, next)), gap);
      }
    }
  }

  function addExit(junction: Junction<Label>, word: string, gap: number, place: Place<Label>) {
    const other = junction.exits.get(word);
    let exit = other;
    while (exit && exit.gap !== gap) exit = exit.other;
    if (!exit) junction.exits.set(word, { gap, places: [place], junction: undefined, other });
    else if (!exit.places.includes(place)) exit.places.push(place);
    if (gap > junction.widestGap) junction.widestGap = gap;
  }

  function junctionOf(places: Place<Label>[]) {
    const key = places.length === 1 ? places[0]?.id : places.map(({ id }) => id).join();
    let junction = junctions.get(key);
    if (!junction) {
      junctions.set(key, (junction = { exits: new Map(), widestGap: 0, endings: [] }));
      for (let nth = 0, place; (place = places[nth]); nth++) addExits(junction, place, 0);
    }
    return junction;
  }

  function buildAhead(exit: Exit<Label>, words: number) {
    exit.junction ??= junctionOf(exit.places);
    if (words > 1) exit.junction.exits.forEach((further) => buildAhead(further, words - 1));
    if (exit.other) buildAhead(exit.other, words);
  }

  const start = junctionOf(
    phrases.map(({ pattern, label }) =>
      placeAt([pattern], 0, {
        id: placeCount++,
        sequence: [],
        index: 0,
        outer: undefined,
        next: undefined,
        branches: undefined,
        label,
      }),
    ),
  );
  return { start, junctionOf, buildAhead };
}
