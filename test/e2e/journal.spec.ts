import { button, expect, field, screen, signIn, signInAsNew, sql, test } from './fixtures';
import { writeEntry } from './steps/journal';

const storedEntries = async (account) => (await account.api.get('/records/recent?kind=entry')).body.length;

test('an entry saved offline survives a restart, then opens on a second device', async ({
  page,
  newDevice,
}) => {
  const account = await signInAsNew(page);
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await writeEntry(page, { note: 'A long walk after work.', tags: ['Calm'] });
  await page.reload();
  await expect(screen(page).getByText('A long walk after work.')).toBeVisible();
  expect(await storedEntries(account)).toBe(0);

  await page.unrouteAll();
  await expect.poll(() => storedEntries(account)).toBe(1);
  const tablet = await newDevice();
  await signIn(tablet, account);
  await expect(screen(tablet).getByText('A long walk after work.')).toBeVisible();
});

test('an entry can be edited and deleted, but not dated in the future', async ({ page }) => {
  await signInAsNew(page);
  await writeEntry(page, { note: 'First words' });
  await screen(page).getByText('First words').click();
  await field(page, 'Note').fill('Second thoughts');
  await page.getByLabel('When').fill('2099-01-01T10:00');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose a time that has already passed.')).toBeVisible();
  await page.getByLabel('When').fill('2024-03-05T10:00');
  await button(page, 'Save').click();

  await page.getByRole('button', { name: /Mar 5, 2024.*Second thoughts/ }).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(screen(page).getByText('Your journal is empty')).toBeVisible();
});

test('an expired token is refreshed unnoticed', async ({ page }) => {
  const { id } = await signInAsNew(page);
  await sql(`UPDATE sessions SET refreshed_at = now() - interval '1 hour' WHERE user_id = $1`, [id]);
  await writeEntry(page, { note: 'Still here' });
  await expect
    .poll(() => sql('SELECT kind FROM records WHERE user_id = $1', [id]))
    .toEqual([{ kind: 'entry' }]);
});
