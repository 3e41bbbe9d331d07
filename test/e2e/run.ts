import { runCommand } from '@remanso/backend/settings/run-command';
import { expoExport } from '@remanso/dev/build/expo-export';
import { serveWeb } from '@remanso/dev/build/serve-web';
import { findChromium } from '@remanso/dev/chromium';
import { fromRoot } from '@remanso/dev/paths';
import { seed } from '@remanso/dev/seed/seed';
import { startScratchServer } from '@remanso/dev/server/dev-server';
import { execa } from 'execa';
import { listen } from '@remanso/dev/listen';
import { setup as checkDatabase } from '../support/check-database';

// Builds the app with its stand-ins, starts the real server on a scratch database, and runs Playwright on both.
await runCommand(async () => {
  const CHROMIUM_PATH = findChromium();
  await checkDatabase();
  if (!process.env.E2E_REUSE_BUILD) await expoExport('dev/app', ['--platform', 'web']);

  const web = await serveWeb(fromRoot('dev/app/dist'));
  const server = await startScratchServer({ env: { WEB_ORIGINS: web.url, TRUSTED_PROXIES: '127.0.0.1' } });
  const log = await listen((_, response) => response.end(server.logs.join('')));
  // Playwright handles Ctrl-C. This process stays to drop the database.
  process.on('SIGINT', () => {});
  try {
    await seed(server);
    const { exitCode = 1 } = await execa('playwright', ['test', '-c', 'test/e2e', ...process.argv.slice(2)], {
      env: {
        CHROMIUM_PATH,
        E2E_APP_URL: web.url,
        E2E_API_URL: server.url,
        E2E_MAILBOX_URL: server.mailbox.pageUrl,
        E2E_LOG_URL: log.url,
        E2E_DATABASE_URL: server.settings.DATABASE_URL,
      },
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
    });
    process.exitCode = exitCode;
  } finally {
    web.close();
    log.close();
    await server.close();
  }
});
