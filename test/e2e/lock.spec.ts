import { TEST_PASSWORD } from '../../dev/seed/logins';
import { button, expect, field, openedLinks, screen, signInAsNew, test } from './fixtures';
import { writeEntry } from './steps/journal';
import { answerPrompt, biometricPrompt, changePhone, stayInBackground } from './steps/phone';

const toggle = (page) => page.getByRole('switch', { name: 'Lock with face or fingerprint' });

async function turnLockOn(page) {
  await page.goto('/settings');
  await toggle(page).click();
  await answerPrompt(page, 'Right finger');
  await expect(toggle(page)).toBeChecked();
}

test('acceptance 5: after 90 s in the background the prompt appears, and content stays hidden until it is passed', async ({
  page,
}) => {
  await page.clock.install();
  await signInAsNew(page);
  await turnLockOn(page);
  await button(page, 'Back').click();
  await button(page, 'Low').click();
  await field(page, 'Note').fill('Half a thought');
  await stayInBackground(page, 30);
  await expect(field(page, 'Note')).toBeVisible();

  await stayInBackground(page, 90);
  await expect(biometricPrompt(page)).toBeVisible();
  await expect(page.locator('textarea')).toBeHidden();
  await answerPrompt(page, 'Cancel');
  for (let failure = 0; failure < 3; failure++) {
    await button(page, 'Unlock').click();
    await expect(biometricPrompt(page).getByRole('button')).toHaveText([
      'Right finger',
      'Wrong finger',
      'Cancel',
    ]);
    await answerPrompt(page, 'Wrong finger');
    await expect(page.locator('textarea')).toBeHidden();
  }
  await button(page, 'Use the device passcode').click();
  await answerPrompt(page, 'Right passcode');
  await expect(field(page, 'Note')).toHaveValue('Half a thought');
});

test('neither an open sheet nor a deep link gets past the gate, but Help now does', async ({ page }) => {
  await page.clock.install();
  const { alias } = await signInAsNew(page);
  await turnLockOn(page);
  await button(page, 'Country: Mexico').click();
  await stayInBackground(page, 61);
  await answerPrompt(page, 'Cancel');
  await expect(page.getByText('Choose a country')).toBeHidden();

  await page.goto('/more');
  await answerPrompt(page, 'Cancel');
  await expect(page.getByText(alias)).toBeHidden();
  await button(page, 'Help now').click();
  await page.getByRole('button', { name: /Línea de la Vida/ }).click();
  expect(await openedLinks(page)).toEqual(['tel:8009112000']);
  await expect(page.getByRole('button', { name: /safety plan/ })).toHaveCount(0);
});

test('with no biometrics or passcode left, a fresh sign-in opens the journal', async ({ page }) => {
  const { email } = await signInAsNew(page);
  await writeEntry(page, { note: 'Still mine' });
  await turnLockOn(page);
  await changePhone(page, { biometrics: 'notEnrolled', hasPasscode: false });
  await page.goto('/');
  await button(page, 'Sign in again').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Sign in').click();
  await expect(screen(page).getByText('Still mine')).toBeVisible();

  await page.goto('/settings');
  await expect(page.getByText('Add a face or fingerprint')).toBeVisible();
  await expect(toggle(page)).toBeDisabled();
});
