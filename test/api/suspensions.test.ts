import { expect, test } from 'vitest';
import { communityServer } from './community';

const server = await communityServer();
const { join, crowd } = server;
const [moderator, admin] = [await join('moderator'), await join('admin')];
const latestSuspension = async () => (await admin.read('/moderation/suspensions')).items[0];
const suspendSender = (staff, { id }) =>
  staff.post(`/moderation/reports/${id}/suspend`, { reason: 'false_reports' });

test('a suspension closes posting, replying, support and reports at once, and nothing else, until lifted', async () => {
  const [member, other] = await crowd(2);
  const [mine, theirs] = [await member.story(), await other.story()];
  const takePart = () =>
    Promise.all([member.tell(), member.reply(theirs), member.support(theirs), member.report(theirs)]);
  await moderator.suspend(mine);
  expect((await admin.suspend(mine)).body).toEqual({ code: 'already_suspended' });

  for (const { body } of await takePart()) expect(body).toEqual({ code: 'suspended' });
  expect(await member.standing()).toMatchObject({ isSuspended: true, suspensionReason: 'spam' });
  for (const path of ['/records?after=0', '/profile', '/community/stories', '/community/export'])
    expect((await member.account.get(path)).status, path).toBe(200);
  expect((await member.remove(mine)).status).toBe(204);

  const suspension = await latestSuspension();
  expect(suspension).toMatchObject({ alias: member.alias, reason: 'spam' });
  await moderator.lift(suspension);
  expect((await admin.lift(suspension)).body).toEqual({ code: 'already_lifted' });
  for (const { status } of await takePart()) expect(status).toBeLessThan(300);
});

test('a report shows its sender’s record, and suspends them without ever naming them', async () => {
  const [target, sender] = await crowd(2);
  for (const rule of [moderator.restore, moderator.restore, moderator.hide]) {
    const earlier = await target.story();
    await sender.report(earlier);
    await rule(earlier);
  }
  const [story, sendersOwn] = [await target.story(), await sender.story()];
  await sender.report(story);
  await target.report(sendersOwn);
  const before = await moderator.queued(sendersOwn);
  const [report] = (await moderator.queued(story)).reports;
  expect(report).toMatchObject({ senderDismissed: 2, sender: 'active' });

  await suspendSender(moderator, report);
  const unnamed = await latestSuspension();
  expect(await sender.story()).toEqual({ code: 'suspended' });
  expect((await moderator.queued(story)).reports).toMatchObject([{ sender: 'suspended' }]);
  expect(await moderator.queued(sendersOwn)).toEqual(before);
  expect(JSON.stringify([unnamed, await moderator.readAll('/moderation/history')])).not.toContain(
    sender.alias,
  );

  // Suspending the alias as well gives nothing away, and each suspension must be lifted by itself.
  expect((await moderator.suspend(sendersOwn)).status).toBe(204);
  await moderator.lift(await latestSuspension());
  expect((await sender.standing()).isSuspended).toBe(true);
  await moderator.lift(unnamed);
  expect((await sender.standing()).isSuspended).toBe(false);
  expect((await moderator.read('/moderation/history')).items[0]).toMatchObject({
    action: 'lift',
    alias: null,
  });
});

test('nobody suspends or frees an equal or higher role', async () => {
  const peer = await join('moderator');
  const [peers, admins] = [await peer.story(), await admin.story()];
  await peer.report(admins);
  const [report] = (await moderator.queued(admins)).reports;
  for (const refused of [
    moderator.suspend(peers),
    moderator.suspend(admins),
    suspendSender(moderator, report),
  ])
    expect((await refused).body).toEqual({ code: 'forbidden' });

  await admin.suspend(peers);
  const suspension = await latestSuspension();
  expect(await peer.read('/moderation/queue')).toEqual({ code: 'suspended' });
  expect((await peer.lift(suspension)).body).toEqual({ code: 'suspended' });
  expect((await moderator.lift(suspension)).body).toEqual({ code: 'forbidden' });
});

test('a demotion holds from the next call', async () => {
  const staff = await join('moderator');
  expect((await staff.get('/moderation/queue')).status).toBe(200);
  await server.sql(`UPDATE profiles SET role = 'member' WHERE id = $1`, [staff.account.id]);
  expect(await staff.read('/moderation/queue')).toEqual({ code: 'forbidden' });
});
