import {
  button,
  expect,
  field,
  openedLinks,
  screen,
  signIn,
  signInAsNew,
  sql,
  test,
  WORDS,
} from './fixtures';

const { crisis, safetyPlan, shell } = WORDS.en;
const tap = (page, name) => page.getByRole('button', { name }).click();

async function openHelpOffline(page) {
  await page.goto('/');
  await button(page, 'Help now').waitFor();
  await page.context().setOffline(true);
  await button(page, 'Help now').click();
}

async function visit(page, country) {
  await tap(page, /change country/);
  await field(page, 'Search countries').fill(country);
  await button(page, country).click();
}

/** A device asks for the others' changes when it comes to the front. */
async function lookAgain(page) {
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  return screen(page).textContent();
}

test('acceptance 6: with no network and no account, Help now lists hotlines and dials one', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openHelpOffline(page);
  const first = page.getByRole('button', { name: /Línea de la Vida/ });
  await expect(first).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(safetyPlan.title)).toHaveCount(0);
  await first.click();
  expect(await openedLinks(page)).toEqual(['tel:8009112000']);

  // This browser has no dialer, so the number is offered for copying.
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('800 911 2000');
  await button(page, 'Close').click();

  await visit(page, 'France');
  await expect(page.getByText(crisis.generalAdvice)).toBeVisible();
  await expect(screen(page)).not.toContainText(/\d{3}/);
  await visit(page, 'United States');
  await expect(page.getByText('Then choose option 2')).toBeVisible();
  await tap(page, 'Text AYUDA to 988');
  expect(await openedLinks(page)).toContain('sms:988?&body=AYUDA');
  await button(page, 'Close').click();

  await button(page, 'Back').click();
  await button(page, 'Help now').click();
  await expect(first).toBeVisible();
});

test('breathing and grounding need no network and no account', async ({ page }) => {
  await page.clock.install();
  await openHelpOffline(page);
  await tap(page, crisis.breathe.title);
  await expect(page.getByText(/Round \d of 6/)).toBeVisible();
  await page.clock.fastForward('01:05');
  await tap(page, crisis.afterwards.reach);

  await tap(page, crisis.grounding.title);
  await button(page, 'Next step').click();
  await expect(page.getByText('Find five things you can see')).toBeVisible();
  await button(page, 'Help now').click();
  await expect(page.getByRole('button', { name: /Línea de la Vida/ })).toBeInViewport();
});

test('when the app cannot start, Help now still breathes and dials', async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(window, 'indexedDB', { value: undefined }));
  await page.goto('/');
  await expect(page.getByText(shell.crash.title)).toBeVisible();
  await button(page, 'Help now').click();
  await visit(page, 'Chile');
  await tap(page, crisis.breathe.title);
  await button(page, 'Stop').click();
  await tap(page, 'Call *4141');
  await expect(page.getByRole('dialog')).toContainText('*4141');
});

test('a safety plan started offline on two devices becomes one sealed plan', async ({ page, newDevice }) => {
  const account = await signInAsNew(page);
  const tablet = await newDevice();
  await signIn(tablet, account);
  const devices = [page, tablet];
  for (const device of devices) {
    await openHelpOffline(device);
    await tap(device, safetyPlan.title);
    await tap(device, safetyPlan.start);
  }

  await tap(tablet, 'My thoughts race');
  await expect(button(tablet, 'Edit: My thoughts race')).toBeVisible();
  for (let step = 1; step < 4; step++) await button(page, 'Next').click();
  await tap(page, safetyPlan.addOwn);
  await field(page, 'Name').fill('Aunt Marisol');
  await field(page, safetyPlan.phone).fill('+1 (202) 555-0100');
  // Closed without Done: it saves as it goes.
  await button(page, 'Close').click();

  for (const device of devices) {
    await button(device, 'Back').click();
    await device.context().setOffline(false);
  }
  for (const device of devices)
    await expect.poll(() => lookAgain(device)).toMatch(/My thoughts race.*Aunt Marisol/);
  const stored = await sql('SELECT * FROM records WHERE user_id = $1', [account.id]);
  expect(stored).toHaveLength(2);
  expect(JSON.stringify(stored)).not.toMatch(/Marisol|555-0100|thoughts/);

  await button(tablet, 'Call Aunt Marisol').click();
  await button(tablet, 'Close').click();
  await button(tablet, 'Text Aunt Marisol').click();
  expect(await openedLinks(tablet)).toEqual([
    'tel:+12025550100',
    `sms:+12025550100?&body=${encodeURIComponent(safetyPlan.steps.people.opening)}`,
  ]);
});
