import type { Hotline } from '../contracts/hotline';
import lines from './hotlines.json' with { type: 'json' };

/** Compiled by a model from the public pages that each line names. Nobody has dialled them. */
export const STARTER_HOTLINES = lines as Hotline[];
