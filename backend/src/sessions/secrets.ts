import { createHmac, hash, randomBytes } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

/** For random tokens, which are too long to guess from their hash. */
export const hashToken = (token: string) => hash('sha256', token, 'base64url');

/** For guessable values, such as codes and addresses: a stolen database alone cannot test guesses. */
export const keyedHash = (secret: string, ...parts: string[]) =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
