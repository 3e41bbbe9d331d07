import { expect, test, vi } from 'vitest';

const disk = vi.hoisted(() => ({ files: new Map(), writesLeft: Infinity }));

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('@react-native-async-storage/async-storage', () => {
  const write = (change) => {
    if (disk.writesLeft-- <= 0) throw new Error('The power went off.');
    change();
  };
  const multiSet = async (pairs) => pairs.forEach(([key, value]) => write(() => disk.files.set(key, value)));
  return {
    default: {
      multiSet,
      setItem: (key, value) => multiSet([[key, value]]),
      multiRemove: async (keys) => keys.forEach((key) => write(() => disk.files.delete(key))),
      getItem: async (key) => disk.files.get(key) ?? null,
      multiGet: async (keys) => keys.map((key) => [key, disk.files.get(key) ?? null]),
    },
  };
});

async function launch(writesLeft) {
  vi.resetModules();
  disk.writesLeft = writesLeft;
  return (await import('./storage')).storage;
}

test.each([0, 1, 2, 3, 4, 5])(
  'on iOS, a write cut off after %i files applies wholly or not at all',
  async (files) => {
    disk.files = new Map(Object.entries({ a: 'old', c: 'old' }));
    const changes = Object.entries({ a: 'new', b: 'new', c: null });
    const storage = await launch(files);
    const [{ status }] = await Promise.allSettled([storage.write(changes)]);
    expect(status).toBe(files === 0 ? 'rejected' : 'fulfilled');
    const values = files === 0 ? ['old', null, 'old'] : ['new', 'new', null];

    // While the disk stays full, everything can still be read.
    expect(await storage.read(['a', 'b', 'c'])).toEqual(values);
    expect(await (await launch(0)).read(['a', 'b', 'c'])).toEqual(values);

    await (await launch(Infinity)).write([['d', 'later']]);
    expect(['a', 'b', 'c'].map((key) => disk.files.get(key) ?? null)).toEqual(values);
  },
);
