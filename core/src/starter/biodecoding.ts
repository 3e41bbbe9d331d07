import type { BiodecodingEntry } from '../contracts/content';

export const STARTER_BIODECODING: BiodecodingEntry[] = [];
