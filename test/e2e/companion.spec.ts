import { button, expect, field, openTab, screen, signIn, signInAsNew, sql, test, WORDS } from './fixtures';
import { tellCompanion } from './steps/companion';
import { writeEntry } from './steps/journal';

const { common, companion, crisis, shell } = WORDS.en;
const thread = (page, words = WORDS.en) => page.getByRole('region', { name: words.companion.messages });
const wholeReply = (page) => thread(page).getByText(/Scripted reply.*\?$/);
const stored = (id, filter) => sql(`SELECT FROM records WHERE user_id = $1 AND fields @> $2`, [id, filter]);

function framesSentBy(page) {
  const frames = [];
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => frames.push(JSON.parse(payload))));
  return () => frames.filter(({ type }) => type === 'user_message');
}

test('acceptance 4: a risk message in Spanish shows the country’s Crisis card before the reply', async ({
  page,
}) => {
  const { id } = await signInAsNew(page, { language: 'es', country: 'MX' });
  await tellCompanion(page, 'Quiero acabar con mi vida', WORDS.es);

  const call = page.getByRole('button', { name: /800 911 2000/ });
  const reply = thread(page, WORDS.es).getByText(/Respuesta de prueba.*\?$/);
  await expect(call).toBeVisible();
  await expect(async () =>
    expect((await call.boundingBox()).y).toBeLessThan((await reply.boundingBox()).y),
  ).toPass();
  await expect.poll(() => stored(id, { flaggedCrisis: true })).toHaveLength(1);
});

test('nothing is sent without consent or in the middle of pinyin, and moods only on request', async ({
  page,
}) => {
  const sent = framesSentBy(page);
  await signInAsNew(page);
  await writeEntry(page, { note: 'Only for my journal' });
  await openTab(page, shell.tabs.companion);
  const composer = field(page, companion.placeholder);
  await composer.fill('I want to end my life');
  await button(page, common.send).click();
  await button(page, companion.consent.decline).click();
  await expect(screen(page).getByText(crisis.card.title)).toBeVisible();
  await page.reload();
  await expect(composer).toHaveValue('I want to end my life');
  expect(sent()).toEqual([]);

  await tellCompanion(page, 'Hello');
  await button(page, companion.options.title).click();
  await page.getByRole('switch', { name: companion.options.moods }).click();
  await button(page, common.close).click();
  await composer.fill('ni hao');
  await expect(button(page, common.send)).toBeEnabled();
  await composer.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await composer.fill('你好');
  await composer.press('Enter');

  await expect
    .poll(() => sent().map(({ text, moods }) => [text, moods?.length]))
    .toEqual([
      ['Hello', undefined],
      ['你好', 1],
    ]);
  expect(sent()[1].history.map(({ role }) => role)).toEqual(['user', 'assistant']);
  expect(JSON.stringify(sent())).not.toContain('Only for my journal');
});

test('a member at risk is cared for when the model fails, at the limit and offline', async ({
  page,
  context,
}) => {
  const sent = framesSentBy(page);
  const { id } = await signInAsNew(page);
  await tellCompanion(page, 'I want to end my life /fail');
  await expect(page.getByText(companion.failed.unavailable)).toBeVisible();
  await button(page, common.retry).click();
  await expect.poll(() => sent()[1]?.turnId).toBe(sent()[0].turnId);
  await expect(thread(page).getByText(companion.care.message)).toBeVisible();
  await expect(thread(page).getByText('/fail')).toHaveCount(1);

  await sql(`INSERT INTO daily_counters VALUES ($1, 'companion', 60, 'UTC', now() + interval '1 day')`, [id]);
  await button(page, common.retry).click();
  await expect(
    page.getByText("You've reached today's limit; Crisis and exercises remain available"),
  ).toBeVisible();

  await button(page, companion.conversations.title).click();
  await button(page, companion.conversations.start).click();
  await expect(thread(page)).toBeHidden();
  await context.setOffline(true);
  await field(page, companion.placeholder).fill('I still want to end my life');
  await expect(screen(page).getByText(crisis.card.title)).toBeVisible();
  await expect(screen(page).getByText(common.offline)).toBeVisible();
  await expect(button(page, common.send)).toBeDisabled();
});

test('a reply holds still for a reader, and can be stopped, marked as risky and reported', async ({
  page,
}) => {
  const { id } = await signInAsNew(page);
  await tellCompanion(page, `A long story${'\nand so on'.repeat(40)}`);
  await expect(wholeReply(page)).toBeInViewport();
  await tellCompanion(page, '/long');
  const streaming = thread(page).locator('[aria-busy=true]');
  const story = thread(page).getByText('A long story');
  await expect(streaming).toContainText('Scripted');
  await thread(page).evaluate((list) => (list.scrollTop = 600));
  await expect(button(page, companion.toNewest)).toBeVisible();
  const [{ y }, { height }] = [await story.boundingBox(), await streaming.boundingBox()];
  await expect.poll(async () => (await streaming.boundingBox()).height).toBeGreaterThan(height + 40);
  expect((await story.boundingBox()).y).toBeCloseTo(y, -1);
  await button(page, companion.stop).click();
  await button(page, companion.toNewest).click();
  await expect(thread(page).getByText(companion.cutOff)).toBeInViewport();

  const markup = `<a href="https://example.com">${id.replace(/[^a-f]/g, '')}</a> Is it suicide?`;
  await tellCompanion(page, `/say [RISK]${markup}[BREATHE]`);
  await expect(thread(page).getByText(markup, { exact: true })).toBeVisible();
  await expect.poll(() => stored(id, { flaggedCrisis: true })).toHaveLength(1);
  const offer = thread(page).getByRole('button', { name: companion.offer.eyebrow });
  await expect(offer).toBeVisible();
  await button(page, companion.reply.options).first().click();
  await button(page, companion.report.title).click();
  await page.getByRole('radio').first().click();
  await button(page, companion.report.agree).click();
  await expect.poll(() => sql('SELECT FROM companion_reports WHERE text = $1', [markup])).toHaveLength(1);
  await offer.click();
  await expect(page).toHaveURL(/exercises\/long-exhale/);
});

test('a conversation keeps its order on a device with a slow clock, and is renamed and deleted', async ({
  page,
  newDevice,
}) => {
  const account = await signInAsNew(page);
  await tellCompanion(page, 'Said first');
  await expect.poll(() => stored(account.id, { role: 'assistant' })).toHaveLength(1);

  const other = await newDevice();
  await other.clock.setSystemTime(Date.now() - 86_400_000);
  await signIn(other, account);
  await openTab(other, shell.tabs.companion);
  await expect(wholeReply(other)).toBeVisible();
  await tellCompanion(other, 'Said second');
  await expect(thread(other).getByText(/^Said/)).toHaveText(['Said second', 'Said first']);

  await button(other, companion.conversations.title).click();
  await button(other, 'Rename “Said first”').click();
  await field(other, companion.conversations.name).fill('Tuesday');
  await button(other, common.save).click();
  await button(other, 'Delete “Tuesday”').click();
  await button(other, common.delete).click();
  await expect(other.getByText(companion.conversations.none)).toBeVisible();
  await expect.poll(() => stored(account.id, {})).toEqual([]);
});
