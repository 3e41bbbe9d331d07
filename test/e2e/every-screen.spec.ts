import { AxeBuilder } from '@axe-core/playwright';
import { APP_ROUTES } from '../../dev/app-routes';
import { button, expect, passWelcome, screen, signInAsNew, sql, test, WORDS } from './fixtures';

// Each route is visited in one of the three languages. With WALK_SCREENSHOTS=folder it is visited in all
// of them and at desk width, and pictures are saved there to be looked at.
const { WALK_SCREENSHOTS } = process.env;
const LANGUAGES = Object.keys(WORDS);

async function examplesOf(route) {
  const firstId = async (from) => (await sql(`SELECT id FROM ${from} LIMIT 1`))[0].id;
  const examples = {
    '/story/[id]': () => firstId(`posts WHERE status = 'visible' AND reply_count > 0 ORDER BY seq`),
    '/therapists/[id]': () => firstId('therapists WHERE verified_at IS NOT NULL ORDER BY verified_at'),
    '/exercises/[id]': () => 'long-exhale',
    '/diet/[id]': () => firstId(`meal_plans WHERE period = 'weekly'`),
    '/biodecoding/[id]': () => firstId('biodecoding_entries'),
    '/biodecoding/area/[area]': () => 'chest',
    '/admin/[kind]': () => 'hotlines',
    '/admin/[kind]/[id]': () => ['exercises/body-scan', 'therapists/new'],
  };
  return route.includes('[')
    ? [await examples[route]()].flat().map((example) => route.replace(/\[.*]/, example))
    : [route];
}

/** Text that runs off the side of the screen, other than in a row that is meant to scroll. */
function clippedTexts(main) {
  const scrollsSideways = (node) =>
    node && (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  return [...main.querySelectorAll('[dir=auto]')]
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
    })
    .map((text) => text.textContent);
}

async function inspect(page, url, language) {
  const { common } = WORDS[language];
  const picture = (suffix) =>
    WALK_SCREENSHOTS &&
    page.screenshot({
      path: `${WALK_SCREENSHOTS}/${suffix}/${url.slice(1, 30).replace(/\W/g, '-') || 'today'}.png`,
    });
  const errors = [];
  const noteError = (message) => message.type() === 'error' && errors.push(message.text());
  page.on('console', noteError);

  await page.goto(url);
  await expect(
    url === '/crisis' ? page.getByText('800 911 2000') : button(page, common.helpNow),
    url,
  ).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('progressbar', { name: common.loading }), url).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      url,
    )
    .toEqual([]);
  await picture(language);

  const doubled = await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect
    .configure({ soft: true, timeout: 3000 })
    .poll(() => screen(page).evaluate(clippedTexts), url)
    .toEqual([]);
  await picture(`${language}-200`);
  if (WALK_SCREENSHOTS && language === 'en') {
    await doubled.evaluate((style) => style.remove());
    await page.setViewportSize({ width: 1280, height: 800 });
    await picture('desk');
    await page.setViewportSize({ width: 360, height: 640 });
  }
  page.off('console', noteError);
  expect.soft(errors, url).toEqual([]);
}

test.describe.configure({ timeout: 600_000 });

test('the signed-out screens offer Help now, and are accessible', async ({ page }) => {
  await inspect(page, '/welcome', 'en');
  await passWelcome(page);
  for (const { path, isSignedOut } of APP_ROUTES)
    if (isSignedOut && path !== '/welcome') await inspect(page, path, 'en');
});

for (const [turn, language] of LANGUAGES.entries()) {
  test(`every other screen offers Help now, is accessible and fits at 200% text (${language})`, async ({
    page,
  }) => {
    await signInAsNew(page, { role: 'admin', language });
    const share = APP_ROUTES.filter(
      ({ isSignedOut }, index) => !isSignedOut && (WALK_SCREENSHOTS || index % LANGUAGES.length === turn),
    );
    for (const { path } of share)
      for (const url of await examplesOf(path)) await inspect(page, url, language);
  });
}
