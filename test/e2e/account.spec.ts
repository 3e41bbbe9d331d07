import {
  button,
  expect,
  field,
  mailedCode,
  newEmail,
  openTab,
  passWelcome,
  screen,
  signInAsNew,
  test,
} from './fixtures';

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
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(await mailedCode(email));
  await button(page, 'Confirm').click();

  await expect(screen(page).getByText('Your journal is empty')).toBeVisible();
  await openTab(page, 'Journal');
  await expect(screen(page).getByText('Your journal is empty')).toBeVisible();
  await openTab(page, 'More');
  await expect(page.getByText(/^[A-Z][a-z]+[A-Z][a-z]+\d+$/)).toBeVisible();
  expect(requests.join()).toContain(email);
  expect(requests.join()).not.toContain('marked');
});

test('a refused sign-in says so under the password', async ({ page }) => {
  await passWelcome(page);
  await field(page, 'E-mail').fill(newEmail());
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('That e-mail and password don’t match.');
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
