import { button, expect, newAccount, screen, signIn, signInAsNew, test, WORDS } from './fixtures';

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

test('a followed plan may lack a translation, be shortened or be removed', async ({ page }) => {
  const { diet, common } = WORDS.es;
  const { api } = await newAccount({ role: 'admin' });
  const meal = {
    slot: 'dinner',
    name: { en: 'Leek soup' },
    moodAim: { en: 'Warmth' },
    ingredients: { en: 'Leeks' },
    allergens: [],
  };
  const days = Array.from({ length: 7 }, (_, index) => ({ day: index + 1, meals: [meal] }));
  const plan = {
    id: crypto.randomUUID(),
    period: 'weekly',
    title: { en: 'Soup week' },
    summary: { en: 'Seven bowls.' },
    days,
  };
  const path = `/admin/mealPlans/${plan.id}`;
  expect((await api.post('/admin/mealPlans', plan)).status).toBe(201);

  await signInAsNew(page, { language: 'es' });
  await page.goto(`/diet/${plan.id}`);
  await button(page, diet.start).click();
  await expect(screen(page).getByText(diet.yourPlan)).toBeVisible();
  await expect(screen(page).getByText(common.inEnglish)).toHaveCount(2);

  await api.call('PUT', `${path}?version=1`, { ...plan, period: 'daily', days: days.slice(0, 1) });
  await page.clock.install({ time: Date.now() + 3 * 86_400_000 });
  await page.reload();
  await expect(screen(page).getByText(diet.finished.title)).toBeVisible();

  await api.call('DELETE', `${path}?version=2`);
  await page.reload();
  await expect(screen(page).getByText(diet.withdrawn.title)).toBeVisible();
  await expect(screen(page).getByText('Soup week')).toBeVisible();
});
