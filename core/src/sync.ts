export const SYNC_LIMITS = {
  writesPerPush: 200,
  recordsPerPull: 500,
  /** Sealed text in one page of either direction. A page always holds at least one record. */
  pageCharacters: 600_000,
  /** Room for two longest imported notes merged into one. */
  sealedCharacters: 600_000,
  writersPerRecord: 500,
} as const;

/**
 * A version vector: how many edits each device has made to one record.
 * It tells "newer" from "edited at the same time" without trusting any device's time of day.
 */
export type Version = Record<string, number>;

/** Whether `version` already contains every edit in `other`. */
export const includes = (version: Version, other: Version) =>
  Object.entries(other).every(([writer, edits]) => (version[writer] ?? 0) >= edits);

/** The version of an edit that `writer` makes after seeing all of `seen`. */
export function nextVersion(writer: string, ...seen: Version[]): Version {
  const next: Version = {};
  for (const [other, edits] of seen.flatMap((version) => Object.entries(version))) {
    next[other] = Math.max(next[other] ?? 0, edits);
  }
  return { ...next, [writer]: (next[writer] ?? 0) + 1 };
}
