import { lazyScreen } from '@/components/lazy';

export default lazyScreen(async () => (await import('@/features/account/screens')).SignUpScreen);
