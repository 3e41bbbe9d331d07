import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { connectModel } from '@remanso/backend/companion/openai-compatible-model';
import { runCommand } from '@remanso/backend/settings/run-command';
import { SetupError } from '@remanso/backend/settings/settings';
import { execa } from 'execa';
import getPort from 'get-port';
import { ensureDevDatabase } from './database';
import { fromRoot } from './paths';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/logins';
import { seed } from './seed/seed';
import { startDevServer } from './server/dev-server';

async function freePort(setting: 'PORT' | 'APP_PORT') {
  const port = Number(process.env[setting]);
  if ((await getPort({ port })) === port) return port;
  throw new SetupError(`Port ${port} is busy: stop what is using it, or set ${setting} to another port.`);
}

function lanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((net) => net?.family === 'IPv4' && !net.internal);
  if (!found)
    throw new SetupError('This computer is on no network: join the phone’s Wi-Fi, or leave out --lan.');
  return found.address;
}

await runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = lan ? lanAddress() : '127.0.0.1';
  const apiUrl = `http://${host}:${await freePort('PORT')}`;
  const appPort = await freePort('APP_PORT');
  const { COMPANION_URL } = process.env;

  const server = await startDevServer({
    env: {
      DATABASE_URL: await ensureDevDatabase(),
      HOST: lan ? '0.0.0.0' : host,
      WEB_ORIGINS: `http://localhost:${appPort},http://127.0.0.1:${appPort}`,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    },
    model: COMPANION_URL ? connectModel(process.env) : undefined,
    onMail: ({ to, text }) => console.log(`Mail to ${to}: ${text.split('\n')[0]}`),
  });
  await seed(server);

  console.log(`
Remanso is running. Ctrl-C stops it.

  App        http://localhost:${appPort}${lan ? `, or exp://${host}:${appPort} in Expo Go` : ''}
  API        ${apiUrl} (described at /openapi.json)
  Mailbox    ${server.mailbox.pageUrl}
  Companion  ${COMPANION_URL ?? 'scripted, not a real model (set COMPANION_URL and COMPANION_MODEL for one)'}
  Logins     ${TEST_LOGINS.map(({ email }) => email).join(', ')}
  Password   ${TEST_PASSWORD}
`);

  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopping.abort());
  const expo = await execa('expo', ['start', '--port', String(appPort), lan ? '--lan' : '--localhost'], {
    cwd: fromRoot('dev/app'),
    env: { EXPO_PUBLIC_API_URL: apiUrl },
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    cancelSignal: stopping.signal,
    reject: false,
  });
  await server.close();
  process.exitCode = stopping.signal.aborted ? 0 : expo.exitCode;
});
