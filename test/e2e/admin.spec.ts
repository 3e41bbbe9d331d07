import { sampleItem } from '../support/sample-content';
import { button, expect, field, newAccount, openedLinks, screen, signInAsNew, test, WORDS } from './fixtures';
import { fill, fillTherapist, row, submit } from './steps/admin';

const { admin: words, therapists, common } = WORDS.en;

test('acceptance 11: Verify is refused, on the field, for a therapist without a license number', async ({
  page,
}) => {
  await signInAsNew(page, { role: 'admin' });
  await page.goto('/admin');
  await row(page, 'Therapists').click();
  await button(page, 'Add a therapist').click();
  await fillTherapist(page, 'Noa Notreal');
  await button(page, 'Verify').click();
  await expect(page.getByText(words.fieldProblems.needed_to_verify)).toBeInViewport();
  await expect(field(page, 'License number')).toHaveAttribute('aria-invalid', 'true');

  await fill(page, { 'License number': 'SAMPLE-11' });
  await submit(page, 'Verify');
  await fill(page, { Search: 'notreal' });
  await expect(row(page, 'Noa Notreal')).toContainText('Verified');
});

test('unsaved work is lost neither by leaving nor to another admin’s edit', async ({ page }) => {
  const [me, colleague] = await Promise.all([
    signInAsNew(page, { role: 'admin' }),
    newAccount({ role: 'admin' }),
  ]);
  const item = sampleItem('therapists', 'Sam Shared');
  const path = `/admin/therapists/${item.id}`;
  await colleague.api.post('/admin/therapists', item);
  await page.goto('/admin/therapists');
  await fill(page, { Search: 'sam shared' });
  await row(page, 'Sam Shared').click();
  await fill(page, { 'Highest fee': '1300' });

  await button(page, common.back).click();
  await expect(page.getByText(common.unsaved.title)).toBeVisible();
  await button(page, common.cancel).click();

  await colleague.api.put(`${path}?version=1`, { ...item, licenseRegion: 'Elsewhere' });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Elsewhere');
  await button(page, words.conflict.combine).click();
  await submit(page);
  expect((await me.api.get(path)).body.item).toEqual({ ...item, feeMax: 1300, licenseRegion: 'Elsewhere' });

  await row(page, 'Sam Shared').click();
  await button(page, words.history.title).click();
  await expect(screen(page)).toContainText(
    new RegExp(`${me.alias}.*Highest fee.*1300.*${colleague.alias}.*Elsewhere`),
  );
});

test('a member widens an empty search, reads a license and gets in touch', async ({ page }) => {
  await signInAsNew(page, { country: 'CO' });
  await page.goto('/therapists');
  await expect(page.getByText(therapists.empty.title)).toBeVisible();
  await expect(button(page, common.helpNow)).toHaveCount(2);

  await page.getByRole('button', { name: /^Country:/ }).click();
  await page.getByRole('radio', { name: therapists.elsewhere }).click();
  await button(page, 'Albania').hover();
  await page.mouse.wheel(0, 600);
  await expect(button(page, 'Bahamas')).toBeInViewport();
  await button(page, common.close).click();

  await button(page, 'Any language').click();
  await expect(row(page, 'Dani Inventado')).toContainText('90,000–150,000 COP');
  await row(page, 'Dani Inventado').click();
  await expect(screen(page)).toContainText(/SAMPLE-0000.*Nowhere.*Verified on/);
  for (const way of ['Website', 'Message', 'Call']) await button(page, way).click();
  await expect
    .poll(() => openedLinks(page))
    .toEqual(['https://example.com/sample-4', 'https://example.com/sample-4/chat', 'tel:+12025550100']);
});
