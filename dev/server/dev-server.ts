import type { ChatModel } from '@remanso/backend/companion/chat-model';
import { migrate } from '@remanso/backend/database/data-source';
import { createLogger } from '@remanso/backend/logging/logger';
import type { OidcProviders } from '@remanso/backend/providers/oidc-provider';
import { createServer } from '@remanso/backend/server';
import { readSettings } from '@remanso/backend/settings/settings';
import { DataSource } from 'typeorm';
import { createScratchDatabase } from '../database';
import { startLocalProviders } from './local-providers';
import { startMailbox, type Mail } from './mailbox';
import { scriptedModel } from './scripted-model';

interface Options {
  /** Settings that differ from the environment's. */
  env?: Record<string, string>;
  model?: ChatModel;
  onLog?(line: string): void;
  onMail?(mail: Mail): void;
}

/** The real server on a migrated database, with stand-ins handed in for what lies outside it. */
export async function startDevServer({ env, model = scriptedModel, onLog, onMail }: Options) {
  const mailbox = await startMailbox(onMail);
  const settings = readSettings({ ...process.env, SMTP_URL: mailbox.smtpUrl, ...env });
  await migrate(settings);
  // Filled in below: they need the server's address, which is known only once it listens.
  const providers: OidcProviders = {};
  const app = await createServer({
    settings,
    model,
    providers,
    logger: createLogger(settings, onLog && { write: onLog }),
  });
  await app.listen(settings.PORT, settings.HOST);
  const url = await app.getUrl();
  const local = await startLocalProviders(url);
  Object.assign(providers, local.providers);
  return {
    app,
    url,
    database: app.get(DataSource),
    settings,
    mailbox,
    providers,
    issuers: local.issuers,
    async close() {
      await app.close();
      mailbox.close();
      local.close();
    },
  };
}
export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** The same on a free port and a database of its own, which closing drops. Its log is kept in `logs`. */
export async function startScratchServer(options: Options = {}) {
  const scratch = await createScratchDatabase();
  const logs: string[] = [];
  const env = { DATABASE_URL: scratch.url, HOST: '127.0.0.1', PORT: '0', ...options.env };
  const server = await startDevServer({ onLog: (line) => logs.push(line), ...options, env });
  return { ...server, logs, close: () => server.close().finally(scratch.drop) };
}
