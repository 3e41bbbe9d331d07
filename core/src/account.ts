/** Raise it whenever the wording of the consent shown at sign-up changes. */
export const CONSENT_VERSION = 1;

export const ACCOUNT_LIMITS = {
  passwordMin: 10,
  passwordMax: 200,
  codeDigits: 6,
  codeMinutes: 10,
  codeTries: 5,
  accessTokenMinutes: 15,
  sessionIdleDays: 180,
  dataKeys: 16,
} as const;

export const ACCOUNT_REFUSALS = {} as const;
export const ACCOUNT_FIELD_PROBLEMS = [] as const;
