import { differs } from '@remanso/core/differences';

type Parts = Record<string, unknown>;

const hasParts = (value: unknown): value is Parts =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Whether a place in the list means the same row in both edits. It may not where rows were added, removed or moved. */
function rowsLineUp(before: unknown[], mine: unknown[], theirs: unknown[]) {
  if (!before.every(hasParts) || mine.length !== before.length || theirs.length !== before.length)
    return false;
  const changedIn = (rows: unknown[]) =>
    [...rows.keys()].filter((place) => differs(before[place], rows[place]));
  const [my, their] = [changedIn(mine), changedIn(theirs)];
  return (my.length === 1 && their.length === 1) || !my.some((place) => their.includes(place));
}

/** Joins two edits of one item. Where both changed a field, mine is kept and the field is named in `overlaps`. */
export function combineEdits(original: object, mine: object, theirs: object) {
  const overlaps: string[] = [];

  function combine(path: string[], before: unknown, my: unknown, their: unknown): unknown {
    if (!differs(before, my)) return their;
    if (!differs(before, their) || !differs(my, their)) return my;
    if (hasParts(before) && hasParts(my) && hasParts(their)) {
      const names = Object.keys({ ...my, ...their });
      return Object.fromEntries(
        names.map((name) => [name, combine([...path, name], before[name], my[name], their[name])]),
      );
    }
    if (Array.isArray(before) && Array.isArray(my) && Array.isArray(their) && rowsLineUp(before, my, their))
      return before.map((row, place) => combine([...path, String(place)], row, my[place], their[place]));
    overlaps.push(path.join('.'));
    return my;
  }

  return { combined: combine([], original, mine, theirs) as Parts, overlaps };
}
