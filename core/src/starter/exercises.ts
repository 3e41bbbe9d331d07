import type { Exercise } from '../contracts/content';
import { BREATHING } from './exercises/breathing';
import { GRATITUDE } from './exercises/gratitude';
import { MEDITATION } from './exercises/meditation';
import { SELF_CARE } from './exercises/self-care';

export const STARTER_EXERCISES: Exercise[] = [...BREATHING, ...MEDITATION, ...GRATITUDE, ...SELF_CARE];
