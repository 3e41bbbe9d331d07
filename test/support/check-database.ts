import { runCommand } from '@remanso/backend/settings/run-command';
import { createScratchDatabase } from '@remanso/dev/database';

/** Says once what is wrong with PostgreSQL, rather than once per test file. */
export const setup = () => runCommand(async () => void (await (await createScratchDatabase()).drop()));
