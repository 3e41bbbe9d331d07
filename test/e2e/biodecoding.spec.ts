import { button, expect, field, openedLinks, screen, signInAsNew, test, WORDS } from './fixtures';

test('biodecoding is found by drawing and by search with no server, and puts help first', async ({
  page,
}) => {
  const { biodecoding, common, crisis } = WORDS.es;
  await signInAsNew(page, { language: 'es', country: 'CL' });
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await page.goto('/biodecoding');

  // The middle of the figure, seen from behind, is the back.
  await page.getByTestId('body-behind').click();
  await page.getByRole('button', { name: 'Postura encorvada' }).click();
  await expect(screen(page).getByText(biodecoding.unproven)).toBeVisible();
  await expect(screen(page).getByText('¿Qué te da orgullo, aunque no lo digas?')).toBeVisible();
  await expect(screen(page).getByText(biodecoding.doctor.title)).toBeVisible();
  await button(page, common.back).click();
  await button(page, common.back).click();

  const search = field(page, biodecoding.search);
  await search.fill('mandibula');
  await expect(page.getByRole('button', { name: 'Mandíbula apretada' })).toBeVisible();

  await search.fill('胸口好痛');
  await expect(screen(page).getByRole('alert')).toContainText(biodecoding.emergency.titles.heart);
  await expect(button(page, 'Llamar al 131')).toBeInViewport();
  await button(page, 'Llamar al 131').click();
  await expect.poll(() => openedLinks(page)).toEqual(['tel:131']);

  await page.reload();
  await search.fill('quiero quitarme la vida');
  await expect(screen(page).getByText(crisis.card.title)).toBeVisible();
});
