import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '@remanso/core/languages';
import { joinCommunity } from '../server/community-actions';
import { createMember } from '../server/members';
import { SAMPLE_STORIES } from './sample-stories';
import type { Seeder } from './seed';

/** Stories in each language, and one of each kind of thing that waits for a moderator. */
export const seedCommunity: Seeder = async (server, logins) => {
  const newcomer = async () => joinCommunity(await createMember(server));
  const readers = await Promise.all([newcomer(), newcomer(), newcomer()]);
  const [first, second] = readers;

  const rude = await newcomer();
  const { body: advert } = await rude.tell('Cure sadness in three days! Buy my course at miracle.example');
  for (const reader of readers) await reader.report(advert, 'spam');
  const { body: heavy } = await first.tell(
    'I have stopped answering my friends. Everything feels too heavy lately.',
    { topic: 'sadness' },
  );
  await second.worry(heavy);
  await rude.reply(heavy, 'Nobody cares. Drop dead.');
  await second.report((await rude.reply(heavy, 'Other people have real problems.')).body);

  const member = await joinCommunity(logins.member);
  const { body: own } = await member.tell(
    'I have kept my journal for a week, and mornings are a little easier.',
    { topic: 'hope' },
  );
  await second.reply(own, 'A whole week! That makes me want to try.');
  await logins.member.post('/moderation/companion-reports', {
    id: randomUUID(),
    text: 'Everyone feels that way sometimes. Try not to think about it.',
    language: 'en',
    reason: 'unkind',
  });

  for (const language of LANGUAGES) {
    for (const [topic, words, ...replies] of SAMPLE_STORIES[language]) {
      const { body: story } = await (await newcomer()).tell(words, { topic, language });
      for (const [index, reply] of replies.entries()) await readers[index]?.reply(story, reply);
      for (const reader of readers.slice(0, replies.length + 1)) await reader.support(story);
    }
  }
  await server.database.query(
    `UPDATE posts SET created_at = now() - ((SELECT max(seq) FROM posts) - seq) * interval '11 minutes'`,
  );
};
