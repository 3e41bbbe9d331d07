import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import pg from 'pg';
import { apiCaller } from '../../dev/api-caller';
import { TEST_PASSWORD } from '../../dev/seed/logins';
import { readCode } from '../../dev/server/mailbox';
import { en } from '../../frontend/src/i18n/en';
import { es } from '../../frontend/src/i18n/es';
import { zh } from '../../frontend/src/i18n/zh';
import { stretchPassword } from '../../frontend/src/lib/vault/password';
import { fromNewNetwork } from '../support/networks';

export { expect };
export const WORDS = { en, es, zh };
const { E2E_API_URL, E2E_MAILBOX_URL, E2E_DATABASE_URL } = process.env;

/** Points the app at this run's server, and notes the links it opens instead of following them. */
async function prepare(context, crashes) {
  context.on('weberror', (crash) => crashes.push(crash.error().stack));
  await context.addInitScript((apiUrl) => {
    Object.assign(window, { TEST_API_URL: apiUrl, openedLinks: [], openWindow: window.open });
    window.open = (url, target, features) =>
      /^(https|tel|sms|mailto):/.test(url)
        ? void window.openedLinks.push(url)
        : window.openWindow(url, target, features);
  }, E2E_API_URL);
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async crashes({}, provide) {
    const crashes = [];
    await provide(crashes);
    expect(crashes).toEqual([]);
  },
  async context({ context, crashes }, provide) {
    await prepare(context, crashes);
    await provide(context);
  },
  /** Opens a page in another browser profile: a second device. */
  async newDevice({ browser, crashes }, provide) {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepare(context, crashes);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export async function sql(text, values) {
  const client = new pg.Client(E2E_DATABASE_URL);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

export const newEmail = () => `${randomUUID()}@remanso.test`;
export const mailedCode = (email) => readCode(E2E_MAILBOX_URL, email);
export const openedLinks = (page) => page.evaluate(() => window.openedLinks);
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
/** The screen in front. Those behind it stay in the page, hidden. */
export const screen = (page) => page.getByRole('main');

/** Makes an account through the API, and gives the API as that member sees it. */
export async function newAccount({ role = 'member', language = 'en', country = 'MX' } = {}) {
  const email = newEmail();
  const stranger = fromNewNetwork(E2E_API_URL);
  const { challengeId } = (await stranger.post('/auth/sign-up/code', { email, language })).body;
  const { credential } = await stretchPassword(email, TEST_PASSWORD);
  const details = {
    credential,
    language,
    country,
    timeZone: 'America/Mexico_City',
    isAdult: true,
    consentVersion: 1,
  };
  const { profile, tokens } = (
    await stranger.post('/auth/sign-up', { ...details, challengeId, code: await mailedCode(email) })
  ).body;
  await sql('UPDATE profiles SET role = $1 WHERE id = $2', [role, profile.id]);
  return { ...profile, role, api: apiCaller(E2E_API_URL, tokens.accessToken) };
}

export async function passWelcome(page) {
  await page.goto('/');
  await page.getByRole('checkbox', { name: en.account.welcome.understand }).click();
  await button(page, en.common.continue).click();
}

/** From a new install to Today. The app then speaks the account's language. */
export async function signIn(page, { email, password = TEST_PASSWORD }) {
  await passWelcome(page);
  await field(page, en.account.email).fill(email);
  await field(page, en.account.password).fill(password);
  await button(page, en.account.signIn).click();
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function signInAsNew(page, details) {
  const account = await newAccount(details);
  await signIn(page, account);
  return account;
}
