// Steps on the stand-in phone that the development entry hands to the app.

export const biometricPrompt = (page) => page.getByRole('dialog', { name: 'Stand-in biometric prompt' });
export const answerPrompt = (page, name) => biometricPrompt(page).getByRole('button', { name }).click();

export const readPhone = (page) => page.evaluate(() => JSON.parse(localStorage.standInPhone ?? '{}'));
export const changePhone = async (page, changes) =>
  page.evaluate((phone) => localStorage.setItem('standInPhone', JSON.stringify(phone)), {
    ...(await readPhone(page)),
    ...changes,
  });

const setVisibility = (page, value) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

/** Needs `page.clock.install()` first. */
export async function stayInBackground(page, seconds) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(seconds * 1000);
  await setVisibility(page, 'visible');
}
