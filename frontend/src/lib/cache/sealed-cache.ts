import type { Storage } from '../ports/storage';
import { openNamed, randomHex, sealNamed } from '../vault/box';
import type { DataKey } from '../vault/vault';

const STORE_VERSION = 1;

/** Every key of one member starts with this, whichever device key sealed it. */
export const cachePrefixOf = (userId: string) => `member.${userId}.`;

/** Stands for a value that is stored but does not open. It is never the same as a missing one. */
export const UNREADABLE = Symbol('unreadable');

export class UnreadableError extends Error {}

/** The device refused a write. Nearly always, its disk is full. */
export class WriteFailedError extends Error {}

/** Reads see the transaction's own writes. The writes reach the disk together, or not at all. */
export interface Transaction {
  getMany<Value>(names: string[]): Promise<(Value | undefined | typeof UNREADABLE)[]>;
  /** Rejects with `UnreadableError` for a value that does not open. */
  get<Value>(name: string): Promise<Value | undefined>;
  /** Undefined removes the value. */
  set(name: string, value: unknown): void;
}

/** One member's values on this device, each sealed with the device key. */
export class SealedCache {
  private readonly storage: Storage;
  private readonly key: Uint8Array;
  private readonly prefix: string;
  private isClosed = false;

  constructor(storage: Storage, userId: string, deviceKey: DataKey) {
    this.storage = storage;
    this.key = deviceKey.key;
    // With the key's id in the name, a new device key never writes over what a lost one sealed.
    this.prefix = `${cachePrefixOf(userId)}${STORE_VERSION}.${deviceKey.keyId.slice(0, 6)}.`;
  }

  get<Value>(name: string) {
    return this.transaction((tx) => tx.get<Value>(name));
  }

  set(name: string, value: unknown) {
    return this.transaction(async (tx) => tx.set(name, value));
  }

  async names(startingWith: string) {
    return (await this.storage.keys(this.prefix + startingWith)).map((key) => key.slice(this.prefix.length));
  }

  /** Refuses all later writes, so that work still under way cannot put anything back after a sign-out. */
  close() {
    this.isClosed = true;
  }

  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const values = new Map<string, unknown>();
    const changed = new Set<string>();
    const damaged = new Map<string, string>();
    const tx: Transaction = {
      getMany: async <Value>(names: string[]) => {
        await this.load(
          names.filter((name) => !values.has(name)),
          values,
          damaged,
        );
        return names.map((name) => values.get(name) as Value);
      },
      get: async <Value>(name: string) => {
        const [value] = await tx.getMany<Value>([name]);
        if (value === UNREADABLE) throw new UnreadableError();
        return value;
      },
      set: (name, value) => {
        values.set(name, value);
        changed.add(name);
      },
    };
    return this.storage.exclusive(async () => {
      const result = await work(tx);
      if (changed.size > 0) await this.commit([...changed], values, damaged);
      return result;
    });
  }

  private async load(names: string[], into: Map<string, unknown>, damaged: Map<string, string>) {
    if (names.length === 0) return;
    const stored = await this.storage.read(names.map((name) => this.prefix + name));
    names.forEach((name, index) => {
      const sealed = stored[index] ?? null;
      const value = sealed === null ? undefined : openNamed(name, sealed, this.key);
      if (sealed !== null && value === undefined) damaged.set(name, sealed);
      into.set(name, damaged.has(name) ? UNREADABLE : value);
    });
  }

  private async commit(names: string[], values: Map<string, unknown>, damaged: Map<string, string>) {
    if (this.isClosed) throw new Error('The member has signed out.');
    const changes = names.map((name): [string, string | null] => {
      const value = values.get(name);
      return [this.prefix + name, value === undefined ? null : sealNamed(name, value, this.key)];
    });
    // What did not open is moved aside, never written over.
    for (const name of names) {
      const sealed = damaged.get(name);
      if (sealed) changes.push([`${this.prefix}damaged.${randomHex(4)}.${name}`, sealed]);
    }
    await this.storage.write(changes).catch((cause: unknown) => {
      throw new WriteFailedError(undefined, { cause });
    });
  }
}
