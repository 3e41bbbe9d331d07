import { button, expect, openedLinks, test } from './fixtures';

test('acceptance 6: with no network and no account, Help now lists hotlines and dials one', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await button(page, 'Help now').waitFor();
  await context.setOffline(true);
  await button(page, 'Help now').click();
  const first = page.getByRole('button', { name: /Línea de la Vida/ });
  await expect(first).toBeInViewport({ ratio: 1 });
  await first.click();
  expect(await openedLinks(page)).toEqual(['tel:8009112000']);
});
