import { joinCommunity } from '@remanso/dev/server/community-actions';
import { expect } from 'vitest';
import { times } from '../support/times';
import { testServer } from './server';

const VERBS = ['get', 'post', 'put', 'delete'];

export const idsOf = (items) => items.map(({ id }) => id);

/** A server whose members search every answer they get for anybody's id, e-mail address or country. */
export async function communityServer() {
  const server = await testServer();
  const secrets = ['"MX"'];

  async function join(role = 'member') {
    const account = await server.member({ role, country: 'MX' });
    secrets.push(account.id, account.email);
    const searching = (verb) => async (path, body) => {
      const response = await account[verb](path, body);
      const answer = JSON.stringify([response.body, [...response.headers]]);
      expect(
        secrets.filter((secret) => answer.includes(secret)),
        path,
      ).toEqual([]);
      expect(
        response.status,
        server.logs.findLast((line) => line.includes('"err"')),
      ).toBeLessThan(500);
      return response;
    };
    const api = Object.fromEntries(VERBS.map((verb) => [verb, searching(verb)]));
    const actions = await joinCommunity(api);
    const read = async (path) => (await api.get(path)).body;

    async function readAll(path, filters = {}) {
      const { items, next } = await read(`${path}?${new URLSearchParams(filters)}`);
      return next ? [...items, ...(await readAll(path, { ...filters, after: next }))] : items;
    }
    const queued = async (item) => (await readAll('/moderation/queue')).find(({ id }) => id === item.id);
    const rule = (action, reason) => async (item) =>
      api.post(`/moderation/items/${item.id}/${action}`, {
        reason,
        version: item.version ?? (await queued(item))?.version ?? 0,
      });

    return {
      ...api,
      ...actions,
      account,
      alias: account.alias,
      read,
      readAll,
      story: async (...details) => (await actions.tell(...details)).body,
      answer: async (...details) => (await actions.reply(...details)).body,
      feed: (filters?) => readAll('/community/stories', filters),
      open: (story) => read(`/community/stories/${story.id}`),
      thread: (story) => readAll(`/community/stories/${story.id}/replies`),
      standing: () => read('/community/standing'),
      queued,
      hide: rule('hide', 'hate'),
      restore: rule('restore', 'within_rules'),
      suspend: rule('suspend', 'spam'),
      lift: ({ id }) => api.post(`/moderation/suspensions/${id}/lift`, { reason: 'appeal' }),
    };
  }

  const crowd = (size) => times(size, () => join());
  const reportedBy = async (size, item) =>
    Promise.all((await crowd(size)).map((member) => member.report(item)));
  return { ...server, join, crowd, reportedBy };
}
