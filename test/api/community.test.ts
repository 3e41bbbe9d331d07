import { randomUUID } from 'node:crypto';
import { COMMUNITY_LIMITS } from '@remanso/core/community';
import { expect, test } from 'vitest';
import { tablesAsText } from '../support/database-text';
import { times } from '../support/times';
import { communityServer, idsOf } from './community';

const server = await communityServer();
const { join, crowd } = server;
const everythingStored = async () => JSON.stringify(await tablesAsText(server.sql));
const deleteAccount = (member) => member.delete('/account', { confirmation: 'DELETE' });

test('the feed is newest first, filters by topic and language, and pages without gaps while stories arrive', async () => {
  const authors = await crowd(10);
  const told = [];
  for (let index = 0; index < 45; index++)
    told.unshift(
      await authors[index % 9].story(undefined, { topic: 'grief', language: index % 3 ? 'en' : 'zh' }),
    );
  const reader = authors[9];

  expect(idsOf(await reader.feed({ topic: 'grief' }))).toEqual(idsOf(told));
  expect(idsOf(await reader.feed({ language: 'zh' }))).toEqual(
    idsOf(told.filter((story) => story.language === 'zh')),
  );
  expect(await reader.feed({ topic: 'sleep', language: 'zh' })).toEqual([]);

  const first = await reader.read('/community/stories?topic=grief');
  await reader.tell(undefined, { topic: 'grief' });
  expect(idsOf([...first.items, ...(await reader.feed({ topic: 'grief', after: first.next }))])).toEqual(
    idsOf(told),
  );
});

test('the rules come before the first post, with the operator’s address', async () => {
  const newcomer = await server.member();
  const story = { id: randomUUID(), topic: 'work', language: 'en', body: 'My very first story here.' };
  expect((await newcomer.get('/community/standing')).body).toMatchObject({
    hasAcceptedRules: false,
    contactEmail: server.settings.CONTACT_EMAIL,
  });
  expect((await newcomer.post('/community/stories', story)).body).toEqual({ code: 'rules_not_accepted' });
  await newcomer.put('/community/rules-acceptance');
  expect((await newcomer.post('/community/stories', story)).body).toMatchObject({
    alias: newcomer.alias,
    isMine: true,
  });
});

test('lengths are counted in characters, and a story needs a topic', async () => {
  const author = await join();
  expect((await author.story('好'.repeat(19))).fields).toEqual({ body: 'too_short' });
  expect((await author.story('🌧'.repeat(2001))).fields).toEqual({ body: 'too_long' });
  expect((await author.story(undefined, { topic: undefined })).fields).toEqual({ topic: 'required' });
  const story = await author.story('🌧'.repeat(2000));
  expect((await author.answer(story, ' ')).fields).toEqual({ body: 'required' });
  expect((await author.answer(story, 'a'.repeat(1001))).fields).toEqual({ body: 'too_long' });
  const markup = `<b>'; DROP TABLE posts; -- :viewerId $1`;
  expect((await author.answer(story, markup)).body).toBe(markup);
});

test('20 simultaneous stories give exactly five, and deleting wins nothing back', async () => {
  const author = await join();
  const answers = await times(20, () => author.story());
  expect(answers.filter(({ code }) => code === 'story_limit')).toHaveLength(15);
  const mine = await author.readAll('/community/mine');
  expect(mine).toHaveLength(5);
  await author.remove(mine[0]);
  expect(await author.story()).toEqual({ code: 'story_limit' });
});

test('replies, reports and worries stop at their stated limits', async () => {
  const [author, reader] = await crowd(2);
  const story = await author.story();
  const refusals = (answers) => answers.flatMap(({ body }) => body.code ?? []);
  const { repliesPerDay, reportsPerDay, worriesPerDay } = COMMUNITY_LIMITS;

  expect(refusals(await times(repliesPerDay + 1, () => author.reply(story)))).toEqual(['reply_limit']);
  expect((await reader.open(story)).replyCount).toBe(repliesPerDay);
  const replies = await reader.thread(story);
  expect(refusals(await times(reportsPerDay + 1, (n) => reader.report(replies[n])))).toEqual([
    'report_limit',
  ]);
  expect(refusals(await times(worriesPerDay + 1, (n) => reader.worry(replies[n])))).toEqual(['worry_limit']);
});

test('a double tap or a retry posts once and counts once', async () => {
  const [author, other] = await crowd(2);
  const [id, replyId] = [randomUUID(), randomUUID()];
  const words = 'The same story, sent many times.';
  expect(new Set(idsOf(await times(8, () => author.story(words, { id }))))).toEqual(new Set([id]));
  await times(8, () => other.reply({ id }, 'Once.', replyId));
  expect((await author.open({ id })).replyCount).toBe(1);

  expect(await author.story(`${words} Edited.`, { id })).toEqual({ code: 'already_posted' });
  expect(await other.story(words, { id })).toEqual({ code: 'already_posted' });
  expect((await times(4, () => author.tell())).map(({ status }) => status)).toEqual([201, 201, 201, 201]);
});

test('a risk phrase tells the author, and still posts', async () => {
  const [author, reader] = await crowd(2);
  const story = await author.story('Tonight I want to end my life.');
  expect(story).toMatchObject({ showsRisk: true, status: 'visible' });
  expect(await author.answer(story, 'Quiero quitarme la vida')).toMatchObject({
    showsRisk: true,
    status: 'visible',
  });
  expect(await reader.open(story)).not.toHaveProperty('showsRisk');
});

test('support counts once per member and can be taken back', async () => {
  const [author, one, two] = await crowd(3);
  const story = await author.story();
  await times(10, (n) => [one, two][n % 2].support(story));
  expect(await one.open(story)).toMatchObject({ supportCount: 2, isSupported: true, isMine: false });
  await times(3, () => one.delete(`/community/items/${story.id}/support`));
  expect(await one.open(story)).toMatchObject({ supportCount: 1, isSupported: false });
});

test('My stories counts replies as new until the author has read that far', async () => {
  const [author, reader] = await crowd(2);
  const story = await author.story();
  const first = await reader.answer(story);
  await author.reply(story);
  const last = await reader.answer(story);
  const markSeen = (member, reply) =>
    member.post(`/community/stories/${story.id}/seen`, { lastReplyId: reply.id });

  await markSeen(reader, last);
  expect(await author.readAll('/community/mine')).toMatchObject([{ replyCount: 3, newReplyCount: 2 }]);
  expect((await reader.open(story)).newReplyCount).toBe(0);
  await markSeen(author, first);
  expect((await author.standing()).newReplyCount).toBe(1);
});

test('deleting a story clears its new replies, which nothing leads to any more', async () => {
  const [author, reader] = await crowd(2);
  const story = await author.story();
  await reader.reply(story);
  await author.remove(story);
  expect((await author.standing()).newReplyCount).toBe(0);
});

test('deleting erases the words and leaves a marker in the thread', async () => {
  const [author, reader] = await crowd(2);
  const story = await author.story('Words about a lighthouse that must vanish.');
  const reply = await reader.answer(story, 'More about that lighthouse.');
  expect((await reader.remove(story)).body).toEqual({ code: 'not_found' });

  await author.block(reply);
  await times(2, () => reader.remove(reply));
  await author.remove(story);
  const marker = { status: 'deleted', body: null, alias: null };
  expect(await reader.open(story)).toMatchObject({ ...marker, replyCount: 0 });
  expect(await author.thread(story)).toMatchObject([marker]);
  expect(idsOf(await reader.feed())).not.toContain(story.id);
  for (const act of [reader.reply, reader.support, reader.report, reader.block])
    expect((await act(story)).body).toEqual({ code: 'not_found' });
  expect(await everythingStored()).not.toContain('lighthouse');
});

test('a block hides an alias and stops its replies, until it is undone', async () => {
  const [member, pest, bystander] = await crowd(3);
  const [mine, theirs] = [await member.story(), await pest.story()];
  await member.block(await pest.answer(mine));
  await member.block(theirs);

  expect(idsOf(await member.feed())).not.toContain(theirs.id);
  expect(await member.open(theirs)).toEqual({ code: 'not_found' });
  expect(await member.thread(mine)).toEqual([]);
  expect(await member.open(mine)).toMatchObject({ replyCount: 0, newReplyCount: 0 });
  expect(await pest.answer(mine)).toEqual({ code: 'replies_closed' });
  expect(await bystander.thread(mine)).toHaveLength(1);
  expect((await member.block(mine)).body).toEqual({ code: 'own_item' });

  const [block] = await member.read('/community/blocks');
  await pest.delete(`/community/blocks/${block.id}`);
  expect(await member.read('/community/blocks')).toMatchObject([{ alias: pest.alias }]);
  await member.delete(`/community/blocks/${block.id}`);
  await pest.reply(mine);
  expect(await member.thread(mine)).toHaveLength(2);
});

test('the export holds all that is the member’s own, also during a suspension', async () => {
  const [member, other] = await crowd(2);
  const [mine, theirs] = [await member.story(), await other.story()];
  for (const act of [member.reply, member.support, member.report, member.worry, member.block])
    await act(theirs);
  await (await join('moderator')).suspend(mine);

  expect(await member.read('/community/export')).toMatchObject({
    stories: [{ id: mine.id, body: mine.body }],
    replies: [{ storyId: theirs.id }],
    supports: [{ postId: theirs.id }],
    reports: [{ postId: theirs.id, reason: 'harassment' }],
    worries: [{ postId: theirs.id }],
    blocks: [{ alias: other.alias }],
  });
});

test('a deleted account leaves right counts and no trace as author, reporter or moderator', async () => {
  const [leaver, admin, other] = [await join('moderator'), await join('admin'), await join()];
  const [mine, theirs] = [await leaver.story('All about my secret orchard.'), await other.story()];
  await times(2, () => leaver.reply(theirs, 'The orchard again.'));
  await other.reply(theirs);
  await other.reply(mine);
  for (const act of [leaver.support, leaver.worry, leaver.report, leaver.restore, leaver.block])
    await act(theirs);
  for (const act of [other.report, admin.hide, admin.suspend]) await act(mine);

  await deleteAccount(leaver);
  expect(await other.open(mine)).toMatchObject({ status: 'deleted', body: null, alias: null });
  expect(await other.open(theirs)).toMatchObject({ replyCount: 1, supportCount: 0 });
  expect((await admin.read('/moderation/history')).items.slice(0, 3)).toMatchObject([
    { action: 'suspend', alias: null },
    { action: 'hide', alias: null, item: { body: null } },
    { action: 'keep', moderatorAlias: null },
  ]);
  const stored = await everythingStored();
  for (const trace of [leaver.account.id, leaver.alias, 'orchard']) expect(stored).not.toContain(trace);
});

test('counts stay right when an account is deleted in the middle of its own activity', async () => {
  const [leaver, other] = await crowd(2);
  const [mine, theirs] = [await leaver.story(), await other.story()];
  const busy = times(6, () => Promise.all([leaver.reply(theirs), leaver.support(theirs), other.reply(mine)]));
  await leaver.reply(theirs);
  await Promise.all([busy, deleteAccount(leaver)]);
  expect(await other.open(theirs)).toMatchObject({ replyCount: 0, supportCount: 0 });
});

test('members who answered and supported each other can all delete their accounts at once', async () => {
  const friends = await crowd(4);
  const stories = await Promise.all(friends.map((friend) => friend.story()));
  for (const { reply, support } of friends)
    await Promise.all(stories.flatMap((story) => [reply(story), support(story)]));
  for (const { status } of await Promise.all(friends.map(deleteAccount))) expect(status).toBe(204);
});
