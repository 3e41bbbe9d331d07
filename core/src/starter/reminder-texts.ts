import type { ReminderText } from '../contracts/content';

export const STARTER_REMINDER_TEXTS: ReminderText[] = [];
