import type { Language } from '@remanso/core/languages';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { applyLanguage } from '@/i18n/i18n';
import { deviceCountry, deviceLanguage } from '@/lib/device-locale';
import { services } from '@/lib/services';

const STORAGE_KEY = 'settings.1';

/** What the device knows without an account or an unlock, because Help now needs it. */
interface Settings {
  language: Language;
  country: string | null;
  hasAcceptedDisclaimer: boolean;
}

export const useSettings = create<Settings>(() => ({
  language: 'en',
  country: null,
  hasAcceptedDisclaimer: false,
}));

export const useLanguage = () => useSettings((settings) => settings.language);

async function readStored() {
  const [stored] = await services().storage.read([STORAGE_KEY]);
  return JSON.parse(stored ?? 'null') as Settings | null;
}

export async function loadSettings() {
  // With nothing readable, the device's own language and country serve until the member chooses.
  const stored = await readStored().catch(() => null);
  useSettings.setState(stored ?? { language: deviceLanguage(), country: deviceCountry() });
  await applyLanguage(useSettings.getState().language);
}

export async function changeSettings(changes: Partial<Settings>) {
  const next = { ...useSettings.getState(), ...changes };
  if (shallow(next, useSettings.getState())) return;
  useSettings.setState(next);
  await Promise.allSettled([
    applyLanguage(next.language),
    services().storage.write([[STORAGE_KEY, JSON.stringify(next)]]),
  ]);
}
