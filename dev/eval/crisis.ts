import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from '@remanso/backend/settings/run-command';
import { SetupError } from '@remanso/backend/settings/settings';
import { judgeEach, summarize } from './crisis-report';

await runCommand(async () => {
  const { values, positionals } = parseArgs({ strict: false });
  const { each, ...unknownOptions } = values;
  const [file, ...extra] = positionals;
  if (!file || extra.length > 0 || Object.keys(unknownOptions).length > 0)
    throw new SetupError('Name one JSON Lines file: npm run eval:crisis -- FILE [--each]');

  // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', file)).catch((error: Error) => {
    throw new SetupError(`Cannot read ${file}: ${error.message}`);
  });
  console.log((each ? judgeEach(bytes) : summarize(bytes)).join('\n'));
});
