import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from '@remanso/backend/settings/run-command';
import { SetupError } from '@remanso/backend/settings/settings';
import { safeApiUrl } from '../../frontend/platform/api-address';
import { fromRoot } from '../paths';
import { devSourcesIn } from './dev-sources';
import { expoExport } from './expo-export';
import { addServiceWorker } from './service-worker';

async function sourceMapsIn(folder: string) {
  const files = await readdir(fromRoot(folder), { recursive: true });
  const maps = files.filter((file) => file.endsWith('.map')).map((file) => fromRoot(folder, file));
  if (maps.length === 0)
    throw new SetupError(`${folder} has no source maps, so its bundles cannot be checked.`);
  return maps;
}

await runCommand(async () => {
  const API_URL = safeApiUrl(process.env.API_URL || `http://localhost:${process.env.PORT}`);
  // The store builds compile their own bytecode, and Hermes's compiler does not run on every machine.
  await expoExport('frontend', ['--platform', 'all', '--source-maps', '--no-bytecode'], { API_URL });

  const appMaps = await sourceMapsIn('frontend/dist');
  for (const map of [...appMaps, ...(await sourceMapsIn('backend/dist'))]) {
    const strays = devSourcesIn(JSON.parse(await readFile(map, 'utf8')) as object);
    if (strays.length > 0)
      throw new SetupError(`${path.basename(map, '.map')} holds development code: ${strays.join(', ')}`);
  }
  await Promise.all(appMaps.map((map) => rm(map)));
  await addServiceWorker(fromRoot('frontend/dist'));
  console.log(`Built the web, iOS and Android bundles in frontend/dist, for the server at ${API_URL}.`);
});
