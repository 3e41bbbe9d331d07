import { randomUUID } from 'node:crypto';
import { COMMUNITY_LIMITS } from '@remanso/core/community';
import { expect, test } from 'vitest';
import { tablesAsText } from '../support/database-text';
import { times } from '../support/times';
import { communityServer, idsOf } from './community';

const server = await communityServer();
const { join, crowd, reportedBy } = server;
const [moderator, colleague] = await times(2, () => join('moderator'));
const newStory = async (words?) => (await join()).story(words);
const historyOf = async ({ id }) =>
  (await moderator.readAll('/moderation/history')).filter(({ item }) => item?.id === id);

test('acceptance 7: the third distinct report hides a story everywhere and queues it', async () => {
  const [author, one, two, three, reader] = await crowd(5);
  const story = await author.story();
  const reply = await one.answer(story);
  expect((await author.report(story)).body).toEqual({ code: 'own_item' });
  await times(3, () => one.report(story));
  await two.report(story, 'spam');
  expect(idsOf(await reader.feed())).toContain(story.id);
  expect((await author.open(story)).review).toBeNull();

  await three.report(story);
  for (const member of [reader, author]) expect(idsOf(await member.feed())).not.toContain(story.id);
  expect(await reader.open(story)).toEqual({ code: 'not_found' });
  expect(await reader.read(`/community/stories/${story.id}/replies`)).toEqual({ code: 'not_found' });
  for (const refused of [
    reader.reply(story),
    author.reply(story),
    reader.support(story),
    reader.support(reply),
  ])
    expect((await refused).body).toEqual({ code: 'not_found' });
  expect(await author.open(story)).toMatchObject({ review: { state: 'pending' }, offersCare: false });
  expect(await moderator.queued(story)).toMatchObject({
    alias: author.alias,
    body: story.body,
    status: 'hidden',
    reportCount: 3,
    reasons: { harassment: 2, spam: 1 },
  });
});

test('50 simultaneous reporters give one hide and an exact count', async () => {
  const [author, replier] = await crowd(2);
  const story = await author.story();
  const [reply, innocent] = [await replier.answer(story), await replier.answer(story)];
  await reportedBy(50, reply);

  const queued = await moderator.queued(reply);
  expect(queued).toMatchObject({ status: 'hidden', reportCount: 50, story: { body: story.body } });
  expect(queued.reports).toHaveLength(50);
  expect(await author.open(story)).toMatchObject({ replyCount: 1, newReplyCount: 1 });
  expect(idsOf(await author.thread(story))).toEqual([innocent.id]);
});

test('after a restore, new reports return an item to the queue but leave it visible', async () => {
  const author = await join();
  const story = await author.story();
  await reportedBy(3, story);
  await moderator.restore(story);
  expect(await moderator.queued(story)).toBeUndefined();
  expect((await author.standing()).notices).toMatchObject([
    { review: { state: 'restored', reason: 'within_rules' } },
  ]);

  await reportedBy(4, story);
  expect(await moderator.queued(story)).toMatchObject({
    status: 'visible',
    reportCount: 4,
    earlierRulings: [{ action: 'restore', reason: 'within_rules', count: 1 }],
  });
  await moderator.hide(story);
  expect((await author.open(story)).review).toEqual({ state: 'hidden', reason: 'hate' });
});

test('worry never hides, and offers the author care until they acknowledge it', async () => {
  const [author, ...readers] = await crowd(6);
  const story = await author.story();
  await times(10, (n) => readers[n % 5].worry(story));
  await reportedBy(2, story);

  expect(await moderator.queued(story)).toMatchObject({ status: 'visible', worryCount: 5, reportCount: 2 });
  expect((await readers[0].open(story)).offersCare).toBe(false);
  await moderator.restore(story);
  await readers[0].delete(`/community/notices/${story.id}`);
  expect((await author.standing()).notices).toMatchObject([{ offersCare: true, review: null }]);
  await author.delete(`/community/notices/${story.id}`);
  expect((await author.standing()).notices).toEqual([]);
});

test('a worry about a deleted item reaches its author, and does not tell moderators who that is', async () => {
  const author = await join();
  const story = await author.story();
  await author.remove(story);
  await moderator.worry(story);

  expect((await author.standing()).notices).toMatchObject([{ offersCare: true }]);
  expect(await moderator.queued(story)).toBeUndefined();
  expect((await moderator.suspend(story)).body).toEqual({ code: 'not_found' });
});

test('the author of a hidden item that holds a risk phrase is offered care', async () => {
  const author = await join();
  await reportedBy(3, await author.story('Tonight I want to end my life.'));
  expect((await author.standing()).notices).toMatchObject([
    { offersCare: true, review: { state: 'pending' } },
  ]);
});

test('a hurtful reply waits for a moderator, while a hurtful story is published and queued', async () => {
  const [author, replier] = await crowd(2);
  const story = await author.story('My brother shouted "go kill yourself" at dinner.');
  const reply = await replier.answer(story, 'Just kill yourself');

  expect(await moderator.queued(story)).toMatchObject({ status: 'visible', isScreened: true });
  expect(reply).toMatchObject({ status: 'hidden', review: { state: 'pending' } });
  expect(await author.thread(story)).toEqual([]);
  expect(await author.open(story)).toMatchObject({ replyCount: 0, newReplyCount: 0 });
  await moderator.restore(reply);
  expect(await author.open(story)).toMatchObject({ replyCount: 1, newReplyCount: 1 });
});

test('the queue has worried items first, then auto-hidden ones, then the oldest, across pages', async () => {
  const [author, ...reporters] = await crowd(3);
  const story = await author.story();
  const replies = await times(25, () => author.answer(story));
  for (const [index, reply] of replies.entries()) await reporters[index % 2].report(reply);
  const [hidden, worried] = replies.slice(-2);
  await reportedBy(2, hidden);
  await reporters[0].worry(worried);

  const order = idsOf(await moderator.readAll('/moderation/queue'));
  expect(order.filter((id) => idsOf(replies).includes(id))).toEqual(
    idsOf([worried, hidden, ...replies.slice(0, -2)]),
  );
  expect((await moderator.read('/moderation/waiting')).queue).toBe(order.length);
});

test('when two moderators rule at once, one ruling stands and the second is told which', async () => {
  const story = await newStory();
  await reportedBy(3, story);
  const seen = await moderator.queued(story);
  const [hiding, restoring] = await Promise.all([moderator.hide(seen), colleague.restore(seen)]);

  const [{ action }, ...others] = await historyOf(story);
  expect(others).toEqual([]);
  expect([hiding.body.code, restoring.body.code]).toEqual(
    action === 'hide' ? [undefined, 'already_hidden'] : ['already_restored', undefined],
  );
});

test('a worry that arrives while a moderator reads is not settled unseen', async () => {
  const story = await newStory();
  await reportedBy(1, story);
  const seen = await moderator.queued(story);
  await colleague.worry(story);
  expect((await moderator.restore(seen)).body).toEqual({ code: 'case_changed' });
});

test('a mistaken hide can be undone from the history', async () => {
  const story = await newStory();
  await reportedBy(1, story);
  await moderator.hide(story);
  const [ruling] = await historyOf(story);
  expect(ruling).toMatchObject({
    action: 'hide',
    reason: 'hate',
    alias: story.alias,
    moderatorAlias: moderator.alias,
  });
  await colleague.restore(ruling.item);
  expect((await moderator.open(story)).status).toBe('visible');
});

test('a ruling whose audit row cannot be written changes nothing', async () => {
  const story = await newStory();
  await reportedBy(1, story);
  await server.sql('ALTER TABLE rulings ADD CONSTRAINT broken CHECK (false) NOT VALID');
  const answers = await times(2, (n) =>
    moderator.account.post(`/moderation/items/${story.id}/${['hide', 'suspend'][n]}`, {
      reason: 'spam',
      version: 0,
    }),
  );
  await server.sql('ALTER TABLE rulings DROP CONSTRAINT broken');
  expect(answers).toMatchObject([{ status: 500 }, { status: 500 }]);
  expect(await moderator.queued(story)).toMatchObject({
    status: 'visible',
    reportCount: 1,
    isAliasSuspended: false,
  });
});

test('an item deleted while reported stays in the queue without its text, and its alias can be suspended', async () => {
  const author = await join();
  const [story, unreported] = [await author.story('Cruel words about a weathervane.'), await author.story()];
  await reportedBy(3, story);
  await author.remove(story);
  await author.remove(unreported);

  expect(await moderator.queued(story)).toMatchObject({ status: 'deleted', body: null, alias: author.alias });
  expect((await moderator.suspend(unreported)).body).toEqual({ code: 'not_found' });
  await moderator.suspend(story);
  await moderator.restore(story);
  expect((await author.standing()).isSuspended).toBe(true);
  expect(await moderator.queued(story)).toBeUndefined();
  expect((await moderator.open(story)).status).toBe('deleted');
  expect(JSON.stringify(await tablesAsText(server.sql))).not.toContain('weathervane');
});

test('nobody rules on their own item, and every ruling needs a fitting reason', async () => {
  const story = await moderator.story();
  await reportedBy(1, story);
  const { reports, isMine } = await moderator.queued(story);
  expect(isMine).toBe(true);
  const suspendSender = () =>
    moderator.post(`/moderation/reports/${reports[0].id}/suspend`, { reason: 'targeting' });
  for (const rule of [moderator.hide, moderator.restore, moderator.suspend, suspendSender])
    expect((await rule(story)).body).toEqual({ code: 'own_item' });
  for (const reason of [undefined, 'appeal']) {
    const { body } = await colleague.post(`/moderation/items/${story.id}/hide`, { version: 0, reason });
    expect(body.fields).toEqual({ reason: 'required' });
  }
});

test('a reported companion reply reaches moderators unlinked, and its text goes once reviewed', async () => {
  const member = await join();
  const path = '/moderation/companion-reports';
  const report = { id: randomUUID(), text: 'Cheer up, buttercup.', language: 'en', reason: 'unkind' };
  await member.post(path, report);
  await member.post(path, report);
  expect(await moderator.readAll(path)).toMatchObject([report]);
  expect((await tablesAsText(server.sql)).companion_reports).not.toContain(member.account.id);

  const review = (staff) => staff.post(`${path}/${report.id}/review`, { reason: 'confirmed' });
  await review(moderator);
  expect((await review(colleague)).body).toEqual({ code: 'already_reviewed' });
  await member.post(path, report);
  expect(JSON.stringify(await tablesAsText(server.sql))).not.toContain('buttercup');
  expect((await moderator.read('/moderation/history')).items[0]).toMatchObject({
    action: 'review',
    item: null,
  });

  const more = await times(COMMUNITY_LIMITS.companionReportsPerHour, () =>
    member.post(path, { ...report, id: randomUUID() }),
  );
  expect(more.filter(({ status }) => status === 429)).toHaveLength(1);
});
