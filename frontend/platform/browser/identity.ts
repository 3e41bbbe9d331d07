import type { Identity } from '@/lib/ports/identity';

export const identity: Identity = {};
