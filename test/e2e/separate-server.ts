import { createLogin } from '@remanso/dev/seed/seed';
import { TEST_LOGINS } from '@remanso/dev/seed/logins';
import { startScratchServer } from '@remanso/dev/server/dev-server';

// A server and database apart from the run's, for a test that changes what every member sees.
// It sends its address to the process that forked it, and ends when that process lets go.
const server = await startScratchServer({ env: { WEB_ORIGINS: process.env.E2E_APP_URL } });
process.once('disconnect', server.close);
await Promise.all(TEST_LOGINS.map((login) => createLogin(server, login)));
process.send(server.url);
