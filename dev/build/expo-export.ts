import { execa } from 'execa';
import { fromRoot } from '../paths';

/** Runs `expo export` in the production project (`frontend`) or the development one (`dev/app`). */
export async function expoExport(project: string, flags: string[], env: Record<string, string> = {}) {
  await execa('expo', ['export', ...flags], {
    cwd: fromRoot(project),
    env: { ...env, NODE_ENV: 'production' },
    preferLocal: true,
  });
}
