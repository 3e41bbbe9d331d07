import { button, expect, field, openTab } from '../fixtures';

export async function writeEntry(page, { mood = 'Good', note = '', tags = [] }) {
  await openTab(page, 'Today');
  await button(page, mood).click();
  await field(page, 'Note').fill(note);
  for (const name of tags) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('tablist')).toBeVisible();
}
