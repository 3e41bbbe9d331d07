import { readdirSync } from 'node:fs';
import path from 'node:path';
import { STARTER_MEAL_PLANS } from '@remanso/core/starter/meal-plans';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { launch } from '@/features/shell/launch';
import { en } from '@/i18n/en';
import { queryClient } from '@/lib/query-client';
import { provideServices } from '@/lib/services';
import { beginSession, holdTokens } from '@/lib/session/lifecycle';
import { storedRing } from '@/lib/vault/stored-keys';
import { newDataKey } from '@/lib/vault/vault';
import { useSession } from '@/store/session';
import { platformServices } from '../../frontend/platform';

const profile = {
  id: '3f0c1b9e-6a55-4c0e-9d53-0d1f6f1f2a10',
  email: 'luz@remanso.test',
  alias: 'QuietFern42',
  role: 'admin',
  suspended: false,
  language: 'en',
  country: 'MX',
  timeZone: 'UTC',
  reminderOn: false,
  reminderTime: '20:00',
};

// What Metro's require.context gives the app.
const folder = path.join(__dirname, '../../frontend/app');
const routes = Object.assign((file) => jest.requireActual(path.join(folder, file)), {
  keys: () =>
    readdirSync(folder, { recursive: true })
      .filter((file) => file.endsWith('.tsx'))
      .map((file) => `./${file}`),
});

const patiently = { timeout: 20_000 };
const see = async (text) => expect((await screen.findAllByText(text, {}, patiently))[0]).toBeOnTheScreen();
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }, patiently));

afterAll(() => {
  useSession.getState().member?.close();
  queryClient.clear();
});

test('with no signal, a member passes Welcome, saves an entry and opens the main screens', async () => {
  provideServices({
    ...platformServices,
    apiUrl: () => 'https://api.remanso.test',
    openSocket: () => ({ send() {}, close() {} }),
  });
  await launch();
  render(<ExpoRoot context={routes} location="/" />);
  await press('I understand', 'checkbox');
  await press('Continue');
  await see('Create account');

  await act(async () => {
    await storedRing(profile.id).write([newDataKey()]);
    await holdTokens({ profile, tokens: { accessToken: 'access', refreshToken: 'refresh' } });
    await beginSession(profile);
  });
  await see('Your journal is empty');
  await press('Good');
  fireEvent.changeText(await screen.findByLabelText('Note', {}, patiently), 'A walk by the river 🌊');
  await press('Save');
  await see('How are you feeling?');

  const landmarks = {
    '/journal': 'A walk by the river 🌊',
    '/companion': /An AI, not a person/,
    '/community': /You're offline/,
    '/more': 'QuietFern42',
    '/settings': en.lock.toggle,
    '/exercises': 'Long exhale',
    '/diet': STARTER_MEAL_PLANS[0].title.en,
    '/biodecoding': en.biodecoding.areas.chest,
    '/crisis': '800 911 2000',
  };
  for (const [route, landmark] of Object.entries(landmarks)) {
    act(() => router.navigate(route));
    await see(landmark);
  }
});
