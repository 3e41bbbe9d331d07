import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import type { Storage } from '@/lib/ports/storage';

type Changes = Parameters<Storage['write']>[0];

// Android applies a multiSet in one SQLite transaction. iOS writes file by file, so there the whole batch
// is first noted under one key. From then on it counts as written: reads see it, and if it was cut short,
// the next write finishes it first.
const UNFINISHED = 'unfinished-write';
const writesFileByFile = Platform.OS === 'ios';
let noted: Changes | undefined = writesFileByFile ? undefined : [];

const tidyAway = (keys: string[]) => AsyncStorage.multiRemove(keys).catch(() => undefined);

async function note(changes: Changes) {
  await AsyncStorage.setItem(UNFINISHED, JSON.stringify(changes)).catch(async (error: unknown) => {
    // iOS keeps in memory a value that it failed to write.
    await tidyAway([UNFINISHED]);
    throw error;
  });
  noted = changes;
}

async function apply(changes: Changes) {
  // Emptying a key is part of the transaction; removing it afterwards only tidies up.
  await AsyncStorage.multiSet(changes.map(([key, value]) => [key, value ?? '']));
  noted = [];
  const removed = changes.filter(([, value]) => value === null).map(([key]) => key);
  await tidyAway([...removed, UNFINISHED]);
}

const disk = new Mutex();

const onDisk = <Result>(work: (unfinished: Changes) => Promise<Result>) =>
  disk.runExclusive(async () => {
    noted ??= JSON.parse((await AsyncStorage.getItem(UNFINISHED)) ?? '[]') as Changes;
    return work(noted);
  });

const turns = new Mutex();

export const storage: Storage = {
  read: (keys) =>
    onDisk(async (unfinished) => {
      const values = new Map([...(await AsyncStorage.multiGet(keys)), ...unfinished]);
      return keys.map((key) => values.get(key) || null);
    }),
  write: (changes) =>
    onDisk(async (unfinished) => {
      if (changes.length === 0) return;
      if (!writesFileByFile) return apply(changes);
      if (unfinished.length > 0) await apply(unfinished);
      await note(changes);
      await apply(changes).catch(() => undefined);
    }),
  keys: (prefix) =>
    onDisk(async (unfinished) => {
      const keys = new Set([...(await AsyncStorage.getAllKeys()), ...unfinished.map(([key]) => key)]);
      return [...keys].filter((key) => key.startsWith(prefix));
    }),
  exclusive: (work) => turns.runExclusive(work),
};
