import { ANY_WORD, type Pattern } from './notation';

export interface Phrase<Label> {
  pattern: Pattern;
  label: Label;
}

/** A place in a phrase: before `pattern` and then `next`, or at the end, where the label is. */
interface Place<Label> {
  id: number;
  pattern?: Pattern;
  next?: Place<Label>;
  label?: Label;
  branches?: Place<Label>[];
}

/** All the places that the same words lead to, so phrases that begin alike are followed as one. */
export interface Junction<Label> {
  /** An exit stays a list of places until a text first takes it, which keeps the set-up short. */
  exits: Map<string, Place<Label>[] | Junction<Label>>;
  takesAnyWord: boolean;
  endings: { label: Label; unlessNext?: Set<Pattern> }[];
}

export function createPhraseGraph<Label>(phrases: Phrase<Label>[]) {
  const junctions = new Map<string, Junction<Label>>();
  let placeCount = 0;
  const placeBefore = (next: Place<Label>, pattern: Pattern): Place<Label> => ({
    id: placeCount++,
    pattern,
    next,
  });

  function addExits(junction: Junction<Label>, place: Place<Label>, unlessNext?: Set<Pattern>) {
    const { pattern, next, label } = place;
    if (label) junction.endings.push({ label, unlessNext });
    if (!pattern || !next) return;
    if (typeof pattern === 'string') addExit(junction, pattern, next);
    else if (!Array.isArray(pattern)) addExits(junction, next, pattern);
    else {
      place.branches ??= pattern.map((sequence) => sequence.reduceRight(placeBefore, next));
      for (const branch of place.branches) addExits(junction, branch);
    }
  }

  function addExit({ exits }: Junction<Label>, word: string, place: Place<Label>) {
    const places = exits.get(word);
    if (!Array.isArray(places)) exits.set(word, [place]);
    else if (!places.includes(place)) places.push(place);
  }

  function junctionOf(places: Place<Label>[]) {
    const key = places.map(({ id }) => id).join();
    let junction = junctions.get(key);
    if (!junction) {
      junction = { exits: new Map(), takesAnyWord: false, endings: [] };
      for (const place of places) addExits(junction, place);
      junction.takesAnyWord = junction.exits.has(ANY_WORD);
      junctions.set(key, junction);
    }
    return junction;
  }

  function follow({ exits }: Junction<Label>, word: string) {
    let exit = exits.get(word);
    if (exit && Array.isArray(exit)) exits.set(word, (exit = junctionOf(exit)));
    return exit;
  }

  const start = junctionOf(
    phrases.map(({ pattern, label }) => placeBefore({ id: placeCount++, label }, pattern)),
  );
  return { start, follow };
}
