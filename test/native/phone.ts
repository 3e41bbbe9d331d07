// The app's real phone adapters run in these tests. Only the native modules beneath them are stood in for.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  const checked = (name) => {
    if (!/^[\w.-]+$/.test(name)) throw new Error(`A phone refuses the name ${name}.`);
    return name;
  };
  return {
    getItemAsync: async (name) => keychain.get(checked(name)) ?? null,
    deleteItemAsync: async (name) => void keychain.delete(checked(name)),
    async setItemAsync(name, value) {
      if (Buffer.byteLength(value) > 2048)
        throw new Error(`${name} is too large for a phone's secure store.`);
      keychain.set(checked(name), value);
    },
  };
});

// jest-expo has no stand-ins for Android's date picker and notification channels.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  cancelAllScheduledNotificationsAsync: async () => {},
}));

// A phone with no signal.
jest.mock('axios', () => ({ request: () => Promise.reject(new Error('Network Error')) }));

// What Hermes lacks.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'ListFormat', 'Locale'])
  delete Intl[name];
delete Array.prototype.toSorted;
