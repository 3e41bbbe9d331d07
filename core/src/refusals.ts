import { ACCOUNT_FIELD_PROBLEMS, ACCOUNT_REFUSALS } from './account';
import { COMMUNITY_REFUSALS } from './community';
import { CONTENT_FIELD_PROBLEMS, CONTENT_REFUSALS } from './content';

/**
 * Every reason the server gives for saying no, with its HTTP status.
 * The app words each code in the member's language.
 */
export const REFUSALS = {
  invalid: 400,
  unauthenticated: 401,
  session_ended: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  mail_failed: 503,
  ...ACCOUNT_REFUSALS,
  ...COMMUNITY_REFUSALS,
  ...CONTENT_REFUSALS,
} as const;
export type RefusalCode = keyof typeof REFUSALS;

/** What can be wrong with one field. A contract names these as its zod messages. */
const FIELD_PROBLEMS = [
  'invalid',
  'required',
  'too_short',
  'too_long',
  'too_many',
  'email',
  'password_short',
  'wrong_sign_in',
  'wrong_code',
  'in_future',
  ...ACCOUNT_FIELD_PROBLEMS,
  ...CONTENT_FIELD_PROBLEMS,
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];
export type FieldProblems = Record<string, FieldProblem>;

/** The one error shape. */
export interface RefusalBody {
  code: RefusalCode;
  fields?: FieldProblems;
}

interface Issue {
  message: string;
  path?: readonly (PropertyKey | { key: PropertyKey })[];
}

const MOST_FIELDS_NAMED = 50;

/** The first problem of each field, by dotted path. Nothing of the input's values is repeated. */
export function toFieldProblems(issues: readonly Issue[]): FieldProblems {
  const problems = issues.slice(0, MOST_FIELDS_NAMED).map(({ message, path = [] }) => {
    const name = path.map((step) => String(typeof step === 'object' ? step.key : step)).join('.');
    return [name, FIELD_PROBLEMS.find((problem) => problem === message) ?? 'invalid'] as const;
  });
  return Object.fromEntries(problems.reverse());
}
