import { STARTER_REMINDER_TEXTS } from '../../core/src/starter/reminder-texts';
import { button, expect, openTab, signInAsNew, test, WORDS } from './fixtures';
import { changePhone, readPhone } from './steps/phone';

test('acceptance 9: after a mean of 1.7, the reminder is a gentle one in the member’s language', async ({
  page,
}) => {
  const { common, reminders, shell } = WORDS.es;
  const gentle = STARTER_REMINDER_TEXTS.filter(
    ({ language, tone }) => language === 'es' && tone === 'gentle',
  ).map(({ text }) => text);
  await page.clock.install({ time: new Date('2026-04-02T18:00-06:00') });
  await signInAsNew(page, { language: 'es' });
  await page.goto('/settings');
  await page.getByRole('switch', { name: reminders.toggle }).click();
  await page.getByLabel(reminders.time, { exact: true }).fill('19:30');
  await button(page, common.back).click();
  for (const score of [1, 2, 2]) {
    await button(page, common.moods[score]).click();
    await button(page, common.save).click();
  }
  await openTab(page, shell.tabs.more);
  await expect
    .poll(async () => (await readPhone(page)).scheduled.filter(({ text }) => gentle.includes(text)))
    .toHaveLength(30);
  expect((await readPhone(page)).scheduled[0].time).toBe('2026-04-03T01:30:00.000Z');

  await page.clock.fastForward('01:31:00');
  const notification = page.getByRole('dialog', { name: 'Stand-in notification' });
  expect(gentle).toContain(await notification.getByRole('paragraph').textContent());
  await button(notification, 'Open').click();
  await expect(page.getByRole('heading', { name: common.howAreYou })).toBeVisible();
});

test('a denied permission leads to the system settings, and reminders start once it is given there', async ({
  page,
}) => {
  await signInAsNew(page);
  await changePhone(page, { answer: 'denied' });
  await page.goto('/settings');
  const toggle = page.getByRole('switch', { name: 'Daily reminder' });
  await toggle.click();
  await button(page, 'Enable in system settings').click();
  await button(page, 'Allow').click();
  await expect(toggle).toBeChecked();
  await expect.poll(async () => (await readPhone(page)).scheduled).toHaveLength(30);
  await toggle.click();
  await expect.poll(async () => (await readPhone(page)).scheduled).toEqual([]);
});
