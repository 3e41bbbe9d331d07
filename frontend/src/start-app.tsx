import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { launch } from '@/features/shell/launch';
import { provideServices, type Services } from '@/lib/services';

const routes = require.context('../app', true, /\.tsx$/);

/** Starts Remanso on the adapters that an entry point hands in. */
export function startApp(services: Services) {
  provideServices(services);
  void launch();
  registerRootComponent(() => <ExpoRoot context={routes} />);
}
