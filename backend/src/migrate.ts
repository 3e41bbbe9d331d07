import { migrate } from './database/data-source';
import { runCommand } from './settings/run-command';
import { readSettings } from './settings/settings';

await runCommand(async () => {
  const ran = await migrate(readSettings(process.env));
  console.log(ran.length > 0 ? `Ran ${ran.join(', ')}.` : 'The database is up to date.');
});
