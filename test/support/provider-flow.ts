import { hash, randomBytes } from 'node:crypto';
import { PHONE_RETURN_URL } from '@remanso/core/account';

export function newVerifier() {
  const verifier = randomBytes(32).toString('hex');
  return { verifier, challenge: hash('sha512', verifier) };
}

const visit = (url, form?) =>
  fetch(url, { redirect: 'manual', ...(form && { method: 'POST', body: new URLSearchParams(form) }) });

export const startUrl = (apiUrl, provider, challenge, returnTo = PHONE_RETURN_URL) =>
  `${apiUrl}/auth/providers/${provider}/start?${new URLSearchParams({ challenge, returnTo })}`;

/** Plays the browser up to the provider's answer. `deliver` takes that, or a changed one, to the server. */
export async function answerOf(start: string, email: string, choice = 'allow') {
  const page = await visit((await visit(start)).headers.get('location'), { email, choice });
  const redirect = page.headers.get('location');
  const html = await page.text();
  const callback = redirect?.split('?')[0] ?? html.match(/action="(.+?)"/)[1];
  const fields = Object.fromEntries(
    redirect
      ? new URL(redirect).searchParams
      : [...html.matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g)].map((input) => input.slice(1)),
  );
  const deliver = (sent = fields) =>
    redirect ? visit(`${callback}?${new URLSearchParams(sent)}`) : visit(callback, sent);
  return { fields, deliver };
}

export const returnedBy = (response: Response) =>
  Object.fromEntries(new URL(response.headers.get('location')).searchParams);
