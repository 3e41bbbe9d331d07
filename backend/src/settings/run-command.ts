import { SetupError } from './settings';

/** Runs an entry point, turning a set-up mistake into one sentence and a failing exit code. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
