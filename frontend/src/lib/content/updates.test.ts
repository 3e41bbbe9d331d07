import { STARTER_BIODECODING } from '@remanso/core/starter/biodecoding';
import { STARTER_HOTLINES } from '@remanso/core/starter/hotlines';
import { listen } from '@remanso/dev/listen';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

const edited = STARTER_HOTLINES.map((line) => ({ ...line, priority: 1 }));
const listOf = (items, edition = 'e1') => ({ edition, count: items.length, items });

let replies, asked, disk, isDiskFull;
beforeEach(() => {
  [replies, asked, disk, isDiskFull] = [{}, [], new Map(), false];
});

// A server that can answer in ways that the real one never would.
const server = await listen((request, response) => {
  asked.push(request.url);
  const reply = replies[request.url];
  if (reply === undefined) response.writeHead(304).end();
  else if (reply === null) request.socket.destroy();
  else response.end(typeof reply === 'string' ? reply : JSON.stringify(reply));
});
afterAll(() => server.close());

function offerHotlines(reply, edition = 'e1') {
  replies = { '/content': { hotlines: edition }, '/content/hotlines': reply };
}

/** Starts the app afresh on the same disk, and waits for its first check. */
async function launch() {
  vi.resetModules();
  asked = [];
  const { provideServices } = await import('../services');
  const { watchContent } = await import('./updates');
  const { loadContent, useHotlineStore } = await import('./device-content');
  const storage = {
    read: async (keys) => keys.map((key) => disk.get(key) ?? null),
    async write(changes) {
      if (isDiskFull) throw new Error('The disk is full.');
      for (const [key, value] of changes) disk.set(key, value);
    },
  };
  const wake = await new Promise((onWake) => {
    provideServices({ apiUrl: () => server.url, storage, onWake });
    watchContent();
  });
  await wake();
  return { wake, loadContent, hotlines: () => useHotlineStore.getState().lines };
}

test('with nothing changed, a launch costs one request and stores nothing', async () => {
  const app = await launch();
  expect(asked).toEqual(['/content']);
  expect(disk.size).toBe(0);
  expect(await app.loadContent('biodecoding')).toEqual(STARTER_BIODECODING);
});

test('an edit arrives on waking, is fetched once, and is there at an offline launch', async () => {
  const app = await launch();
  offerHotlines(listOf(edited));
  await app.wake();
  await app.wake();
  expect(app.hotlines()).toEqual(edited);
  expect(asked.filter((path) => path !== '/content')).toEqual(['/content/hotlines']);

  replies = { '/content': null };
  expect((await launch()).hotlines()).toEqual(edited);
});

test.each([
  ['no body', ''],
  ['an empty list', listOf([], 'e2')],
  ['part of a list', { ...listOf(STARTER_HOTLINES, 'e2'), items: STARTER_HOTLINES.slice(1) }],
  ['a reply cut short', JSON.stringify(listOf(STARTER_HOTLINES, 'e2')).slice(0, 5000)],
  ['one bad line', listOf([...STARTER_HOTLINES, { ...edited[0], dial: 'none' }], 'e2')],
  ['a captive portal’s page', '<html>Sign in to the Wi-Fi</html>'],
  ['a dropped connection', null],
])('%s replaces no hotlines, and holds up no other kind', async (_, reply) => {
  offerHotlines(listOf(edited));
  const app = await launch();
  replies = {
    '/content': { hotlines: 'e2', biodecoding: 'e1' },
    '/content/hotlines': reply,
    '/content/biodecoding': listOf([]),
  };
  await app.wake();
  expect(app.hotlines()).toEqual(edited);
  expect(await app.loadContent('hotlines')).toEqual(edited);
  expect(await app.loadContent('biodecoding')).toEqual([]);
});

test.each([
  ['cut short', 'items', (stored) => stored.slice(0, 100)],
  ['emptied', 'items', () => '[]'],
  ['wrong in one digit', 'items', (stored) => stored.replace('911', '912')],
  ['of another version', 'stamp', (stored) => stored.replace(/^\d+/, '0')],
])('a cache that is %s gives way to the bundled lines, and is fetched again', async (_, part, damage) => {
  offerHotlines(listOf(edited));
  await launch();
  const key = `content.hotlines.${part}`;
  disk.set(key, damage(disk.get(key)));

  replies = { '/content': null };
  const app = await launch();
  expect(app.hotlines()).toEqual(STARTER_HOTLINES);
  offerHotlines(listOf(edited));
  await app.wake();
  expect(app.hotlines()).toEqual(edited);
});

test('a country that the server’s list lacks keeps its bundled lines', async () => {
  const inMexico = ({ country }) => country === 'MX';
  offerHotlines(listOf(edited.filter((line) => !inMexico(line))));
  expect((await launch()).hotlines().filter(inMexico)).toEqual(STARTER_HOTLINES.filter(inMexico));
});

test('a corrected number is shown even when the disk is full', async () => {
  isDiskFull = true;
  offerHotlines(listOf(edited));
  expect((await launch()).hotlines()).toEqual(edited);
});

test('a server restored to its starter content takes the device back too', async () => {
  offerHotlines(listOf(edited));
  await launch();
  offerHotlines(null, 'starter');
  expect((await launch()).hotlines()).toEqual(STARTER_HOTLINES);
});
