import { expect, test } from 'vitest';
import { newDataKey, Vault } from '@/lib/vault/vault';
import { entryDraft, newDevice } from '../../../../../test/support/device';
import { searchStep } from './search-entries';

const { records } = newDevice({ id: 'member' }, new Vault([newDataKey()]));
const drafts = Array.from({ length: 900 }, (_, minute) => entryDraft(`page ${minute}`, minute));
drafts[0].content.note = '今天和朋友去了公园';
drafts[450].content.note = 'Mañana difícil (50%)';
Object.assign(drafts[1].fields, { score: 1, tags: ['sleep'] });
Object.assign(drafts[899].fields, { score: 5, tags: ['sleep'] });
await records.addNew('entry', drafts);

async function notesFor(search, before?) {
  const whole = { text: '', tag: null, scores: [], ...search };
  const { found, next } = await searchStep(records, whole, () => 'Sueño', before);
  return [...found.map((entry) => entry.content.note), ...(next ? await notesFor(search, next) : [])];
}

test.each([
  [{ text: '朋友　公园' }, ['今天和朋友去了公园']],
  [{ text: 'DIFICIL (５０' }, ['Mañana difícil (50%)']],
  [{ text: 'sueno' }, ['page 899', 'page 1']],
  [{ tag: 'sleep', scores: [1, 2] }, ['page 1']],
  [{ text: '朋友', scores: [5] }, []],
])('searching for %j', async (search, notes) => {
  expect(await notesFor(search)).toEqual(notes);
});

test('the steps together find every match once, newest first', async () => {
  const wanted = drafts.map(({ content }) => content.note).filter((note) => note.includes('7'));
  expect(await notesFor({ text: '7' })).toEqual(wanted.reverse());
});
