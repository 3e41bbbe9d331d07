/** Raise it whenever the wording of the consent shown at sign-up changes. */
export const CONSENT_VERSION = 1;

export const ACCOUNT_LIMITS = {
  passwordMin: 10,
  passwordMax: 200,
  codeDigits: 6,
  /** For an address that so many codes were asked for that a short one could be guessed. */
  longCodeDigits: 12,
  codeMinutes: 10,
  codeTries: 5,
  accessTokenMinutes: 15,
  /** How long a sign-in vouches for steps that a stolen session must not take. */
  freshMinutes: 15,
  sessionIdleDays: 180,
  devicesListed: 200,
  dataKeys: 100,
  /** What fits in one value of a phone's secure store. */
  keysPerDevice: 24,
} as const;

export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** Where the browser is sent once a provider has answered: this path of the web app, or the phone app's link. */
export const PROVIDER_RETURN_PATH = '/signed-in';
export const PHONE_RETURN_URL = `remanso:/${PROVIDER_RETURN_PATH}`;

export const DEVICE_KINDS = ['app', 'browser'] as const;

/** Typed to delete an account, in every language. */
export const DELETE_WORD = 'DELETE';

export const ACCOUNT_REFUSALS = {
  /** The only answer on which a device removes a member's data. */
  erase: 401,
  confirm_first: 403,
  provider_refused: 400,
  provider_unreachable: 503,
  already_linked: 409,
  last_way_in: 409,
  too_many_keys: 409,
} as const;

export const ACCOUNT_FIELD_PROBLEMS = [
  'wrong_password',
  'type_delete',
  'recovery_mistyped',
  'opens_nothing',
] as const;
