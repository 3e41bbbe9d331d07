import { connectModel } from './companion/openai-compatible-model';
import { createLogger } from './logging/logger';
import { connectProviders } from './providers/connect-providers';
import { createServer } from './server';
import { runCommand } from './settings/run-command';
import { readSettings } from './settings/settings';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const logger = createLogger(settings);
  const app = await createServer({
    settings,
    logger,
    model: connectModel(process.env),
    providers: connectProviders(process.env),
  });
  app.enableShutdownHooks();
  await app.listen(settings.PORT, settings.HOST);
  logger.info({ url: await app.getUrl() }, 'listening');
});
