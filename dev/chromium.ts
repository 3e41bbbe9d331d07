import { SetupError } from '@remanso/backend/settings/settings';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES;
  const found = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found)
    throw new SetupError('Chromium was not found: install it, or set CHROMIUM_PATH to its program.');
  return found;
}
