import { connectModel } from '@remanso/backend/companion/openai-compatible-model';
import { connectChat } from '@remanso/dev/chat-client';
import { startModelServer } from '@remanso/dev/server/model-server';
import { afterAll, beforeEach } from 'vitest';
import { testServer } from './server';

/** The real server, speaking the real protocol to a model that tests can steer. */
export async function chatServer(env = {}) {
  const model = await startModelServer();
  afterAll(model.close);
  beforeEach(() => model.behave());
  const server = await testServer({ env, model: connectModel({ ...model.env, ...env }) });

  async function chatter(details?) {
    const member = await server.member(details);
    const connect = (url = server.url) => connectChat(url, member.tokens.accessToken);
    const used = async () =>
      (await server.sql(`SELECT used FROM daily_counters WHERE user_id = $1`, [member.id]))[0]?.used ?? 0;
    return { member, connect, used, chat: await connect() };
  }
  return { server, model, chatter };
}

export const isDelta = ({ type }) => type === 'delta';
