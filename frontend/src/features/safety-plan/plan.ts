import { dialableNumber } from '@remanso/core/hotlines';

/** The six steps in the order to try them, then the reasons for living. */
export const PLAN_STEPS = [
  'signs',
  'alone',
  'distractions',
  'people',
  'professionals',
  'surroundings',
  'reasons',
] as const;
export type PlanStep = (typeof PLAN_STEPS)[number];

const CONTACT_STEPS = ['distractions', 'people', 'professionals'] as const;
type ContactStep = (typeof CONTACT_STEPS)[number];
export const hasContacts = (step: PlanStep): step is ContactStep =>
  CONTACT_STEPS.some((some) => some === step);

export const PLAN_LIMITS = { text: 1000, phone: 100, linesPerStep: 50 };

/** One line of the plan. Each is a record of its own, so two devices can add and remove lines at once. */
export interface LineContent {
  step: PlanStep;
  text: string;
  /** As it was typed. Empty when there is nobody to call. */
  phone: string;
}

export interface PlanLine extends LineContent {
  id: string;
  at: string;
}

declare module '@/lib/records/record-types' {
  interface RecordContents {
    safetyPlan: LineContent;
  }
}

/** Usually one. When two devices changed a number at once, the line holds both, a row apart. */
export const numbersIn = (phones: string) =>
  phones
    .split('\n')
    .filter((phone) => phone.trim())
    .map((phone) => ({ phone, dial: dialableNumber(phone) }));
