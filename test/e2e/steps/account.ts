import { button, expect, field, mailedCode, sql, WORDS } from '../fixtures';

/** Taps the provider's button, and answers the local provider in its pop-up. */
export async function continueWith(page, provider, email, words = WORDS.en) {
  const opened = page.waitForEvent('popup');
  await button(page, words.account.providers.continue.replace('{{provider}}', provider)).click();
  const popup = await opened;
  await field(popup, 'E-mail').fill(email);
  await button(popup, 'Continue').click({ noWaitAfter: true });
}

export async function enterMailedCode(page, email, words = WORDS.en) {
  await field(page, words.account.code.label).waitFor();
  await field(page, words.account.code.label).fill(await mailedCode(email));
  await button(page, words.account.confirm).click();
}

export const shownRecoveryCode = (page, words = WORDS.en) =>
  page.getByRole('img', { name: words.recovery.title }).textContent();

export const untilSynced = (email) =>
  expect
    .poll(() =>
      sql(
        `SELECT FROM records WHERE user_id IN (
           SELECT user_id FROM logins WHERE email = $1 UNION SELECT user_id FROM identities WHERE email = $1)`,
        [email],
      ),
    )
    .not.toEqual([]);
