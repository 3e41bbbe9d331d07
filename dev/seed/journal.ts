import { randomUUID } from 'node:crypto';
import type { SyncRecord } from '@remanso/core/contracts';
import type { MoodScore, Tag } from '@remanso/core/journal';
import { shiftDay, weekdayOf } from '@remanso/core/journal/calendar';
import { localDateOf, localTimeOf } from '../../frontend/src/lib/dates';
import type { Seeder } from './seed';

const DAYS = 90;
const WRITER = '5eed00000000';

/** How each of the thirteen weeks went: steady, a hard stretch at work, and a slow way back. */
const WEEKS = [3.4, 3.6, 3.2, 2.8, 2.2, 1.9, 2.4, 2.9, 3.3, 3.1, 3.7, 3.5, 3.3];
/** Mondays weigh, and Saturdays lift. */
const WEEKDAYS = [-0.5, -0.2, 0, 0, 0.3, 0.7, 0.2];
/** The rest is chance. Eleven steps, so that it never lines up with the week. */
const CHANCE = [0.3, 0.7, 0.2, -0.4, -0.9, -0.6, 0.1, 0.8, 0.4, -0.2, -0.5];

const MOMENTS: Record<MoodScore, [tags: Tag[], note: string][]> = {
  1: [
    [['sleep', 'anxious', 'work'], 'Awake since three, going over the meeting again and again.'],
    [['sad', 'lonely'], 'Cancelled on everyone, then wished somebody would call.'],
    [['sleep', 'numb'], ''],
    [['work', 'stressed'], 'Cried in the stairwell at lunch. Too much at once.'],
  ],
  2: [
    [['sleep', 'tired'], 'Five hours of sleep. Everything took twice as long.'],
    [['work', 'stressed'], 'The deadline moved up again and I said yes again.'],
    [['money', 'anxious'], 'The rent is going up. Did the sums three times.'],
    [['sleep', 'tired', 'work'], ''],
    [['family', 'sad'], 'Snapped at Mamá on the phone. She was only asking how I am.'],
    [['sleep', 'anxious'], 'Scrolled until two. I knew better.'],
    [['health', 'tired'], 'Headache all afternoon.'],
  ],
  3: [
    [['work'], 'An ordinary day. Answered the e-mail I had been avoiding.'],
    [['food'], 'Leftover soup, laundry, one episode.'],
    [[], ''],
    [['study', 'tired'], 'Got through half a chapter on the bus.'],
    [['work', 'hopeful'], 'Asked for help with the report. Nobody minded.'],
    [['calm'], 'Rain all day. Not good, not bad.'],
    [['partner'], 'We did the shopping and hardly talked, but it was an easy quiet.'],
    [['work', 'tired'], ''],
  ],
  4: [
    [['outdoors', 'calm'], 'Took the long way home through the park.'],
    [['friends', 'happy'], 'Tacos with Ana. Laughed more than I have in weeks.'],
    [['exercise', 'proud'], 'Swam twenty lengths. Did not want to go, glad I went.'],
    [['friends', 'outdoors'], ''],
    [['family', 'food', 'grateful'], 'Abuela showed me how she makes her mole.'],
    [['hobbies', 'calm'], 'Repotted the plants with the radio on.'],
    [['friends', 'grateful'], 'Luis sent a voice note just to say hello.'],
  ],
  5: [
    [
      ['friends', 'outdoors', 'happy'],
      'Hiked up to the lake. Cold hands, hot coffee, nobody looked at a phone.',
    ],
    [['partner', 'grateful'], 'Danced in the kitchen while the rice burned.'],
    [['exercise', 'proud', 'friends'], 'Ran the whole five kilometres!'],
    [['family', 'happy'], 'Everyone at one table for once.'],
  ],
};

const inTurn = <Item>(items: Item[], turn: number) => items[turn % items.length]!;

/** Most days have one entry, some have two, and some have none. */
function timesOn(day: number) {
  if (day % 13 === 8 || day % 29 === 10) return [];
  const evening = inTurn(['21:40', '22:15', '19:05', '23:10', '20:30'], day);
  return day % 4 === 1 ? [inTurn(['08:10', '13:25', '07:45'], day), evening] : [evening];
}

/** Gives the test member ninety days of journal that end today. */
export const seedJournal: Seeder = async (_, { member }) => {
  const now = new Date();
  const turns = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  const records: SyncRecord<'entry'>[] = [];
  for (let day = 0; day < DAYS; day++) {
    const localDate = shiftDay(localDateOf(now), day + 1 - DAYS);
    for (const time of timesOn(day)) {
      const moment = new Date(`${localDate}T${time}`);
      if (moment > now) continue;
      const mood =
        inTurn(WEEKS, Math.floor(day / 7)) +
        inTurn(WEEKDAYS, weekdayOf(localDate)) +
        inTurn(CHANCE, records.length);
      const score = Math.min(5, Math.max(1, Math.round(mood))) as MoodScore;
      const [tags, note] = inTurn(MOMENTS[score], turns[score]++);
      const id = randomUUID();
      records.push({
        id,
        kind: 'entry',
        version: { [WRITER]: 1 },
        at: moment.toISOString(),
        fields: { score, tags, localDate, localTime: localTimeOf(moment) },
        sealed: member.vault.seal(id, { note }),
      });
    }
  }
  const { status } = await member.post('/records', { records });
  if (status >= 300) throw new Error(`The sample journal was refused with status ${status}.`);
};
