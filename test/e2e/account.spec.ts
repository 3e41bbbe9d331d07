import { TEST_PASSWORD } from '../../dev/seed/logins';
import { joinCommunity } from '../../dev/server/community-actions';
import {
  button,
  expect,
  field,
  newAccount,
  newEmail,
  openTab,
  passWelcome,
  screen,
  signInAsNew,
  test,
  WORDS,
} from './fixtures';
import { continueWith, enterMailedCode, shownRecoveryCode, untilSynced } from './steps/account';
import { writeEntry } from './steps/journal';

const shown = (page, text) => expect(screen(page).getByText(text)).toBeVisible();
const isInside = (page) => expect(page.getByRole('tablist')).toBeVisible();

test('acceptance 1: a new member signs up, and has an alias and an empty journal', async ({ page }) => {
  const [email, password] = [newEmail(), 'a marked pass phrase'];
  const requests = [];
  page.on('request', (request) => requests.push(request.url(), request.postData()));

  await page.goto('/');
  await expect(button(page, 'Continue')).toBeDisabled();
  await passWelcome(page);
  await button(page, 'Create account').click();
  await button(page, 'Send me a code').click();
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  await expect(button(page, 'Country: Mexico')).toBeVisible();

  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  for (const box of await page.getByRole('checkbox').all()) await box.click();
  await button(page, 'Send me a code').click();
  await enterMailedCode(page, email);

  await expect(screen(page).getByText('Your journal is empty')).toBeVisible();
  await openTab(page, 'Journal');
  await expect(screen(page).getByText('Your journal is empty')).toBeVisible();
  await openTab(page, 'More');
  await expect(page.getByText(/^[A-Z][a-z]+[A-Z][a-z]+\d+$/)).toBeVisible();
  expect(requests.join()).toContain(email);
  expect(requests.join()).not.toContain('marked');
});

test('the language is saved on the profile, and signing out returns to Sign-in', async ({ page }) => {
  const account = await signInAsNew(page);
  await page.goto('/settings');
  await page.getByRole('radio', { name: '中文' }).click();
  await expect.poll(async () => (await account.api.get('/profile')).body.language).toBe('zh');
  await button(page, '退出登录').click();
  await button(page.getByRole('dialog'), '退出登录').click();
  await expect(field(page, '邮箱')).toBeVisible();
  await page.goto('/journal');
  await expect(field(page, '邮箱')).toBeVisible();
});

test('with Google, the recovery code opens the journal in a second browser, which can erase the first', async ({
  page,
  newDevice,
}) => {
  const email = newEmail();
  await passWelcome(page);
  await continueWith(page, 'Google', email);
  await page.getByRole('checkbox', { name: '18' }).click();
  await page.getByRole('checkbox', { name: 'I agree' }).click();
  await button(page, 'Create account').click();
  await writeEntry(page, { note: 'Rain on the roof' });
  await page.getByRole('button', { name: 'Save your recovery code' }).click();
  const code = await shownRecoveryCode(page);
  await button(page, 'I’ve saved my code').click();
  await isInside(page);
  await expect(page.getByText('Save your recovery code')).toBeHidden();
  await untilSynced(email);

  const second = await newDevice();
  await passWelcome(second);
  await continueWith(second, 'Google', email);
  await field(second, 'Recovery code').fill(code.slice(1));
  await button(second, 'Open my notes').click();
  await expect(second.getByRole('alert')).toContainText('wrong or missing');
  await field(second, 'Recovery code').fill(code.toLowerCase());
  await button(second, 'Open my notes').click();
  await shown(second, 'Rain on the roof');

  await second.goto('/settings/devices');
  await button(second, 'Erase').click();
  await button(second.getByRole('dialog'), 'Erase').click();
  await expect(second.getByRole('group')).toHaveCount(1);
  await page.reload();
  await shown(page, 'I understand');
});

test('Apple opens an account with the same address only after the member links it', async ({ page }) => {
  const { email, api } = await newAccount();
  await passWelcome(page);
  await continueWith(page, 'Apple', email);
  await button(page, 'Sign in and link').click();
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Sign in').click();
  await expect
    .poll(async () => (await api.get('/account/providers')).body)
    .toEqual([{ provider: 'apple', email }]);

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  expect(await shownRecoveryCode(page)).toHaveLength(32);
  await button(page.getByRole('dialog'), 'Sign out').click();
  await continueWith(page, 'Apple', email);
  await isInside(page);
});

test('after a reset without the key, old text is locked until the old device signs in', async ({
  page,
  newDevice,
}) => {
  const { email } = await signInAsNew(page);
  await writeEntry(page, { note: 'Before the reset' });
  await untilSynced(email);

  const second = await newDevice();
  await passWelcome(second);
  await button(second, 'Reset password').click();
  await field(second, 'New password').fill('another pass phrase');
  await field(second, 'E-mail').fill(email);
  await button(second, 'Send me a code').click();
  await enterMailedCode(second, email);
  await button(second, 'I don’t have it right now').click();
  await button(second, 'Go on with a new key').click();
  await shown(second, WORDS.en.common.sealed.locked);

  await page.reload();
  await shown(page, 'This device was signed out.');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('another pass phrase');
  await button(page, 'Sign in').click();
  await isInside(page);
  await second.reload();
  await shown(second, 'Before the reset');
});

test('acceptance 10: after deleting the account, sign-in fails and its story shows as deleted', async ({
  page,
  context,
}) => {
  const { id, email, api } = await signInAsNew(page);
  await writeEntry(page, { note: 'A last note' });
  await untilSynced(email);
  const story = (await (await joinCommunity(api)).tell()).body;

  await page.goto('/settings');
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toHaveText('Type the word DELETE to go on.');
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toContain(id);

  await button(page, 'Continue').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('That e-mail and password don’t match.');

  await field(page, 'E-mail').fill((await newAccount()).email);
  await button(page, 'Sign in').click();
  await isInside(page);
  await page.goto(`/story/${story.id}`);
  await shown(page, WORDS.en.community.post.deletedStory);
});
