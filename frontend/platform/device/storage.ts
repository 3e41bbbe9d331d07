import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import type { Storage } from '@/lib/ports/storage';

type Changes = Parameters<Storage['write']>[0];

// Android applies a multiSet in one SQLite transaction. iOS writes file by file, so there the whole
// batch is first noted under one key, and a batch that was interrupted is finished before anything else.
const UNFINISHED = 'unfinished-write';
const writesFileByFile = Platform.OS === 'ios';
let mayBeUnfinished = writesFileByFile;

async function apply(changes: Changes) {
  // Emptying a key is part of the transaction; removing it afterwards only tidies up.
  await AsyncStorage.multiSet(changes.map(([key, value]) => [key, value ?? '']));
  const removed = changes.filter(([, value]) => value === null).map(([key]) => key);
  await AsyncStorage.multiRemove([...removed, UNFINISHED]);
}

const disk = new Mutex();

const onWholeDisk = <Result>(work: () => Promise<Result>) =>
  disk.runExclusive(async () => {
    const unfinished = mayBeUnfinished && (await AsyncStorage.getItem(UNFINISHED));
    if (unfinished) await apply(JSON.parse(unfinished) as Changes);
    mayBeUnfinished = false;
    return work();
  });

const turns = new Mutex();

export const storage: Storage = {
  read: (keys) =>
    onWholeDisk(async () => {
      const values = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => values.get(key) || null);
    }),
  write: (changes) =>
    onWholeDisk(async () => {
      if (changes.length === 0) return;
      mayBeUnfinished = writesFileByFile;
      if (writesFileByFile) await AsyncStorage.setItem(UNFINISHED, JSON.stringify(changes));
      await apply(changes);
      mayBeUnfinished = false;
    }),
  keys: (prefix) =>
    onWholeDisk(async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))),
  exclusive: (work) => turns.runExclusive(work),
};
