import type { Settings } from './settings';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** Every outside service is reached over TLS, unless it is on this machine or listed as private. */
export function needsTls(address: string, { PRIVATE_HOSTS }: Pick<Settings, 'PRIVATE_HOSTS'>): boolean {
  const { hostname } = new URL(address);
  return !LOOPBACK.test(hostname) && !PRIVATE_HOSTS.includes(hostname);
}
