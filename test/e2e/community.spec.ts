import { randomUUID } from 'node:crypto';
import { joinCommunity } from '../../dev/server/community-actions';
import { button, expect, field, openTab, screen, signInAsNew, sql, test, WORDS } from './fixtures';
import { cardWith, newNeighbour, rule, sheet } from './steps/community';

const { common, community, moderation, shell } = WORDS.en;
const { reasons } = community;
const chip = (page, name) => page.getByRole('radio', { name });
const openOptions = (card) => card.getByRole('button', { name: /^Options/ }).click();
const callButton = (page) => page.getByRole('button', { name: /800 911 2000/ });

test('acceptance 7: three reports hide a story and queue it; a moderator restores, suspends and lifts', async ({
  page,
  newDevice,
}) => {
  const authorPage = await newDevice();
  const [author, , ...reporters] = await Promise.all([
    signInAsNew(authorPage),
    signInAsNew(page, { role: 'moderator' }),
    newNeighbour(),
    newNeighbour(),
  ]);
  const words = `A story that three people dislike, ${randomUUID()}`;
  const { body: story } = await (await joinCommunity(author.api)).tell(words);
  for (const reporter of reporters) await reporter.report(story);
  const card = cardWith(page, words);
  const authorSees = async (text) => {
    await button(authorPage, community.feed.refresh).click();
    await expect(screen(authorPage).getByText(text).first()).toBeVisible();
  };

  await openTab(page, shell.tabs.community);
  await openOptions(card);
  await button(page, reasons.spam).click();
  await expect(page.getByText(community.menu.reportSent)).toBeVisible();
  await expect(card).toHaveCount(0);
  await openTab(authorPage, shell.tabs.community);
  await authorSees(community.review.pending);

  await page.goto('/moderation');
  await expect(card).toContainText('3 reports');
  await rule(card, moderation.actions.suspend, reasons.harassment);
  await expect(card).toContainText(moderation.done.suspend);
  await authorSees('Your alias is suspended');

  await rule(card, moderation.actions.restore, reasons.within_rules);
  await expect(card).toHaveCount(0);
  await authorSees(reasons.within_rules);
  await expect(cardWith(authorPage, words)).toBeVisible();

  await chip(page, moderation.sections.suspensions).click();
  await rule(cardWith(page, author.alias), moderation.actions.lift, reasons.appeal);
  await expect(cardWith(page, author.alias)).toHaveCount(0);
  await button(authorPage, community.notice.dismiss).click();
  await expect(authorPage.getByText('Your alias is suspended')).toHaveCount(0);
});

test('a story survives a restart and a lost answer, warns its author, and posts once', async ({ page }) => {
  const { id } = await signInAsNew(page);
  const words = 'I want to end my life. Call me on 55 1234 5678.';
  await openTab(page, shell.tabs.community);
  await button(page, community.feed.share).click();
  await chip(screen(page), community.topics.sadness).click();
  await field(page, community.compose.body).fill(words);

  await page.route(
    '**/community/stories',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, community.compose.publish).click();
  await expect(sheet(page)).toContainText(community.check.details.phone);
  await button(page, community.check.sendAnyway).click();
  await expect(sheet(page)).toContainText('care@remanso.test');
  await button(page, community.rules.accept).click();
  await expect(page.getByText(community.compose.notSent)).toBeVisible();
  await expect(callButton(page)).toBeInViewport();

  await page.reload();
  await expect(field(page, community.compose.body)).toHaveValue(words);
  await button(page, community.compose.publish).click();
  await button(page, community.check.sendAnyway).click();
  await expect(page.getByText(community.compose.published)).toBeVisible();
  await expect(callButton(page)).toBeInViewport();

  await button(page, common.continue).click();
  await button(cardWith(page, words), common.delete).click();
  await button(sheet(page), common.delete).click();
  await expect(screen(page).getByText(community.post.deletedStory)).toBeVisible();
  expect(await sql('SELECT body FROM posts WHERE author_id = $1', [id])).toEqual([{ body: null }]);
});

test('a reader supports, replies after being offline, thinks again, and blocks', async ({
  page,
  context,
}) => {
  const [author] = await Promise.all([newNeighbour(), signInAsNew(page)]);
  const { body: story } = await author.tell();
  const card = cardWith(page, story.body);
  const support = card.getByRole('checkbox');
  const reply = field(page, community.thread.placeholder);
  await page.goto(`/story/${story.id}`);

  await reply.fill('Just kill yourself');
  await button(page, common.send).dblclick();
  await expect(sheet(page)).toContainText(community.check.hurtfulReply);
  await button(page, community.check.edit).click();
  await reply.fill('I am sorry it was so long.');

  await context.setOffline(true);
  await support.click();
  await expect(screen(page).getByText(common.offline, { exact: true })).toBeVisible();
  await expect(button(page, common.send)).toBeDisabled();
  await expect(support).not.toBeChecked();
  await context.setOffline(false);
  await support.click();
  await button(page, common.send).dblclick();
  await button(page, community.rules.accept).click();
  await expect(screen(page).getByRole('heading', { name: '1 reply' })).toBeVisible();
  await expect(reply).toHaveValue('');
  await expect(cardWith(page, 'I am sorry it was so long.')).toBeInViewport();
  await expect(support).toHaveAccessibleName('Support · 1');

  await openOptions(card);
  await button(page, `Block ${author.alias}`).click();
  await button(page, community.menu.blockConfirm).click();
  await expect(page.getByText(community.thread.goneTitle)).toBeVisible();
  await page.goto('/settings/blocked');
  await button(page, `Unblock ${author.alias}`).click();
  await expect(page.getByText(community.blocks.emptyTitle)).toBeVisible();
});

test('a reply to a thread of several pages is in view once it is sent', async ({ page }) => {
  const [author] = await Promise.all([newNeighbour(), signInAsNew(page)]);
  const { body: story } = await author.tell();
  for (let count = 1; count <= 45; count++) await author.reply(story, `An earlier word, number ${count}.`);
  await page.goto(`/story/${story.id}`);
  await expect(cardWith(page, 'number 1.')).toBeVisible();

  await field(page, community.thread.placeholder).fill('I read every word.');
  await button(page, common.send).click();
  await button(page, community.rules.accept).click();
  await expect(screen(page).getByRole('heading', { name: '46 replies' })).toBeVisible();
  await expect(cardWith(page, 'I read every word.')).toBeInViewport();
});
