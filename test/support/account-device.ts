import { hash, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { PHONE_RETURN_URL } from '@remanso/core/account';
import { listen } from '@remanso/dev/listen';
import { Mutex } from 'async-mutex';
import { onTestFinished, vi } from 'vitest';
import { answerOf } from './provider-flow';

vi.mock('expo-localization', () => ({ getLocales: () => [], getCalendars: () => [] }));
vi.mock('@/i18n/i18n', () => ({ applyLanguage: async () => {} }));

/** As `stretchPassword`, without its cost. */
export const quickPassword = (password: string) => ({
  credential: hash('sha256', password),
  wrappingKey: new Uint8Array(hash('sha256', `wrap ${password}`, 'buffer')),
});

/** A connection that can be cut, or lose the reply to one request after the server has acted on it. */
async function flakyLink(apiUrl: string) {
  const link = { isCut: false, losesReplyTo: '', sent: [] as string[] };
  const proxy = await listen(async (request, response) => {
    const { method, url, headers } = request;
    try {
      if (link.isCut) throw new Error('cut');
      link.sent.push(`${method} ${url}`);
      const body = method === 'GET' ? undefined : await buffer(request);
      const reply = await fetch(apiUrl + url, {
        method,
        body,
        headers: { authorization: headers.authorization ?? '', 'content-type': 'application/json' },
      });
      if (link.losesReplyTo === `${method} ${url}`) {
        link.losesReplyTo = '';
        throw new Error('lost');
      }
      response.writeHead(reply.status).end(await reply.text());
    } catch {
      response.destroy();
    }
  });
  onTestFinished(proxy.close);
  return Object.assign(link, { url: proxy.url });
}

/** The app's own account code, in modules of its own, over storage in memory. Pass a `disk` to relaunch on it. */
export async function launchDevice(apiUrl: string, disk = { secrets: new Map(), values: new Map() }) {
  vi.resetModules();
  const app = {
    ...(await import('@/lib/services')),
    ...(await import('@/store/session')),
    ...(await import('@/lib/session/lifecycle')),
    ...(await import('@/lib/vault/held-keys')),
    ...(await import('@/lib/vault/wraps')),
    ...(await import('@/features/account/enter')),
    ...(await import('@/features/account/member-keys')),
    ...(await import('@/features/account/providers')),
    ...(await import('@/features/account/sign-in')),
    ...(await import('@/features/account/sign-out')),
    ...(await import('@/features/account/waiting-entry')),
  };
  const link = await flakyLink(apiUrl);
  const turns = new Mutex();
  let providerEmail = '';
  app.provideServices({
    apiUrl: () => link.url,
    onWake: () => () => {},
    secrets: {
      get: async (name) => disk.secrets.get(name) ?? null,
      async set(name, value) {
        if (!/^[\w.-]+$/.test(name) || value.length > 2048)
          throw new Error('A phone would refuse this secret.');
        disk.secrets.set(name, value);
      },
      remove: async (name) => void disk.secrets.delete(name),
    },
    storage: {
      read: async (keys) => keys.map((key) => disk.values.get(key) ?? null),
      async write(changes) {
        for (const [key, value] of changes) disk.values[value === null ? 'delete' : 'set'](key, value);
      },
      keys: async (prefix) => [...disk.values.keys()].filter((key) => key.startsWith(prefix)),
      exclusive: (work) => turns.runExclusive(work),
    },
    identity: {
      describeDevice: async () => ({ kind: 'app', name: 'Phone' }),
      returnUrl: () => PHONE_RETURN_URL,
      async authorize(url) {
        const { deliver } = await answerOf(url.replace(link.url, apiUrl), providerEmail);
        return (await deliver()).headers.get('location');
      },
    },
  });
  const member = () => app.useSession.getState().member;
  onTestFinished(() => member()?.close());
  await app.resumeSession();

  return {
    ...app,
    disk,
    link,
    member,
    waiting: () => app.useWaitingEntry.getState().entry,
    sync: () => member().sync.now(),
    /** What this device's newest recovery code opens with. */
    codeKey: () => app.recoveryKeyOf(app.recoverySecretOf(member().vault.keys.at(-1))),
    async continueWithGoogle(email: string) {
      providerEmail = email;
      const arrival = await app.signInWith('google', await app.askProvider('google'));
      if (arrival) await app.signUpWith(arrival, 'MX');
    },
    async write(note: string) {
      const fields = { score: 3, tags: [], localDate: '2026-01-05', localTime: '09:00' };
      await member().records.save('entry', {
        id: randomUUID(),
        at: new Date().toISOString(),
        fields,
        content: { note },
      });
      await member().sync.now();
    },
    /** After a sync, in alphabetical order. */
    async notes() {
      await member().sync.now();
      return (await member().records.list('entry'))
        .map(({ content, state }) => content?.note ?? state)
        .sort();
    },
  };
}
