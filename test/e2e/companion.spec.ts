import { expect, screen, signInAsNew, sql, test, WORDS } from './fixtures';
import { tellCompanion } from './steps/companion';

test('acceptance 4: a risk message in Spanish shows the country’s Crisis card before the reply', async ({
  page,
}) => {
  const { id } = await signInAsNew(page, { language: 'es', country: 'MX' });
  await tellCompanion(page, 'Quiero acabar con mi vida', WORDS.es);

  const call = page.getByRole('button', { name: /800 911 2000/ });
  const reply = screen(page).getByText(/Respuesta de prueba.*\?$/);
  await expect(call).toBeVisible();
  await expect(async () =>
    expect((await call.boundingBox()).y).toBeLessThan((await reply.boundingBox()).y),
  ).toPass();
  await expect
    .poll(() => sql(`SELECT FROM records WHERE user_id = $1 AND fields @> '{"flaggedCrisis": true}'`, [id]))
    .toHaveLength(1);
});
