import { randomBytes } from 'node:crypto';
import { apiCaller } from '../../dev/api-caller';

/** A stranger whom the server, trusting this machine as its proxy, sees at `address`. */
export const fromAddress = (apiUrl: string, address: string) =>
  apiCaller(apiUrl, undefined, { 'x-forwarded-for': address });

export const fromNewNetwork = (apiUrl: string) => fromAddress(apiUrl, `10.${randomBytes(3).join('.')}`);
