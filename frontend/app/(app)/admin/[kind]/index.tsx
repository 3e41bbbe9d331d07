import { lazyScreen } from '@/components/lazy';

export default lazyScreen(async () => (await import('@/features/admin/screens')).ListScreen);
