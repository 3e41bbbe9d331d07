import { lazyPart } from '@/components/lazy';

export const AccountSettings = lazyPart<object>(async () => (await import('./screens')).AccountSection);
