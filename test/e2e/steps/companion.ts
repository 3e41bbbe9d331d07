import { button, expect, field, openTab, WORDS } from '../fixtures';

/** Sends a message, agreeing to the companion's terms if this device has not yet. */
export async function tellCompanion(page, text, words = WORDS.en) {
  await openTab(page, words.shell.tabs.companion);
  const composer = field(page, words.companion.placeholder);
  const agree = button(page, words.companion.consent.agree);
  await composer.fill(text);
  await button(page, words.common.send).click();
  await expect.poll(async () => (await agree.isVisible()) || (await composer.inputValue()) === '').toBe(true);
  if (await agree.isVisible()) await agree.click();
  await expect(composer).toHaveValue('');
}
