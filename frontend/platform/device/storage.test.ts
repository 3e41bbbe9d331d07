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
    await expect((await launch(files)).write(changes)).rejects.toThrow('power');
    expect(await (await launch(Infinity)).read(['a', 'b', 'c'])).toEqual(
      files === 0 ? ['old', null, 'old'] : ['new', 'new', null],
    );
  },
);
