import './global.css';
import { startApp } from '@/start-app';
import { platformServices } from '../../frontend/platform';

// Browser tests start a server of their own, and name it before the app loads.
const { TEST_API_URL } = globalThis as { TEST_API_URL?: string };

startApp({
  ...platformServices,
  apiUrl: () => TEST_API_URL ?? String(process.env.EXPO_PUBLIC_API_URL),
});
