import { REFUSALS, type RefusalBody } from '@remanso/core/refusals';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { useConnection } from '@/store/connection';
import { services } from '../services';
import { ApiError } from './api-error';

const TIMEOUT_MS = 20_000;

/** One HTTP exchange. Every failure becomes an `ApiError`, and tells the app whether the server is in reach. */
export async function exchange<Body>(request: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  const config = { baseURL: services().apiUrl(), timeout: TIMEOUT_MS, validateStatus: null, ...request };
  const response = await import('axios')
    .then((axios) => axios.default.request<unknown>(config))
    .catch(() => null);
  useConnection.setState({ isOnline: response !== null });
  if (!response) throw new ApiError('offline');
  if (response.status < 400) return response as AxiosResponse<Body>;

  // A proxy or a captive portal answers without our error shape. That is never a refusal.
  const refusal = response.data as Partial<RefusalBody> | null;
  throw refusal?.code && refusal.code in REFUSALS
    ? new ApiError(refusal.code, refusal.fields)
    : new ApiError('unavailable');
}
