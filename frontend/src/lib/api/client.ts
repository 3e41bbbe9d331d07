import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { currentMember } from '@/store/session';
import { isRefusal } from './api-error';
import { renewAccess, tokensOf } from './tokens';
import { exchange } from './transport';

type Send = <Body>(request: AxiosRequestConfig) => Promise<AxiosResponse<Body>>;

function clientOver(send: Send) {
  const withBody =
    (method: string) =>
    async <Body = void>(url: string, data: object = {}) =>
      (await send<Body>({ method, url, data })).data;
  return {
    send,
    get: async <Body>(url: string, params?: object) => (await send<Body>({ url, params })).data,
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: withBody('DELETE'),
  };
}
export type ApiClient = ReturnType<typeof clientOver>;

const sendWith = <Body>(token: string, request: AxiosRequestConfig) =>
  exchange<Body>({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });

/** Calls that need no session. */
export const publicApi = clientOver(exchange);

/** Calls as one member. A 401 gets one refresh and one more try. */
export const apiFor = (userId: string) =>
  clientOver(async <Body>(request: AxiosRequestConfig) => {
    const { accessToken } = await tokensOf(userId);
    try {
      return await sendWith<Body>(accessToken, request);
    } catch (error) {
      if (!isRefusal(error, 'unauthenticated')) throw error;
      return sendWith<Body>(await renewAccess(userId, accessToken), request);
    }
  });

/** Calls as whoever is signed in. */
export const api = clientOver((request) => apiFor(currentMember().userId).send(request));
