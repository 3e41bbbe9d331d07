const SAFE = /^(https:\/\/[^/\s]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)(\/\S*)?$/;

/** Tokens and chat text travel only over TLS, or without leaving the machine. */
export function safeApiUrl(address: unknown): string {
  if (typeof address !== 'string' || !SAFE.test(address)) {
    throw new Error('Build the app with API_URL set to an https or loopback address.');
  }
  return address.replace(/\/$/, '');
}
