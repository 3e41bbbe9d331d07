import { button, expect, field, openTab, screen, signIn, signInAsNew, sql, test } from './fixtures';
import { chooseFile, writeEntry } from './steps/journal';

const storedEntries = async (account) => (await account.api.get('/records/recent?kind=entry')).body.length;

const chart = (page) => page.getByRole('button', { name: /^Average mood/ });
const entryCards = (page) => page.getByRole('button', { name: /\d:\d\d\s[AP]M/ });
const middleOf = async (locator) => {
  const { y, height } = await locator.boundingBox();
  return y + height / 2;
};

test('acceptance 2: a first entry is at the top, and the chart shows its day at 2', async ({ page }) => {
  await signInAsNew(page);
  await writeEntry(page, { mood: 'Low', tags: ['Work'] });
  await openTab(page, 'Journal');
  await expect(entryCards(page)).toHaveText([/Today.*Low · Work/]);
  await expect(chart(page)).toHaveAccessibleName(/days\. [^:]+: 2\.0, from 1 entry\.$/);
  await expect(screen(page).getByText('Log a few days to see patterns')).toBeVisible();

  const point = page.getByTestId('mood-line').locator('circle');
  await expect(point).toHaveCount(1);
  const two = screen(page).getByText('2', { exact: true });
  await expect.poll(async () => (await middleOf(point)) - (await middleOf(two))).toBeCloseTo(0, -1);
});

test('acceptance 3: three low entries tagged sleep list it under low days', async ({ page }) => {
  await signInAsNew(page);
  for (const mood of ['Awful', 'Low', 'Low']) await writeEntry(page, { mood, tags: ['Sleep'] });
  await openTab(page, 'Journal');
  await expect(page.getByRole('group', { name: 'Low days' })).toContainText('Sleep3 entries · average 1.7');
  await expect(page.getByRole('group', { name: 'High days' })).not.toContainText('Sleep');
});

test('a draft outlives the app, a full disk keeps it on screen, and risky words bring an offer of help', async ({
  page,
}) => {
  const account = await signInAsNew(page);
  await button(page, 'Awful').click();
  await field(page, 'Note').fill('Half a thought');
  // Today, behind the form, learns of the draft once it is on disk.
  await page.getByText('You have an unsaved entry').waitFor({ state: 'attached' });
  await page.goto('/');
  await page.getByRole('button', { name: 'You have an unsaved entry' }).click();
  await expect(field(page, 'Note')).toHaveValue('Half a thought');

  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => void (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = function (...values) {
      const request = put.apply(this, values);
      request.addEventListener('success', () => this.transaction.abort());
      return request;
    };
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('your device may be full');
  await expect(field(page, 'Note')).toHaveValue('Half a thought');

  await page.evaluate(() => window.freeSpace());
  await field(page, 'Note').fill('I want to end my life');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Saved' })).toBeVisible();
  await expect(screen(page).getByRole('button', { name: /^Call/ }).first()).toBeVisible();
  await button(page, 'Done').click();
  await expect(entryCards(page)).toHaveCount(1);
  await expect(page.getByText('You have an unsaved entry')).toHaveCount(0);

  await expect.poll(() => storedEntries(account)).toBe(1);
  const [{ fields }] = (await account.api.get('/records/recent?kind=entry')).body;
  expect(Object.keys(fields).sort()).toEqual(['localDate', 'localTime', 'score', 'tags']);
});

test('a Daylio history is previewed, added once, charted and searched', async ({ page }) => {
  const history = [
    'full_date,time,mood,activities,note',
    '2025-03-10,9:05 pm,rad,friends | guitar,Canción nueva',
    '2025-03-07,7:45 am,有点累,工作,今天没睡好',
    '2025-02-30,8:00 am,good,,No such day',
  ].join('\n');
  const importIt = async () => {
    await chooseFile(page, history);
    await expect(screen(page).getByText('Mar 7, 2025 to Mar 10, 2025')).toBeVisible();
    await expect(screen(page).getByText(/^Row 4: its date doesn’t exist/)).toBeVisible();
    await expect(button(page, 'Import 2 entries')).toBeDisabled();
    await page.getByRole('group', { name: '有点累' }).getByRole('radio', { name: 'Low' }).click();
    await button(page, 'Import 2 entries').click();
  };
  await page.clock.setSystemTime('2025-03-12T18:00:00Z');
  await signInAsNew(page);
  await openTab(page, 'Journal');
  await button(page, 'Bring in a journal').click();
  await chooseFile(page, 'Dear diary');
  await expect(page.getByRole('alert')).toContainText('This isn’t an export');
  await importIt();
  await expect(screen(page).getByText('2 entries added')).toBeVisible();
  await page.reload();
  await importIt();
  await expect(screen(page).getByText('Nothing new to add')).toBeVisible();

  await button(page, 'Open your journal').click();
  await chart(page).click({ position: { x: 60, y: 40 } });
  await expect(entryCards(page)).toHaveText([/Fri, Mar 7, 7:45.*Low · Work今天没睡好/]);
  await button(page, 'Back').click();

  await button(page, 'Search').click();
  await field(page, 'Search your journal').fill('睡好');
  await expect(entryCards(page)).toHaveText([/今天没睡好/]);
  await field(page, 'Search your journal').fill('GUITAR cancion');
  await expect(entryCards(page)).toHaveText([/Canción nueva/]);
  await page.getByRole('checkbox', { name: 'Low' }).click();
  await expect(screen(page).getByText('Nothing matches')).toBeVisible();
});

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

test('an entry can be edited, deleted and brought back, but not dated in the future', async ({ page }) => {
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
  await expect(screen(page).getByText('Your journal is empty')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(screen(page).getByText('Second thoughts')).toBeVisible();
});

test('an expired token is refreshed unnoticed', async ({ page }) => {
  const { id } = await signInAsNew(page);
  await sql(`UPDATE sessions SET refreshed_at = now() - interval '1 hour' WHERE user_id = $1`, [id]);
  await writeEntry(page, { note: 'Still here' });
  await expect
    .poll(() => sql('SELECT kind FROM records WHERE user_id = $1', [id]))
    .toEqual([{ kind: 'entry' }]);
});
