import { button, expect, field, openTab, WORDS } from '../fixtures';

export async function writeEntry(page, { mood = 'Good', note = '', tags = [] }) {
  await openTab(page, 'Today');
  await button(page, mood).click();
  await field(page, 'Note').fill(note);
  for (const name of tags) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('tablist')).toBeVisible();
  // The address follows the screen a moment later, and a reload before then would open the form again.
  await expect(page).not.toHaveURL(/\/entry/);
}

/** On the Import screen. */
export async function chooseFile(page, text, words = WORDS.en) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, words.journalImport.choose).click();
  await (await chooser).setFiles({ name: 'export', mimeType: 'text/plain', buffer: Buffer.from(text) });
}
