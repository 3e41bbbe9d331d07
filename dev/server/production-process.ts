import { execa } from 'execa';
import getPort from 'get-port';
import { fromRoot } from '../paths';
import type { DevServer } from './dev-server';

export const buildServer = () => execa('npm', ['run', 'build', '-w', 'backend'], { cwd: fromRoot() });

/** Starts the built server as a process of its own, on the database and mailbox of `beside`. */
export async function startProductionProcess(beside: DevServer, env: Record<string, string> = {}) {
  const { DATABASE_URL, SMTP_URL } = beside.settings;
  const PORT = env.PORT ?? String(await getPort());
  // Without a model of the caller's, chat turns reach the API itself and fail.
  const model = { COMPANION_URL: beside.url, COMPANION_MODEL: 'none' };
  const child = execa('node', [fromRoot('backend/dist/main.js')], {
    env: {
      DATABASE_URL,
      SMTP_URL,
      HOST: '127.0.0.1',
      PORT,
      LOG_LEVEL: 'info',
      NODE_ENV: 'production',
      ...model,
      ...env,
    },
    stderr: 'inherit',
    buffer: false,
    reject: false,
  });
  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', function watch(lines: Buffer) {
      if (!lines.includes('"listening"')) return;
      child.stdout.off('data', watch).resume();
      resolve();
    });
    void child.then(() => reject(new Error('The production server did not start.')));
  });
  return {
    url: `http://127.0.0.1:${PORT}`,
    pid: child.pid,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await child;
    },
  };
}
