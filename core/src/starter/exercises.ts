import type { Exercise } from '../contracts/content';

export const STARTER_EXERCISES: Exercise[] = [];
