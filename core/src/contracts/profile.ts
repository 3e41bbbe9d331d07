import * as z from 'zod';
import type { Role } from '../roles';
import { clockTime, country, language, timeZone } from './fields';

const editable = z.object({ language, country, timeZone, reminderOn: z.boolean(), reminderTime: clockTime });

export const profileChanges = editable.partial();
export type ProfileChanges = z.infer<typeof profileChanges>;

export interface Profile extends z.infer<typeof editable> {
  id: string;
  email: string | null;
  alias: string;
  role: Role;
  suspended: boolean;
  createdAt: string;
}
