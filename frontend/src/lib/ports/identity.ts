/** Signing in with Google and Apple. */
export type Identity = object;
