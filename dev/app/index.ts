import './global.css';
import { Platform } from 'react-native';
import { startApp } from '@/start-app';
import { platformServices } from '../../frontend/platform';
import { biometrics } from './biometrics';
import { notifier } from './notifier';

// Browser tests start a server of their own, and name it before the app loads.
const { TEST_API_URL } = globalThis as { TEST_API_URL?: string };

startApp({
  ...platformServices,
  // A phone has the real things. A browser gets stand-ins, so that the lock and reminders can be tried.
  ...(Platform.OS === 'web' && { biometrics, notifier }),
  apiUrl: () => TEST_API_URL ?? String(process.env.EXPO_PUBLIC_API_URL),
});
