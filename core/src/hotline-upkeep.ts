import type { Hotline } from './contracts/hotline';

export const HOTLINE_LIMITS = {
  name: 120,
  phone: 40,
  menuOption: 10,
  smsKeyword: 20,
  hours: 120,
  languages: 12,
  region: 80,
  priority: [0, 10_000],
  sources: 10,
  source: 500,
} as const;

const CONFIRM_EVERY_DAYS = 180;
const DAY_MS = 86_400_000;

/** Whether it is time for someone to check that the line still answers. */
export const isDue = ({ confirmedOn }: Pick<Hotline, 'confirmedOn'>, today: string) =>
  confirmedOn === null || (Date.parse(today) - Date.parse(confirmedOn)) / DAY_MS >= CONFIRM_EVERY_DAYS;
