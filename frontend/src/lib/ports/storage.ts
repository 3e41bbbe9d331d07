/** For keys and tokens. Names hold only letters, digits, `_`, `.` and `-`; values stay under 2 KB. */
export interface SecretStore {
  /** Null means that nothing is stored. A read that fails rejects. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** For everything else. Values stay under 2 MB, the most that Android can read back. */
export interface Storage {
  read(keys: string[]): Promise<(string | null)[]>;
  /** Applies all of the changes or none, and resolves once they are on disk. Null removes a key. */
  write(changes: [key: string, value: string | null][]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  /** Runs one piece of work at a time, across browser tabs too. */
  exclusive<Result>(work: () => Promise<Result>): Promise<Result>;
}
