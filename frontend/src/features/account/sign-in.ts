import { CONSENT_VERSION } from '@remanso/core/account';
import type {
  CodeChallenge,
  CodeRequest,
  MailedCode,
  NewMember,
  ResetRequest,
  SignedIn,
  SignInRequest,
  SignUpRequest,
} from '@remanso/core/contracts';
import { publicApi } from '@/lib/api/client';
import { storedDevicePass } from '@/lib/api/tokens';
import { deviceTimeZone } from '@/lib/device-locale';
import { services } from '@/lib/services';
import type { PasswordKeys } from '@/lib/vault/password';
import { useSettings } from '@/store/settings';
import { enter } from './enter';
import { survivingLostReplies } from './lost-reply';

export type CodePurpose = 'sign-up' | 'reset-password';

/** An address and a stretched password. */
export interface Login {
  email: string;
  password: PasswordKeys;
}

const thisDevice = () => services().identity.describeDevice();
const readPass = async () => (await storedDevicePass.read()) ?? undefined;
const spendCode = survivingLostReplies();

export const newMemberFrom = async (country: string): Promise<NewMember> => ({
  country,
  language: useSettings.getState().language,
  timeZone: deviceTimeZone(),
  isAdult: true,
  consentVersion: CONSENT_VERSION,
  device: await thisDevice(),
});

async function openSession({ email, password: { credential } }: Login) {
  const request: SignInRequest = {
    email,
    credential,
    devicePass: await readPass(),
    device: await thisDevice(),
  };
  return publicApi.post<SignedIn>('/auth/sign-in', request);
}

async function enterByCode(purpose: CodePurpose, request: object, login: Login) {
  const signedIn = await spendCode(
    () => publicApi.post<SignedIn>(`/auth/${purpose}`, request),
    () => openSession(login),
  );
  await enter({ signedIn, password: login.password });
}

export async function signIn(login: Login) {
  await enter({ signedIn: await openSession(login), password: login.password });
}

export async function requestCode(purpose: CodePurpose, email: string) {
  const request: CodeRequest = {
    email,
    language: useSettings.getState().language,
    devicePass: await readPass(),
  };
  return publicApi.post<CodeChallenge>(`/auth/${purpose}/code`, request);
}

export async function signUp(login: Login, code: MailedCode, country: string) {
  const request: SignUpRequest = {
    ...code,
    ...(await newMemberFrom(country)),
    credential: login.password.credential,
  };
  await enterByCode('sign-up', request, login);
}

export async function resetPassword(login: Login, code: MailedCode) {
  const request: ResetRequest = {
    ...code,
    credential: login.password.credential,
    device: await thisDevice(),
  };
  await enterByCode('reset-password', request, login);
}
