import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Provider } from '@remanso/core/account';
import type {
  LinkedProvider,
  NativeFlow,
  Newcomer,
  ProviderSignIn,
  ProviderSignUp,
  ProviderTicket,
  SignedIn,
} from '@remanso/core/contracts';
import { REFUSALS, type RefusalCode } from '@remanso/core/refusals';
import { useQuery } from '@tanstack/react-query';
import nacl from 'tweetnacl';
import { ApiError } from '@/lib/api/api-error';
import { api, publicApi } from '@/lib/api/client';
import type { NativeApple } from '@/lib/ports/identity';
import { services } from '@/lib/services';
import { randomHex } from '@/lib/vault/box';
import { enter } from './enter';
import { newMemberFrom } from './sign-in';

export const PROVIDER_NAMES: Record<Provider, string> = { apple: 'Apple', google: 'Google' };

const ASK_AGAIN_MS = 5000;

/** Those that the server is set up for. */
export const useOfferedProviders = () =>
  useQuery({
    queryKey: ['providers', 'offered'],
    queryFn: () => publicApi.get<Provider[]>('/auth/providers'),
    refetchInterval: ({ state }) => !state.data && ASK_AGAIN_MS,
  });

export const useLinkedProviders = () =>
  useQuery({
    queryKey: ['providers', 'linked'],
    queryFn: () => api.get<LinkedProvider[]>('/account/providers'),
  });

async function askNatively(apple: NativeApple, challenge: string) {
  const { state, nonce } = await publicApi.post<NativeFlow>('/auth/providers/apple/native/start', {
    challenge,
  });
  const answer = await apple.signIn(nonce);
  if (!answer) return null;
  return (
    await publicApi.post<{ ticket: string }>('/auth/providers/apple/native/finish', { ...answer, state })
  ).ticket;
}

async function askInBrowser(provider: Provider, challenge: string) {
  const { identity, apiUrl } = services();
  const query = new URLSearchParams({ challenge, returnTo: identity.returnUrl() });
  const returned = await identity.authorize(`${apiUrl()}/auth/providers/${provider}/start?${query}`);
  if (!returned) return null;

  const { searchParams } = new URL(returned);
  const refusal = searchParams.get('refusal');
  if (refusal)
    throw new ApiError(Object.hasOwn(REFUSALS, refusal) ? (refusal as RefusalCode) : 'provider_refused');
  return searchParams.get('ticket');
}

/** Has Google or Apple vouch for whoever holds the device. Null when they cancel. */
export async function askProvider(provider: Provider): Promise<ProviderTicket | null> {
  const verifier = randomHex(32);
  const challenge = bytesToHex(nacl.hash(utf8ToBytes(verifier)));
  const apple = provider === 'apple' && services().identity.nativeApple;
  const ticket = await (apple ? askNatively(apple, challenge) : askInBrowser(provider, challenge));
  return ticket ? { ticket, verifier } : null;
}

/** Someone whom a provider has vouched for, and who has no account under it. */
export interface Arrival extends Newcomer, ProviderTicket {
  provider: Provider;
}

/** Enters the app, or resolves with what a newcomer needs in order to sign up or link. */
export async function signInWith(provider: Provider, ticket: ProviderTicket): Promise<Arrival | undefined> {
  const request: ProviderSignIn = { ...ticket, device: await services().identity.describeDevice() };
  const answer = await publicApi.post<SignedIn | Newcomer>('/auth/providers/sign-in', request);
  if ('ticket' in answer) return { ...ticket, ...answer, provider };
  await enter({ signedIn: answer });
}

export async function signUpWith({ ticket, verifier }: ProviderTicket, country: string) {
  const request: ProviderSignUp = { ticket, verifier, ...(await newMemberFrom(country)) };
  await enter({ signedIn: await publicApi.post<SignedIn>('/auth/providers/sign-up', request) });
}

export const linkProvider = ({ ticket, verifier }: ProviderTicket) =>
  api.post('/account/providers', { ticket, verifier });
