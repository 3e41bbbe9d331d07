import { button, expect, screen, signIn, signInAsNew, test } from './fixtures';

const eaten = (page, meal) => page.getByRole('checkbox', { name: `Eaten: ${meal}` });
const storedTicks = async (account) =>
  (await account.api.get('/records/recent?kind=mealCheck')).body.map(({ fields }) => fields.done);

test.use({ timezoneId: 'America/Mexico_City' });

test('a plan started offline leads Today, syncs its ticks, and starts clean when repeated', async ({
  page,
  newDevice,
}) => {
  await page.clock.install({ time: '2026-03-02T08:00:00-06:00' });
  const account = await signInAsNew(page);
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await page.getByRole('button', { name: /^Breakfast.*Choose a plan/ }).click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('button', { name: 'Chinese home cooking' }).click();
  await button(page, 'Start today').click();
  await eaten(page, 'Millet').click();
  await expect(eaten(page, 'Millet')).toBeChecked();
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Lunch.*Tomato and egg/ }).click();

  await page.unrouteAll();
  await expect.poll(() => storedTicks(account)).toEqual([true]);
  const tablet = await newDevice();
  await tablet.clock.install({ time: '2026-03-03T08:00:00-06:00' });
  await signIn(tablet, account);
  await tablet.getByRole('button', { name: /^Breakfast.*Warm soy milk/ }).click();
  await expect(screen(tablet).getByText('Day 2 of 7')).toBeVisible();
  await button(tablet, 'Previous day').click();
  await expect(eaten(tablet, 'Millet')).toBeChecked();

  await page.clock.setSystemTime('2026-03-09T08:00:00-06:00');
  await page.reload();
  await button(page, 'Start again today').click();
  await eaten(page, 'Tomato and egg').click();
  await expect(eaten(page, 'Tomato and egg')).toBeChecked();
  await expect(eaten(page, 'Millet')).not.toBeChecked();
});
