import { GRATITUDE } from '../../core/src/starter/exercises/gratitude';
import { button, expect, field, openTab, screen, signInAsNew, test, WORDS } from './fixtures';

const stored = async (account, kind) =>
  (await account.api.get(`/records/recent?kind=${kind}`)).body.map(({ fields }) => fields);

test('an exercise pauses when left, and finishing offline records one session', async ({ page }) => {
  await page.clock.install();
  const account = await signInAsNew(page);
  await expect(page.getByRole('button', { name: 'For right now' })).toBeVisible();
  await page.goto('/exercises/long-exhale');
  await button(page, 'Start').click();
  await page.context().setOffline(true);

  await button(page, 'Help now').click();
  await page.getByRole('heading', { name: 'Help now' }).waitFor();
  await page.clock.fastForward('04:00');
  await button(page, 'Back').click();
  await button(page, 'Resume').click();

  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await page.clock.fastForward('04:00');
  await button(page, 'Resume').click();
  await button(page, 'Pause').waitFor();
  await page.clock.fastForward('03:03');
  await expect(button(page, 'Done')).toBeEnabled();

  await page.context().setOffline(false);
  await expect.poll(() => stored(account, 'exerciseSession')).toMatchObject([{ exerciseId: 'long-exhale' }]);
  const [{ durationSec }] = await stored(account, 'exerciseSession');
  expect(Math.floor(durationSec / 60)).toBe(3);
});

test('acceptance 8: exercises are in Chinese, and gratitude ends in the journal', async ({ page }) => {
  const { common, exercises, shell } = WORDS.zh;
  const account = await signInAsNew(page, { language: 'zh' });
  await openTab(page, shell.tabs.more);
  await page.getByRole('button', { name: shell.places.exercises.detail }).click();
  await expect(page.getByRole('button', { name: '悠长呼气' })).toBeVisible();

  await page.getByRole('radio', { name: exercises.categories.gratitude }).click();
  await expect(page.getByRole('button', { name: '悠长呼气' })).toHaveCount(0);
  for (const { title } of GRATITUDE) await expect(page.getByRole('button', { name: title.zh })).toBeVisible();
  await page.getByRole('button', { name: '三件好事' }).click();
  await button(page, exercises.start).click();
  for (let step = 0; step < 4; step++) await button(page, exercises.player.next).click();

  await button(page, exercises.gratitude.save).click();
  await expect(page.getByText(exercises.gratitude.writeOne)).toBeVisible();
  const lines = { first: '一碗热汤', second: '朋友的电话', third: '晚霞' };
  for (const [name, line] of Object.entries(lines))
    await field(page, exercises.gratitude.lines[name]).fill(line);
  await page.getByRole('radio', { name: common.moods[4] }).click();
  await button(page, exercises.gratitude.save).click();
  await button(page, common.done).click();

  await button(page, common.back).click();
  await openTab(page, shell.tabs.today);
  await expect(screen(page).getByText(/一碗热汤\s+朋友的电话\s+晚霞/)).toBeVisible();
  await expect.poll(() => stored(account, 'entry')).toMatchObject([{ score: 4, tags: ['grateful'] }]);
  await expect
    .poll(() => stored(account, 'exerciseSession'))
    .toMatchObject([{ exerciseId: 'three-good-things' }]);
});

test('acceptance 8: an exercise that lacks Chinese shows in English, with a label', async ({ page }) => {
  // Served to this page alone, since other tests share the server's content.
  const edition = 'ed17';
  const items = [{ ...GRATITUDE[0], title: { en: 'Window seat', zh: '' } }, GRATITUDE[1]];
  const headers = { 'access-control-allow-origin': '*' };
  for (const [path, json] of Object.entries({
    '': { exercises: edition },
    '/exercises': { edition, count: items.length, items },
  }))
    await page.route(`${process.env.E2E_API_URL}/content${path}`, (route) =>
      route.fulfill({ json, headers }),
    );

  await signInAsNew(page, { language: 'zh' });
  await page.goto('/exercises');
  const label = WORDS.zh.common.inEnglish;
  await expect(page.getByRole('button', { name: 'Window seat' })).toContainText(label);
  await expect(page.getByRole('button', { name: GRATITUDE[1].title.zh })).not.toContainText(label);
});
